import { WEEKLY_SETS } from '../analysis/diagnosis';
import { sum } from '../arithmetic';
import { MUSCLE_LABELS } from '../catalog/labels';
import { compact, maxBy } from '../collections';
import type { MuscleSets, ReportSection } from '../schema/report';
import { countOf } from '../wording/numbers';
import { maintenanceOf } from './findings/body';
import { contrastOf } from './findings/contrast';
import { effortAtSameLoad } from './findings/effort';
import { LARGE_MUSCLES } from './findings/volume';
import { hasStopped, isInTrouble, type LiftStudy, type Study } from './study';
import { liftRow, nameOf, wordDay } from './wording';

const MOST_LIFT_QUESTIONS = 2;
const DAYS_QUOTED = 4;
const ENOUGH_WEEKLY_SETS = WEEKLY_SETS.few;

const ASKED: Partial<Record<LiftStudy['standing']['state'], (name: string) => string>> = {
  stalled: (name) => `Why is ${name} stuck?`,
  plateau: (name) => `Why is ${name} stuck?`,
  falling: (name) => `Why is ${name} down?`,
};

function aboutLift(study: Study, lift: LiftStudy, heading: string): ReportSection {
  const { exercise, standing, context } = lift;
  const row = (name: string, ...lines: (string | undefined)[]) =>
    lines.some(Boolean) && { name, lines: compact(lines) };
  const latest = standing.status.stretch.days.slice(-DAYS_QUOTED).reverse();
  return {
    heading,
    lifts: [{ ...liftRow(exercise, standing.line), exerciseId: exercise.id }],
    rows: compact([
      row('What the log shows', standing.diagnosis()?.text),
      standing.state !== 'rising' && contrastOf(lift)?.row,
      row('Effort at the same load', effortAtSameLoad(lift, study.period)?.line),
      row('Latest sessions', ...latest.map((day) => wordDay(day, context))),
    ]),
  };
}

function liftQuestions(study: Study) {
  const troubled = study.mainLifts.flatMap((lift) => {
    const heading = ASKED[lift.standing.state]?.(nameOf(lift.exercise));
    return heading ? { lift, heading } : [];
  });
  const first = study.mainLifts.find(isInTrouble) ?? study.mainLifts[0];
  const asked =
    troubled.length > 0 || !first
      ? troubled
      : [{ lift: first, heading: `How is ${nameOf(first.exercise)} going?` }];
  return asked
    .slice(0, MOST_LIFT_QUESTIONS)
    .map(({ lift, heading }) => aboutLift(study, lift, heading));
}

/** What a muscle's own lifts say of its sets, before any rule of thumb. */
function judgeSets({ mainLifts }: Study, { muscle, sets, usual = sets }: MuscleSets) {
  if (sets === 0) return `Nothing trained it, against ${countOf(usual, 'set')} in a usual week`;
  const own = mainLifts.filter(({ exercise }) => exercise.muscle === muscle);
  const stuck = own.find(hasStopped);
  const rising = own.find(({ standing }) => standing.state === 'rising');
  if (rising && !stuck) return `Enough for now: ${nameOf(rising.exercise)} is rising`;
  if (sets >= ENOUGH_WEEKLY_SETS) return `${ENOUGH_WEEKLY_SETS} or more is enough for most lifters`;
  if (usual >= ENOUGH_WEEKLY_SETS) return `Your usual ${usual} is enough for most lifters`;
  const when = stuck ? `now that ${nameOf(stuck.exercise)} has stopped` : 'if its lifts stop';
  return `Under ${ENOUGH_WEEKLY_SETS}, more sets are worth a try ${when} rising`;
}

/** The muscle of a lift that has stopped, or else the large muscle with the fewest sets. */
function muscleQuestion(study: Study, muscles: readonly MuscleSets[]): ReportSection | undefined {
  const large = muscles.filter(({ muscle }) => LARGE_MUSCLES.includes(muscle));
  const asked =
    large.find(({ muscle }) => muscle === study.mainLifts.find(hasStopped)?.exercise.muscle) ??
    maxBy(large, ({ sets }) => -sets);
  if (!asked) return undefined;
  const { muscle, sets } = asked;
  const sources = study.lifts.flatMap(({ exercise, days }) => {
    const count = countOf(sum(days.map(({ work }) => work.length)), 'set');
    if (exercise.muscle === muscle) return `${exercise.name}: ${count}`;
    return exercise.secondaryMuscles.includes(muscle)
      ? `${exercise.name}: ${count}, counted half`
      : [];
  });
  return {
    heading: `Enough work for ${MUSCLE_LABELS[muscle].toLowerCase()}?`,
    rows: compact([
      { name: `${countOf(sets, 'set')} a week`, lines: [judgeSets(study, asked)] },
      sources.length > 0 && { name: 'In all', lines: sources },
    ]),
    muscles: [asked],
  };
}

function foodQuestion(study: Study): ReportSection | undefined {
  const maintenance = maintenanceOf(study);
  return (
    maintenance && {
      heading: 'Eating the right amount?',
      rows: [{ name: maintenance.line, lines: maintenance.basis }],
      hasWeightTrend: true,
    }
  );
}

/** What the athlete is likely to ask next, with the analysis that answers it. */
export const questionsOf = (study: Study, muscles: readonly MuscleSets[]) =>
  compact([...liftQuestions(study), muscleQuestion(study, muscles), foodQuestion(study)]);
