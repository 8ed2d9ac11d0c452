import type { Unit } from '../../schema/athlete';
import { MOST_RPE } from '../../schema/prescription';
import { MOST_REPS_LEFT } from '../../schema/session';
import { fold, labelOf, numberOf, secondsOf } from './cells';

const CLOCK = /^(?:(\d+):)?(\d+):(\d\d(?:[.,]\d+)?)\s*(am)?$/;

/** Nobody logs thousandths of a second or of a metre, so `1,620` and `1.620` are thousands. */
const ungrouped = (cell: string) => cell.replace(/^\s*([1-9]\d{0,2})[.,](\d{3})(?!\d)/, '$1$2');

const TIME_IN_WORDS = /^(\d+\s*(h|min|m|sec|s)\s*)+$/;

/** A set's time: seconds, `1m 30s`, `1:30` or `0:01:30`, which a spreadsheet may have made `12:01:30 AM`. */
export function setSecondsOf(cell: string) {
  const clock = CLOCK.exec(fold(cell));
  if (TIME_IN_WORDS.test(fold(cell))) return secondsOf(cell);
  if (!clock) return Math.round(numberOf(ungrouped(cell)));
  const [, hours = '0', minutes, seconds = '', isMorning] = clock;
  const wholeHours = isMorning ? Number(hours) % 12 : Number(hours);
  return 3600 * wholeHours + 60 * Number(minutes) + Math.round(numberOf(seconds));
}

const [KILOMETRE, MILE] = [1000, 1609.344];
const LENGTHS: readonly (readonly [RegExp, number])[] = [
  [/\b(km|kilomet\w*)$/, KILOMETRE],
  [/\b(mi|miles?)$/, MILE],
  [/\b(m|met(er|re|ro|ri)\w*)$/, 1],
  [/\b(ft|feet)$/, 0.3048],
  [/\b(yds?|yards?)$/, 0.9144],
];

/** The metres in the unit with which a header or a cell ends. */
export const lengthUnitOf = (cell: string) =>
  LENGTHS.find(([name]) => name.test(labelOf(cell).replace(/\.$/, '')))?.[1];

/** `1.2`, or `1.2 km` where someone typed the unit beside it, which then overrules the column's. */
export function distanceOf(cell: string, columnUnit: number | undefined) {
  const typedUnit = lengthUnitOf(cell.replace(/(\d)(?=[a-z]+\.?\s*$)/i, '$1 '));
  const unit = typedUnit ?? columnUnit;
  const figure = typedUnit ? cell.replace(/\D+$/, '') : cell;
  return { unit, distance: numberOf(unit && unit < KILOMETRE ? ungrouped(figure) : figure) };
}

/** Faster than any bicycle. */
const FASTEST_METERS_PER_SEC = 30;

/** Where no unit is named, it goes with the weights', unless nobody is that fast: then it is metres. */
export function presumedMeters(distance: number, seconds: number, unit: Unit | undefined) {
  const meters = distance * (unit === 'lb' ? MILE : KILOMETRE);
  return seconds && meters / seconds > FASTEST_METERS_PER_SEC ? distance : meters;
}

/** An RPE of 10 is no rep left, 9.5 half a one, and so on. */
export const repsLeftAt = (rpe: number) =>
  rpe >= 1 && rpe <= MOST_RPE
    ? Math.min(MOST_REPS_LEFT, Math.floor(2 * (MOST_RPE - rpe)) / 2)
    : undefined;
