import { addDays, isWithin, type DateRange } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { compact, compareText } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { planOf } from '../../logbook/plan';
import { isIntervention, REARRANGEMENTS, type Offer } from '../../schema/decision';
import { decisionOn } from '../offers/answers';
import { outcomeOf } from '../offers/past-decisions';
import { isLiftDecision } from '../planned-lift';
import { offerTitle, wordOutcome } from '../wording/offers';
import { wordingContextOf } from '../wording/phrases';

export const answerTo = (logbook: Logbook, offer: Offer) => decisionOn(logbook, offer)?.answer;

const CHANGES: readonly Offer['kind'][] = [
  'stepBack',
  'addSets',
  'harder',
  'nextStage',
  'restart',
  'lowerBase',
  'fitMax',
  ...REARRANGEMENTS,
];

/** More than an ordinary step. */
const isChange = ({ kind }: Offer) => isIntervention(kind) || CHANGES.includes(kind);

/** Longer than any change runs. */
const LONGEST_CHANGE_DAYS = 70;

/** The accepted changes that began or ended within `range`, with what came of each. Newest first. */
export function changesIn(logbook: Logbook, range: DateRange) {
  const recent = { first: addDays(range.first, -LONGEST_CHANGE_DAYS), last: range.last };
  return planOf(logbook)
    .flatMap((planned) =>
      (logbook.decisions.get(planned.id) ?? [])
        .filter(isLiftDecision)
        .filter(
          ({ answer, date, offer }) =>
            answer === 'accepted' && isChange(offer) && isWithin(date, recent),
        )
        .map((decision) => outcomeOf(logbook, planned, decision, range.last)),
    )
    .filter(({ decision, on }) => [decision.date, on].some((date) => date && isWithin(date, range)))
    .map((past) => {
      const { offer, date } = past.decision;
      const { exerciseId, otherExerciseId = exerciseId } = offer;
      const context = wordingContextOf(logbook, otherExerciseId, range.last);
      const title = offerTitle(offer, exerciseOf(logbook, exerciseId).name);
      return { exerciseId, date, title, outcome: wordOutcome(past, context) };
    })
    .sort((a, b) => compareText(b.date, a.date));
}

const MARKS: Partial<Record<Offer['kind'], string>> = {
  rebuild: 'Reset',
  stepBack: 'Step back',
  deload: 'Deload',
};

/** Every change to a lift that the athlete accepted, for marking on its chart. */
export const changeMarks = ({ decisions }: Logbook, exerciseId: string) =>
  compact(
    [...decisions.values()].flat().map(({ answer, offer, date }) => {
      const isOwn = offer.kind === 'deload' || (offer.exerciseId === exerciseId && isChange(offer));
      return (
        answer === 'accepted' && isOwn && { date, label: MARKS[offer.kind] ?? 'Change of plan' }
      );
    }),
  );
