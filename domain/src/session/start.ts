import type { Moment } from '../calendar';
import { roundToTrain } from '../coach/targets/day-targets';
import { applyChanges } from '../logbook/apply';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { programIdOf } from '../logbook/plan';
import type { Workout } from '../schema/plan';
import type { Change } from '../schema/records';
import type { Session, SessionEntry, SetLog } from '../schema/session';
import { unplannedExercise } from './exercises/exercises';
import { settled } from './settle';
import { trimToMinutes } from './targets/short-of-time';
import { rowsFor, targetsOf, withTargets } from './targets/targets';
import { liftedExercisesOf } from './unplanned';

/** What the athlete says about the day before it begins. */
export interface DayChoices extends Pick<
  Session,
  'readiness' | 'asPlanned' | 'skipReturn' | 'lightDay'
> {
  /** The time available. */
  minutes?: number;
}

export interface Start extends DayChoices {
  id: string;
  deviceId: string;
  moment: Moment;
  /** Of a session that is over already, and began at `moment`. */
  endedAt?: Session['endedAt'];
}

const opened = ({ moment, minutes, endedAt = null, ...fields }: Start, name: string): Session => ({
  type: 'session',
  ...fields,
  name,
  date: moment.date,
  startedAt: moment.at,
  endedAt,
  status: 'active',
  countsTowardLimit: true,
  entries: [],
});

interface Part {
  entry: SessionEntry;
  rows: SetLog[];
}

/** What did not fit the time is there too, skipped, in case the time is found. */
function recordsOf(logbook: Logbook, session: Session, parts: readonly Part[], { minutes }: Start) {
  const entries = parts.map(({ entry }) => entry);
  const whole = [{ ...session, entries }, ...parts.flatMap(({ rows }) => rows)];
  const logged = applyChanges(logbook, whole).openSessions.get(session.id);
  const cuts = logged && minutes !== undefined ? trimToMinutes(logbook, logged, minutes) : [];
  return settled(logbook, session.id, [...whole, ...cuts]);
}

/** A workout that is dated before its program was taken up counts toward the first week. */
function roundOf(logbook: Logbook, workout: Workout, { date }: Moment) {
  const [round, programId] = [roundToTrain(logbook, workout.id, date), programIdOf(workout)];
  return round.programId === programId ? round : { programId, cycle: 0, week: 0 };
}

/** A session with all its rows, which copy the day's targets and so outlive any edit of the plan. */
export function startSession(logbook: Logbook, workoutId: string, start: Start): Change[] {
  const workout = logbook.tables.workout.get(workoutId);
  if (!workout) return [];
  const round = roundOf(logbook, workout, start.moment);
  const session = { ...opened(start, workout.name), workoutId, round };
  const parts = targetsOf(logbook, session).exercises.map((targets, place) => {
    const entry = withTargets(
      {
        key: `e${place}`,
        exerciseId: targets.exercise.id,
        plannedId: targets.planned.id,
        ...(targets.linkedToNext && { linkedToNext: true }),
      },
      targets,
    );
    return { entry, rows: rowsFor(session, entry, targets) };
  });
  return recordsOf(logbook, session, parts, start);
}

/** A session outside the plan: empty, or with the exercises that were lifted in `model`. */
export function startUnplanned(logbook: Logbook, start: Start, model?: LoggedSession): Change[] {
  const session = {
    ...opened(start, model?.session.name ?? 'Workout'),
    unplanned: true,
    ...(model && { repeatOf: model.session.id }),
  };
  const parts = (model ? liftedExercisesOf(model) : []).map(({ performance, ...link }) => {
    const { exerciseId, key } = performance.entry;
    const { entry, rows } = unplannedExercise(logbook, session, exerciseId, key);
    return { entry: { ...entry, ...link }, rows };
  });
  return recordsOf(logbook, session, parts, start);
}
