import { addDays, type DateRange, type LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import type { Logbook } from '../../logbook/logbook';
import { profileOf } from '../../logbook/settings';
import { FACILITIES } from '../../schema/athlete';
import { isPossibleAt } from '../generate/equipment';
import { MUSCLE_BLOCK, TOP_SETS } from './blocks';
import { BORING_BUT_BIG, FIRST_SET_LAST } from './five-three-one';
import { GZCLP } from './gzclp';
import { NSUNS } from './nsuns';
import { PEAK } from './peak';
import type { ProgramTemplate } from './template';
import { MADCOW, TEXAS } from './weekly';

export const LIBRARY: readonly ProgramTemplate[] = [
  BORING_BUT_BIG,
  FIRST_SET_LAST,
  GZCLP,
  TEXAS,
  MADCOW,
  NSUNS,
  TOP_SETS,
  MUSCLE_BLOCK,
  PEAK,
];

export const templateOf = (id: string) => LIBRARY.find((template) => template.id === id);

/** The training days a week that it is written for. */
export const daysOf = ({ workouts }: ProgramTemplate) => Object.keys(workouts).map(Number);

export const fitsEquipment = (logbook: Logbook, { bases }: ProgramTemplate) =>
  Object.keys(bases).every((id) =>
    isPossibleAt(profileOf(logbook)?.equipment ?? FACILITIES, exerciseOf(logbook, id)),
  );

/** Those that the athlete has the equipment for, and that are written for `days` a week. */
export const libraryFor = (logbook: Logbook, days: number) =>
  LIBRARY.filter((template) => fitsEquipment(logbook, template) && daysOf(template).includes(days));

/** The test days that a program which counts back from one can be started for today. */
export const testDaysOf = (
  { weeks, leastWeeks }: ProgramTemplate,
  today: LocalDate,
): DateRange | undefined =>
  leastWeeks === undefined
    ? undefined
    : { first: addDays(today, 7 * (leastWeeks - 1)), last: addDays(today, 7 * weeks.length - 1) };
