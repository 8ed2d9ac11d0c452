import type { Prescription, Scheme } from './prescription';
import { isTombstone, type Change } from './records';
import type { ReportAction, ReportContent } from './report';

// Release 1.0 stored one weight and one count of reps for all the sets of an exercise. Its records
// stay as they were stored, and are brought to today's shape wherever they are read.

export interface ReleasedPrescription {
  sets: number;
  reps: number;
  minReps?: number;
  weightKg: number;
  /** Sets after the first were done at this percentage of it. */
  backoffPercent?: number;
  restSec: number;
}

const isReleased = (value: unknown): value is ReleasedPrescription =>
  typeof value === 'object' && value !== null && 'sets' in value && !('scheme' in value);

export function fromReleased<Others extends object>(released: ReleasedPrescription & Others) {
  const { sets, reps, minReps, weightKg, backoffPercent: percent, ...others } = released;
  const target = minReps === undefined ? { reps } : { reps, minReps };
  const scheme: Scheme =
    percent === undefined || sets === 1
      ? [{ count: sets, ...target }]
      : [
          { count: 1, ...target },
          { count: sets - 1, ...target, load: { of: 'topSet', percent } },
        ];
  return { ...others, baseKg: weightKg, scheme } satisfies Prescription;
}

/** The holder itself if none of its `fields` is in the released shape. */
function upgradedIn<Holder extends object>(holder: Holder, ...fields: string[]) {
  let upgraded = holder;
  for (const field of fields) {
    const value = holder?.[field as keyof Holder];
    if (isReleased(value)) upgraded = { ...upgraded, [field]: fromReleased(value) };
  }
  return upgraded;
}

const upgradedOffer = <Offer extends object>(offer: Offer) =>
  upgradedIn(offer, 'before', 'plan', 'next');

export const UPGRADED_TYPES = ['plannedExercise', 'session', 'decision', 'report'] as const;

/** The record itself where it is in today's shape. It need not be valid. */
export function upgraded<Some extends Change>(record: Some): Some {
  const change: Change = record;
  if (isTombstone(change)) return record;
  switch (change.type) {
    case 'plannedExercise':
      return isReleased(change) ? (fromReleased(change) as unknown as Some) : record;
    case 'session': {
      if (!Array.isArray(change.entries)) return record;
      const entries = change.entries.map((entry) => upgradedIn(entry, 'plan', 'target'));
      const isSame = entries.every((entry, place) => entry === change.entries[place]);
      return isSame ? record : { ...record, entries };
    }
    case 'decision': {
      const offer = upgradedOffer(change.offer);
      return offer === change.offer ? record : { ...record, offer };
    }
    case 'report':
      return { ...record, content: change.content && upgradedContent(change.content) };
    default:
      return record;
  }
}

function upgradedContent(content: ReportContent): ReportContent {
  const upgradedAction = ({ aim, offer, alternative, ...action }: ReportAction): ReportAction => ({
    ...action,
    aim: aim && upgradedIn(aim, 'target'),
    offer: offer && upgradedOffer(offer),
    alternative: alternative && { ...alternative, offer: upgradedOffer(alternative.offer) },
  });
  const sections = content.sections.map((section) => ({
    ...section,
    actions: section.actions?.map(upgradedAction),
  }));
  return { ...content, sections };
}
