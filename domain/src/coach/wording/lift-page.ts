import type { Trend } from '../../analysis/progress/trend';
import { compact } from '../../collections';
import { RULE_LABELS } from '../../program/edit/rule-form';
import type { LiftOffer } from '../../schema/decision';
import { formatClock, formatShortDate } from '../../wording/dates';
import { countOf, formatNumber } from '../../wording/numbers';
import { formatScheme } from '../../wording/schemes';
import { listOf, sentenceCase } from '../../wording/text';
import { awaitsAnswer } from '../offers/answers';
import type { LiftPage } from '../offers/lift-page';
import type { Reason } from '../reason';
import type { Circumstances } from '../remedies/circumstances';
import { EXTRA_VOLUME_DAYS } from '../remedies/extra-volume';
import { WATCHED_DAYS } from '../remedies/rearrange';
import { VARIATION_DAYS } from '../remedies/variation';
import { hasOwnRule } from '../rules/progression';
import { addedSets, otherName, weeks, wordPastOffer } from './offers';
import { fullWork, maxOf, percentChance, work, type WordingContext } from './phrases';
import { wordReason } from './reasons';

export interface Explanation {
  heading: string;
  text: string;
}

const sentences = (...parts: (string | false | undefined)[]) =>
  parts.flatMap((part) => (part ? `${sentenceCase(part)}.` : [])).join(' ');

/** Says only what the log shows. */
export function wordCircumstances({ rest, readiness, othersRising, othersStuck }: Circumstances) {
  const normal = compact([rest === 'normal' && 'rest', readiness === 'normal' && 'readiness']);
  const facts = [
    normal.length > 0 && `${listOf(normal)} ${normal.length > 1 ? 'were' : 'was'} normal`,
    rest === 'short' && 'you rested less than planned',
    readiness === 'low' && 'readiness was low',
    othersStuck > 0
      ? `${countOf(othersStuck, 'other main lift is', 'other main lifts are')} stuck too`
      : othersRising > 0 &&
        `${countOf(othersRising, 'other main lift is', 'other main lifts are')} progressing`,
  ];
  return compact(facts).map(sentenceCase).join('. ');
}

function wordTrend({ direction, change, days }: Trend) {
  const over = `over the last ${countOf(days, 'session')}`;
  if (direction === 'unclear') return `no clear change ${over}`;
  const percent = formatNumber(Math.abs(change) * 100);
  return `estimated strength is ${direction === 'rising' ? 'up' : 'down'} ${percent}% ${over}`;
}

const WATCHED = `The coach then changes nothing else for ${weeks(WATCHED_DAYS)}, to see whether a best follows`;

function ofOffer(offer: LiftOffer, context: WordingContext): [heading: string, how: string] {
  const [next, plan] = [work(offer.next, context), work(offer.plan, context)];
  const scheme = formatScheme(offer.next);
  switch (offer.kind) {
    case 'increase':
    case 'moreReps':
      return ['Move up', 'completing every planned set earns one step'];
    case 'nextStage':
      return ['Next stage', `a miss keeps the weight, and the program goes on to ${scheme}`];
    case 'restart':
      return ['Start again', `after its last stage the program goes back to ${scheme}, at ${next}`];
    case 'lowerBase':
      return ['Lower the max', `by the program's rule it goes to ${maxOf(offer.plan, context)}`];
    case 'weeklySets':
      return ['Sets of the week', `the block goes on with ${scheme}`];
    case 'fitMax':
      return [
        'A max that fits',
        `at ${maxOf(offer.plan, context)}, every set of the cycle is within what you have lifted lately`,
      ];
    case 'nearestLoadable':
      return ['Move up', `${next} is the nearest weight that you can load`];
    case 'twoSteps':
      return ['Take a bigger step', 'one step would still be easy'];
    case 'stay':
      return ['Stay and add a rep', `a rep more at ${next} improves the odds for the next step`];
    case 'buildReps':
      return [
        'Build reps first',
        `${offer.aimReps} reps at ${next} are worth the next weight, so your goals climb until you have them`,
      ];
    case 'harder':
      return ['A harder exercise', `the plan moves on to ${otherName(offer)}, at ${scheme}`];
    case 'calibrate':
      return ['Correct the plan', `${next} fits what you lifted`];
    case 'stepBack':
      return [
        'Step back',
        `the plan goes to ${next}, which you can complete, and moves up again when the odds are good`,
      ];
    case 'addSets':
      return ['Keep the extra sets', `the plan becomes ${fullWork(offer.plan, context)}`];
    case 'moreRest':
      return [
        'Rest longer',
        `the first set held, so rest goes to ${formatClock(offer.next.restSec)} until every set is made`,
      ];
    case 'keepRest':
      return ['Keep the longer rest', 'the misses came back without it, so it goes into the plan'];
    case 'moreSets':
      return [
        'Same load, shorter sets',
        `you are within 2 reps, so ${scheme} gives the same work without failing. Two successes bring back ${formatScheme(offer.plan)}`,
      ];
    case 'rebuild':
      return [
        'Reset and rebuild',
        `this lift steps back, and climbs by itself after each completed session until you make ${plan}`,
      ];
    case 'extraVolume':
      return [
        'Try more sets',
        `this lift gets ${addedSets(offer)} more for up to ${weeks(EXTRA_VOLUME_DAYS)}, starting at ${next} and moving up as you complete them. A new best lets you keep them, and fatigue takes them away`,
      ];
    case 'variation':
      return [
        'A change for a while',
        `you train ${otherName(offer) ?? scheme} for ${weeks(VARIATION_DAYS)}, and then one session finds your level on the plan again`,
      ];
    case 'fewerSets':
      return ['Try fewer sets', `the plan becomes ${fullWork(offer.plan, context)}. ${WATCHED}`];
    case 'secondDay':
      return [
        'Try a second day',
        `another of your workouts gets ${fullWork(offer.added ?? offer.plan, context)}. ${WATCHED}`,
      ];
    case 'firstPlace':
      return [
        'Try it first',
        `it moves to the start of its workout, when you are fresh. ${WATCHED}`,
      ];
  }
}

