import type { Moment } from '../calendar';
import { roundToTrain } from '../coach/targets/day-targets';
import { applyChanges } from '../logbook/apply';
import type { Logbook } from '../logbook/logbook';
import type { Change } from '../schema/records';
import type { Session } from '../schema/session';
import { settled } from './settle';
import { trimToMinutes } from './short-of-time';
import { rowsFor, targetsOf, withTargets } from './targets';

/** What the athlete says about the day before it begins. */
export interface DayChoices extends Pick<
  Session,
  'readiness' | 'asPlanned' | 'skipReturn' | 'lightDay'
> {
  /** The time available. */
  minutes?: number;
}

interface Start extends DayChoices {
  id: string;
  deviceId: string;
  moment: Moment;
}

/**
 * A session with all its rows, which copy the day's targets and so outlive any edit of the plan.
 * What did not fit the time is there too, skipped, in case the time is found.
 */
export function startSession(logbook: Logbook, workoutId: string, start: Start): Change[] {
  const workout = logbook.tables.workout.get(workoutId);
  if (!workout) return [];
  const { moment, minutes, ...fields } = start;
  const session: Session = {
    type: 'session',
    ...fields,
    workoutId,
    round: roundToTrain(logbook, workoutId, moment.date),
    name: workout.name,
    date: moment.date,
    startedAt: moment.at,
    endedAt: null,
    status: 'active',
    countsTowardLimit: true,
    entries: [],
  };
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
  const entries = parts.map(({ entry }) => entry);
  const whole = [{ ...session, entries }, ...parts.flatMap(({ rows }) => rows)];
  const logged = applyChanges(logbook, whole).openSessions.get(session.id);
  const cuts = logged && minutes !== undefined ? trimToMinutes(logbook, logged, minutes) : [];
  return settled(logbook, session.id, [...whole, ...cuts]);
}
