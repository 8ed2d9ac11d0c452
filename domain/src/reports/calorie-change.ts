import { addDays, type LocalDate } from '../calendar';
import type { Logbook } from '../logbook/logbook';
import { nutritionGoalOn, ownGoalsOn, setOwnGoals } from '../nutrition/goals';
import type { ReportAction } from '../schema/report';
import { periodAfter, type Period } from './periods';

export type CalorieChange = NonNullable<ReportAction['calories']>;

/** It is open until the goal moves or the next report is due, and can be undone on the day. */
export function calorieChangeState(
  logbook: Logbook,
  { from, to }: CalorieChange,
  period: Period,
  today: LocalDate,
) {
  const applied = [...logbook.tables.nutritionGoal.values()].find(
    ({ id, kcal }) => id > period.last && kcal === to,
  );
  if (applied) return applied.id === today ? 'undoable' : 'applied';
  const isOpen =
    nutritionGoalOn(logbook, today)?.kcal === from && today <= periodAfter(period).last;
  return isOpen ? 'open' : 'outdated';
}

export const undoCalorieChange = (logbook: Logbook, today: LocalDate) =>
  setOwnGoals(logbook, today, ownGoalsOn(logbook, addDays(today, -1)));
