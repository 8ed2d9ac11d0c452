import { compact, lastOf } from '../../collections';
import { isAtOneLoad, setCountOf } from '../../prescription/scheme';
import { setWeights } from '../../prescription/weights';
import { formatShortDate } from '../../wording/dates';
import { countOf } from '../../wording/numbers';
import { formatWeightedSets } from '../../wording/schemes';
import { sentenceCase } from '../../wording/text';
import type { LiftPage } from '../offers/lift-page';
import type { PathStep } from '../offers/path';
import { work, type WordingContext } from './phrases';

interface PathRow {
  when: string;
  what: string;
  /** The sets and reps, where `what` is a load. */
  how?: string;
  /** Another exercise, or the reps to aim for. */
  note?: string;
}

const FIRST_ROWS = 2;

function whenOf({ path, advice }: LiftPage, step: PathStep, context: WordingContext) {
  const [first] = path;
  if (step === first) return 'Next session';
  if (step !== lastOf(path)) return 'Then';
  const isRetry =
    advice.status.kind !== 'returning' &&
    step.exercise === first?.exercise &&
    setCountOf(step.prescription) === setCountOf(first.prescription);
  return `${isRetry ? 'Retry' : 'Back'} around ${formatShortDate(step.date, context.today)}`;
}

function rowOf(page: LiftPage, step: PathStep, context: WordingContext): PathRow {
  const { prescription, exercise } = step;
  const goals = step === page.path[0] && page.goals && `Goal ${page.goals.join(', ')}`;
  const aside = exercise.id === page.advice.planned.exerciseId ? goals : exercise.name;
  const what = work(prescription, context);
  const how = formatWeightedSets(prescription, setWeights(prescription, context), context.unit);
  // Sets at several weights need the longer line.
  const isRamp = !isAtOneLoad(prescription);
  const note = compact([isRamp && how, aside]).join('\n');
  return {
    when: whenOf(page, step, context),
    what: sentenceCase(what),
    ...(!isRamp && how !== what && { how }),
    ...(note && { note }),
  };
}

/** The first steps and the last, which has the date. */
export function wordPath(page: LiftPage, context: WordingContext): PathRow[] {
  const rows = page.path.map((step) => rowOf(page, step, context));
  const skipped = page.path.slice(FIRST_ROWS, -1);
  const highest = lastOf(skipped);
  if (!highest || skipped.length < 2) return rows;
  const between = {
    when: countOf(skipped.length, 'more step'),
    what: `Up to ${work(highest.prescription, context)}`,
  };
  return [...rows.slice(0, FIRST_ROWS), between, ...rows.slice(-1)];
}
