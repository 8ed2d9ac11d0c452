import type { PeriodKind, ReportRow } from '../../schema/report';

/** The most pressing first. A report has at most one finding of a kind. */
export const FINDING_KINDS = [
  'pain',
  'fatigue',
  'tested',
  'comeback',
  'stalled',
  'deloaded',
  'falling',
  'illness',
  'absence',
  'missed',
  'goal',
  'record',
  'plateau',
  'rising',
  'untried',
  'weightOffGoal',
  'sleep',
  'travel',
  'repRecord',
  'easier',
  'harder',
  'smallRecord',
  'lowVolume',
  'imbalance',
  'skipped',
  'slip',
  'technique',
  'equipment',
] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

/** Something true of the period, with the log's own figures for it. */
export interface Finding {
  kind: FindingKind;
  /** A sentence for the verdict, without its full stop. */
  headline: string;
  evidence: ReportRow[];
  /** It is told, but never leads. */
  isAside?: boolean;
}

/** No editor may keep these off the first screen. */
export const isUrgent = ({ kind }: Finding) => kind === 'pain' || kind === 'fatigue';

/** A plateau lasts for weeks, so it leads a month and not every week of it. */
export function byPriorityIn(period: PeriodKind) {
  const placeOf = ({ kind }: Finding) =>
    kind === 'plateau' && period === 'month'
      ? FINDING_KINDS.indexOf('falling') + 0.5
      : FINDING_KINDS.indexOf(kind);
  return (a: Finding, b: Finding) => placeOf(a) - placeOf(b);
}

const GOOD_NEWS: readonly FindingKind[] = [
  'goal',
  'record',
  'rising',
  'repRecord',
  'easier',
  'smallRecord',
];

/** A detail leads a report only where nothing larger happened. */
export const isDetail = ({ kind }: Finding) =>
  FINDING_KINDS.indexOf(kind) > FINDING_KINDS.indexOf('weightOffGoal');

export const isGoodNews = ({ kind }: Pick<Finding, 'kind'>) => GOOD_NEWS.includes(kind);
