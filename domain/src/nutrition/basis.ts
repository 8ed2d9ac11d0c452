import { addDays, type LocalDate } from '../calendar';
import { compareText, firstIndexWhere, lastOf, memoize } from '../collections';
import { WEIGHT_TOLERANCE_KG } from '../loads/units';
import { applyChanges } from '../logbook/apply';
import { weighInsOf } from '../logbook/body-weight';
import type { Logbook, Tables, WithTables } from '../logbook/logbook';
import { profileOf } from '../logbook/settings';
import type { GoalBasis } from '../schema/nutrition';
import type { Change } from '../schema/records';

/** What a day's goals are computed from. */
export type Basis = Omit<GoalBasis, 'type' | 'id'>;

const RECOMPUTE_AFTER_KG = 2;

const keptByDate = memoize((table: Tables['goalBasis']) =>
  [...table.values()].sort((a, b) => compareText(a.id, b.id)),
);

/**
 * The weights that the goals have rested on since the last day that was kept, each with the day
 * from which it did. The weight moves only to a newest weigh-in that is 2 kg or more away from it.
 */
const weightsOf = memoize((tables: Tables) => {
  const kept = lastOf(keptByDate(tables.goalBasis));
  const weighIns = weighInsOf({ tables });
  const start = kept ? addDays(kept.id, 1) : '';
  let weightKg = (kept ?? weighIns[0])?.weightKg;
  if (weightKg === undefined) return [];

  const weights = [{ from: start, weightKg }];
  const newestAtStart = Math.max(0, firstIndexWhere(weighIns, ({ id }) => id > start) - 1);
  for (const weighIn of weighIns.slice(newestAtStart)) {
    if (Math.abs(weighIn.weightKg - weightKg) < RECOMPUTE_AFTER_KG - WEIGHT_TOLERANCE_KG) continue;
    weightKg = weighIn.weightKg;
    weights.push({ from: weighIn.id > start ? weighIn.id : start, weightKg });
  }
  return weights;
});

function bodyOf(logbook: WithTables) {
  const profile = profileOf(logbook);
  if (!profile) return undefined;
  const { sex, birthYear, heightCm, goal } = profile;
  return { sex, birthYear, heightCm, goal };
}

/** Nothing without a profile and a weigh-in. */
export function basisOn({ tables }: WithTables, date: LocalDate): Basis | undefined {
  const kept = keptByDate(tables.goalBasis).find(({ id }) => id >= date);
  if (kept) return kept;
  const body = bodyOf({ tables });
  const weight = lastOf(weightsOf(tables).filter(({ from }) => from <= date));
  return body && weight && { ...body, weightKg: weight.weightKg };
}

/** Every stretch of days before today that is not kept yet, as it now stands. */
function pastStretches(logbook: Logbook, today: LocalDate): GoalBasis[] {
  const body = bodyOf(logbook);
  const weights = weightsOf(logbook.tables).filter(({ from }) => from < today);
  return weights.flatMap(({ from, weightKg }, place) => {
    const until = weights[place + 1]?.from ?? today;
    return body && from < until
      ? { type: 'goalBasis', id: addDays(until, -1), ...body, weightKg }
      : [];
  });
}

/** `changes` to the profile or the weigh-ins, with what it takes for past days to keep their goals. */
export function keepingPastGoals(
  logbook: Logbook,
  changes: readonly Change[],
  today: LocalDate,
): Change[] {
  const reachesBack =
    changes.some(({ type, id }) => type === 'weighIn' && id < today) ||
    JSON.stringify(bodyOf(applyChanges(logbook, changes))) !== JSON.stringify(bodyOf(logbook));
  return [...(reachesBack ? pastStretches(logbook, today) : []), ...changes];
}
