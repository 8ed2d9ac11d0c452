import { z } from 'zod';
import { addDays, isWithin, mondayOf, type LocalDate } from '../../calendar';
import { maxBy } from '../../collections';
import { typedWeight } from '../../loads/typed';
import { fromKg } from '../../loads/units';
import type { Logbook } from '../../logbook/logbook';
import { unitOf } from '../../logbook/settings';
import type { Unit } from '../../schema/athlete';
import { localDate, weightKg } from '../../schema/fields';
import { formatShortDate } from '../../wording/dates';
import { formatAmount } from '../../wording/loads';
import { proposedBases, type ProposedBase } from './draft';
import { daysOf, testDaysOf } from './library';
import type { ProgramTemplate } from './template';

/** What the athlete says before starting a library program. */
export function startForm(template: ProgramTemplate, unit: Unit, today: LocalDate) {
  const range = testDaysOf(template, today);
  const message =
    range &&
    `Choose a day from ${formatShortDate(range.first, today)} to ${formatShortDate(range.last, today)}`;
  return z.object({
    daysPerWeek: z.int(),
    testOn: localDate.refine((date) => !range || isWithin(date, range), message),
    basesKg: z.record(z.string(), typedWeight(unit, weightKg.min(1))),
  });
}

/** `From 275 × 5, 2 Feb`, so that the athlete can tell whether it still holds. */
export const wordOrigin = ({ from }: ProposedBase, unit: Unit, today: LocalDate) =>
  from
    ? `From ${formatAmount(from.best.weightKg, unit)} × ${from.best.reps}, ${formatShortDate(from.date, today)}`
    : 'A guess';

const USUAL_WEEKS_TO_TEST = 12;
const SATURDAY = 5;

export function startFields(
  logbook: Logbook,
  template: ProgramTemplate,
  today: LocalDate,
  days: number,
  testOn?: string,
) {
  const bases = proposedBases(logbook, template, today).map(
    ({ exercise, baseKg }) => [exercise.id, String(fromKg(baseKg, unitOf(logbook)))] as const,
  );
  return {
    daysPerWeek: maxBy(daysOf(template), (offered) => -Math.abs(offered - days)) ?? days,
    testOn:
      localDate.safeParse(testOn).data ??
      addDays(mondayOf(today), 7 * (USUAL_WEEKS_TO_TEST - 1) + SATURDAY),
    basesKg: Object.fromEntries(bases),
  };
}
