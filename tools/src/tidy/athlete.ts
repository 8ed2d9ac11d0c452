import { clamp } from '@tracker/domain/arithmetic';
import { addDays, mondayOf } from '@tracker/domain/calendar';
import { lastOf } from '@tracker/domain/collections';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import { displayOf } from '@tracker/domain/logbook/settings';
import { startProgram } from '@tracker/domain/program/edit/programs';
import { routineIn } from '@tracker/domain/program/from-log/routine';
import type { Profile, Unit } from '@tracker/domain/schema/athlete';
import type { Change } from '@tracker/domain/schema/records';
import { NO_ENTITLEMENT } from '@tracker/domain/tiers';
import { historyRecords } from './history';
import type { TidySet } from './read';
import { asTyped, unitOfLog } from './unit';

const WEEKS_PLANNED = 4;

/** An Elite account. A log says nothing of its athlete, so the profile is ordinary. */
export const ordinaryAthlete = (weightUnit: Unit, known: Partial<Profile> = {}): Change[] => [
  {
    type: 'profile',
    id: 'profile',
    sex: 'male',
    birthYear: 1995,
    heightCm: 180,
    goal: 'strength',
    level: 'intermediate',
    equipment: ['gym'],
    daysPerWeek: 3,
    timeZone: 'UTC',
    createdAt: 0,
    ...known,
  },
  { ...displayOf(EMPTY_LOGBOOK), weightUnit },
  { ...NO_ENTITLEMENT, tier: 'elite' },
];

/** An account around a log, in the unit that it seems to have been kept in, with the plan of its last weeks. */
export function athleteFromLog(log: readonly TidySet[], timeZone = 'UTC'): Change[] {
  const unit = unitOfLog(log);
  const history = historyRecords(log.map((set) => asTyped(set, unit)));
  const logbook = buildLogbook([...ordinaryAthlete(unit), ...history]);
  const { sessions } = logbook.history;
  const last = lastOf(sessions)?.session.date;
  const routine = last && routineIn(logbook, sessions, addDays(last, 1));
  if (!routine) throw new Error('The log has no sets.');
  const daysPerWeek = clamp(routine.workouts.flatMap(({ weekdays }) => weekdays).length, 2, 6);
  const createdAt = sessions[0]?.session.startedAt ?? 0;
  return [
    ...ordinaryAthlete(unit, { daysPerWeek, timeZone, createdAt }),
    ...history,
    ...startProgram(logbook, routine, mondayOf(addDays(last, 1 - 7 * WEEKS_PLANNED))),
  ];
}