function ofStatus({ advice: { status, planned }, trend }: LiftPage): Explanation {
  // The status reads whole sessions and the trend only their best sets, which can lag behind.
  const isBelied = status.kind === (trend?.direction === 'rising' ? 'stalled' : 'progressing');
  const trendLine = trend && !isBelied && wordTrend(trend);
  // A program's own rule goes on through a plateau.
  switch (status.kind === 'plateau' && hasOwnRule(planned) ? 'holding' : status.kind) {
    case 'calibrating':
      return {
        heading: 'First session',
        text: sentences('your reps, and the reps you had left, set the targets from here'),
      };
    case 'returning':
      return {
        heading: 'Easing back in',
        text: sentences(
          'each completed session adds about 5% and a set, until you are back at your plan',
        ),
      };
    case 'plateau':
      return {
        heading: 'Hold steady',
        text: sentences(
          trendLine,
          'there is no change to try for now, and keeping this strength counts',
        ),
      };
    default:
      return {
        heading: 'Next',
        text: sentences(
          trendLine,
          planned.rule
            ? RULE_LABELS[planned.rule.kind][1]
            : 'completing every planned set earns the next step',
        ),
      };
  }
}

/** A finding has a place of its own on the page. */
function wordWhy(reason: Reason, context: WordingContext) {
  if (reason.kind !== 'finding') return wordReason(reason, context);
  return (
    reason.workedOn &&
    `a best followed when you tried this on ${formatShortDate(reason.workedOn, context.today)}`
  );
}

/** Why the coach offers what it offers, or else what is under way. */
export function explain(page: LiftPage, context: WordingContext): Explanation {
  const { advice, course, circumstances, trend } = page;
  const { alternative, alternativeReason, suggestion, outlook, state } = advice;
  const open = awaitsAnswer(state) ? (alternative ?? suggestion) : undefined;
  const offer =
    state === 'waiting'
      ? open
      : ((advice.status.kind === 'returning' ? undefined : course?.offer) ?? open);
  if (page.followsPain && state !== 'waiting' && !course)
    return {
      heading: 'After pain',
      text: sentences('the coach adds nothing until a session goes without pain'),
    };
  const { sleeping } = page;
  const returns =
    sleeping &&
    `you declined “${wordPastOffer(sleeping.offer, context)}”, and it can come back after ${countOf(sleeping.sessions, 'more session')}`;
  if (!offer) {
    const { heading, text } = ofStatus(page);
    return { heading, text: compact([text, returns && sentences(returns)]).join(' ') };
  }

  const [heading, usual] = ofOffer(offer, context);
  const { rule } = advice.planned;
  const how = rule && offer.kind === 'increase' ? RULE_LABELS[rule.kind][1] : usual;
  const why = circumstances
    ? wordCircumstances(circumstances)
    : offer === alternative && alternativeReason && wordWhy(alternativeReason, context);
  const odds =
    offer === suggestion &&
    outlook &&
    `by your history, the chance of making every set is ${percentChance(outlook.chance)}`;
  const flat = advice.status.kind === 'plateau' && trend && wordTrend(trend);
  return { heading, text: sentences(flat, why, how, odds, returns) };
}
