import { fatigueOn } from '../coach/fatigue';
import type { ReportAction } from '../schema/report';
import { countOf } from '../wording/numbers';
import { figure, ranked, say, sayAll, type Fact, type Finding, type Tone } from './fact';
import { liftName, shareText } from './figures';
import type { LiftNews } from './findings/news';
import type { Passage } from './outline';
import type { Study } from './study';

interface Headline {
  fact: Fact;
  tone: Tone;
  weight: number;
}

type Phrase = (names: Fact, isPlural: boolean) => Fact;

const PHRASES: Partial<Record<LiftNews['kind'], [Tone, Phrase]>> = {
  stall: ['bad', (names, many) => (many ? say`${names} have stalled` : say`${names} has stalled`)],
  record: [
    'good',
    (names, many) => (many ? say`${names} set records` : say`${names} set a record`),
  ],
  miss: ['bad', (names) => say`${names} fell short of the plan`],
  gain: ['good', (names) => say`${names} improved`],
  leap: ['neutral', (names) => say`you logged an unusual jump on ${names}`],
  dip: [
    'bad',
    (names, many) => (many ? say`${names} were below usual` : say`${names} was below usual`),
  ],
  plateau: [
    'bad',
    (names, many) => (many ? say`${names} are on a plateau` : say`${names} is on a plateau`),
  ],
  baseline: ['neutral', (names) => say`you set a baseline on ${names}`],
  comeback: ['neutral', (names) => say`you returned to ${names} after more than four weeks`],
  return: ['neutral', (names) => say`you are easing back into ${names}`],
  rebuild: ['neutral', (names) => say`you are rebuilding ${names}`],
  eased: ['neutral', (names) => say`you took a reduced day on ${names}`],
};

const MOST_NAMES = 2;
const HEADLINES_OFFERED = 3;

function liftHeadlines({ mainLifts }: Study, news: readonly LiftNews[]) {
  return Object.entries(PHRASES).map(([kind, [tone, phrase]]): Headline | undefined => {
    const own = news.filter((each) => each.kind === kind);
    const names =
      own.length > MOST_NAMES
        ? say`${figure('coverage', shareText(own.length, mainLifts.length, 'main lift'))}`
        : sayAll(own.map(({ lift }) => liftName(lift.exercise)));
    return (
      own[0] && { tone, weight: own[0].weight + own.length, fact: phrase(names, own.length > 1) }
    );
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
  const count = figure('count', countOf(sessions.length, 'session'));
  const fact =
    mainLifts.length > 0
      ? say`your main lifts showed no clear change in ${count}`
      : say`you logged ${count} without a set`;
  return { weight: 0, tone: 'neutral', fact };
}

/** The signs behind an advised deload, which outweigh any one lift's news. */
function fatigueHeadline(
  { logbook, period }: Study,
  actions: readonly ReportAction[],
): Headline | undefined {
  const fatigue =
    actions.some(({ offer }) => offer?.kind === 'deload') && fatigueOn(logbook, period.last);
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
  const isDeload = training.some(({ weight, headline }) => headline && weight >= 95);
  const [lead = quietWeek(study), ...others] = ranked([
    fatigueHeadline(study, actions),
    ...liftHeadlines(
      study,
      news.filter(({ kind }) => !(isDeload && kind === 'eased')),
    ),
    ...training.map(({ headline, weight }) => headline && { ...headline, weight }),
  ]);
  return {
    facts: [lead, ...others].slice(0, HEADLINES_OFFERED).map(({ fact }) => fact),
    summary: sentenceFrom(lead, others),
  };
}
