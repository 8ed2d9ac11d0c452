import { fatigueOn } from '../../coach/fatigue';
import { groupBy } from '../../collections';
import type { ReportAction } from '../../schema/report';
import type { LiftNews, NewsKind } from '../findings/news';
import { figure, ranked, say, sayAll } from '../prose/fact';
import type { Fact, Finding, Headline, Tone } from '../prose/fact';
import { countIn, liftName, shareOf } from '../prose/figures';
import { FACTS_IN_A_PARAGRAPH, type Passage } from '../prose/outline';
import type { Study } from '../study/study';

type Weighed = Headline & { weight: number };
type Phrase = (names: Fact, arePlural: boolean) => Fact;

const agreeing =
  (one: Fact, many: Fact): Phrase =>
  (names, arePlural) =>
    say`${names} ${arePlural ? many : one}`;

const PHRASES: Partial<Record<NewsKind, [Tone, Phrase]>> = {
  stall: ['bad', agreeing(say`has stalled`, say`have stalled`)],
  miss: ['bad', (names) => say`${names} fell short of the plan`],
  record: ['good', agreeing(say`set a record`, say`set records`)],
  gain: ['good', (names) => say`${names} improved`],
  dip: ['bad', agreeing(say`was below usual`, say`were below usual`)],
  plateau: ['bad', agreeing(say`is on a plateau`, say`are on a plateau`)],
  return: ['neutral', (names) => say`you are easing back into ${names}`],
  rebuild: ['neutral', (names) => say`you are rebuilding ${names}`],
  comeback: ['neutral', (names) => say`you returned to ${names} after more than four weeks`],
  baseline: ['neutral', (names) => say`you set a baseline on ${names}`],
  met: ['good', (names) => say`${names} met the plan`],
  inRange: ['neutral', (names) => say`${names} stayed within the rep range`],
  offBest: ['neutral', agreeing(say`was under its recent peak`, say`were under recent peaks`)],
  repeat: ['neutral', (names) => say`${names} held steady`],
};

const MOST_NAMES = 2;

function liftHeadlines({ mainLifts }: Study, news: readonly LiftNews[]) {
  return [...groupBy(news, ({ kind }) => kind)].map(([kind, own]): Weighed | undefined => {
    const [tone, phrase] = PHRASES[kind] ?? [];
    const names =
      own.length > MOST_NAMES
        ? say`${shareOf(own.length, mainLifts.length, 'main lift')}`
        : sayAll(own.map(({ lift }) => liftName(lift.exercise)));
    const weight = Math.max(...own.map((each) => each.weight)) + own.length;
    return tone && phrase && { tone, weight, fact: phrase(names, own.length > 1) };
  });
}

/** The weightiest, beside the weightiest that points the other way, good news first. */
function sentenceFrom(lead: Headline, others: readonly Headline[]) {
  const second = others.find(({ tone }) => tone !== lead.tone && tone !== 'neutral') ?? others[0];
  if (!second) return lead.fact;
  if (lead.tone === 'good' && second.tone === 'bad') return say`${lead.fact}, but ${second.fact}`;
  if (lead.tone === 'bad' && second.tone === 'good') return say`${second.fact}, but ${lead.fact}`;
  return say`${lead.fact}, and ${second.fact}`;
}

function quietWeek({ sessions, mainLifts }: Study): Headline {
  const count = countIn(sessions.length, 'session');
  const fact =
    mainLifts.length > 0
      ? say`your main lifts showed no clear change in ${count}`
      : say`you logged ${count} without a set`;
  return { tone: 'neutral', fact };
}

/** The signs behind an advised deload, which outweigh any one lift's news. */
function fatigueHeadline({ logbook, period }: Study): Weighed | undefined {
  const fatigue = fatigueOn(logbook, period.last);
  if (!fatigue) return undefined;
  const fact =
    fatigue.kind === 'lifts'
      ? say`${sayAll(fatigue.exercises.slice(0, MOST_NAMES).map(liftName))} show signs of fatigue`
      : say`readiness was low on ${figure('count', `${fatigue.scores.length} recent days`)}`;
  return { fact, tone: 'bad', weight: 94 };
}

export function weeklyVerdict(
  study: Study,
  news: readonly LiftNews[],
  training: readonly Finding[],
  actions: readonly ReportAction[],
): Passage {
  const [lead = quietWeek(study), ...others] = ranked([
    actions.some(({ offer }) => offer?.kind === 'deload') && fatigueHeadline(study),
    ...liftHeadlines(study, news),
    ...training.map(({ headline, weight }) => headline && { ...headline, weight }),
  ]);
  return {
    facts: [lead, ...others].slice(0, FACTS_IN_A_PARAGRAPH).map(({ fact }) => fact),
    summary: sentenceFrom(lead, others),
  };
}
