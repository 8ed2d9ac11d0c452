import { isSameWork } from '../../prescription/compare';
import {
  schemeOf,
  setCountOf,
  setTargetsOf,
  topRepsOf,
  withReps,
  withSetCount,
} from '../../prescription/scheme';
import { prescriptionIn, schemeIn } from '../../prescription/weeks';
import type { PlannedExercise } from '../../schema/plan';
import type { Scheme } from '../../schema/prescription';
import { MAX_FIRST_SETS, type Program, type Rule } from '../../schema/program';
import { isDeloadWeek } from '../cycle';
import type { EntryTargets } from './edit-exercises';

// An entry has one list of sets, or one for each of its stages, or one for each week.

export interface SchemePart {
  title: string;
  /** Empty in a week that leaves the exercise out. */
  scheme: Scheme;
  week?: number;
  stage?: number;
}

const stagesOf = ({ rule }: EntryTargets) => (rule?.kind === 'stages' ? rule.stages : undefined);

const currentStageOf = (planned: EntryTargets) =>
  stagesOf(planned)?.findIndex((scheme) => isSameWork({ ...planned, scheme }, planned));

export function partsOf(planned: PlannedExercise, program: Program): SchemePart[] {
  const stages = stagesOf(planned);
  if (stages)
    return stages.map((scheme, stage) => ({
      title: `Stage ${stage + 1}${stage === currentStageOf(planned) ? ', now' : ''}`,
      scheme,
      stage,
    }));
  if (!planned.weeks) return [{ title: 'Sets', scheme: planned.scheme }];
  return program.weeks.map((_, week) => ({
    title: `Week ${week + 1}${isDeloadWeek(program, week) ? ', deload' : ''}`,
    scheme: schemeIn(planned, week),
    week,
  }));
}

/** The entry with `scheme` in the place of `part`. An emptied stage goes, and an emptied week leaves it out. */
export function withPart(
  planned: PlannedExercise,
  { week, stage }: SchemePart,
  scheme: Scheme,
): PlannedExercise {
  const { rule } = planned;
  if (rule?.kind === 'stages' && stage !== undefined) {
    const stages = [...rule.stages.slice(0, stage), scheme, ...rule.stages.slice(stage + 1)].filter(
      ({ length }) => length,
    );
    const isCurrent = stage === currentStageOf(planned);
    const now = isCurrent ? (stages[stage] ?? stages[0] ?? planned.scheme) : planned.scheme;
    return { ...planned, scheme: now, rule: stages.length > 1 ? { ...rule, stages } : undefined };
  }
  if (week === undefined) {
    if (!scheme.length) return planned;
    const sets = Math.min(MAX_FIRST_SETS, setCountOf({ scheme }));
    return { ...planned, scheme, ...(rule?.kind === 'addSets' && { rule: { ...rule, sets } }) };
  }
  const length = Math.max(week + 1, planned.weeks?.length ?? 0);
  const weeks = Array.from({ length }, (_, at) =>
    at === week ? scheme : (planned.weeks?.[at] ?? null),
  );
  return {
    ...planned,
    weeks,
    ...(week === 0 && scheme.length > 0 && !weeks.includes(null) && { scheme }),
  };
}

/** `lines` in the place of one line of `scheme`, or after its last. Like neighbours become one. */
export const withLine = (scheme: Scheme, line: number, lines: Scheme) =>
  schemeOf(
    setTargetsOf({ scheme: [...scheme.slice(0, line), ...lines, ...scheme.slice(line + 1)] }),
  );

/** Every week starts as the usual sets. Going back to one list keeps the first week's. */
export function withOwnWeeks(planned: PlannedExercise, differ: boolean): PlannedExercise {
  const { weeks, ...usual } = planned;
  return differ
    ? { ...planned, weeks: weeks ?? [] }
    : { ...usual, scheme: prescriptionIn(planned).scheme };
}

/** Stages take the place of weeks. */
export function withRule(planned: PlannedExercise, rule: Rule | undefined): PlannedExercise {
  return { ...(rule?.kind === 'stages' ? withOwnWeeks(planned, false) : planned), rule };
}

/** The sets, weeks and rule of another entry, at this one's own weight. */
export const withSetsLike = (
  planned: PlannedExercise,
  { scheme, weeks, rule, sharesMax, restSec }: PlannedExercise,
) => ({
  ...planned,
  scheme,
  weeks,
  rule,
  sharesMax,
  restSec,
});

/** Where a new stage starts from: a set more, and a rep fewer. */
export const nextStageAfter = (scheme: Scheme) =>
  withSetCount(withReps({ scheme }, topRepsOf({ scheme }) - 1), setCountOf({ scheme }) + 1).scheme;
