import { useState } from 'react';
import { addDays, type LocalDate } from '@tracker/domain/calendar';
import { nutritionGoalOn } from '@tracker/domain/nutrition/goals';
import { totalsOn } from '@tracker/domain/nutrition/totals';
import { MEALS, type FoodEntry } from '@tracker/domain/schema/nutrition';
import { removalOf } from '@tracker/domain/schema/records';
import { formatDay } from '@tracker/domain/wording/dates';
import { Button, IconButton } from '@/components/controls/button';
import { DateTimeField } from '@/components/forms/date-time-field';
import { Empty } from '@/components/layout/empty';
import { Screen } from '@/components/layout/screen';
import { Inline } from '@/components/layout/stack';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useFeature } from '@/state/feature';
import { useLogbook } from '@/state/logbook';
import { DayTotals } from './day-totals';
import { GoalsSheet } from './goals-sheet';
import { HelpingSheet } from './helping-sheet';
import { MealSection } from './meal-section';

/** Meals can be planned ahead. */
const DAYS_AHEAD = 365;

function Diary() {
  const logbook = useLogbook();
  const commit = useCommit();
  const today = useToday();
  // Nothing stands for today, so that the page moves on at midnight.
  const [otherDate, setOtherDate] = useState<LocalDate>();
  const [editing, setEditing] = useState<FoodEntry>();
  const [isEditingGoals, setEditingGoals] = useState(false);
  const date = otherDate ?? today;
  const show = (day: LocalDate) => setOtherDate(day === today ? undefined : day);

  return (
    <Screen
      title="Nutrition"
      fact={formatDay(date, today)}
      trailing={
        otherDate ? (
          <Button compact kind="secondary" label="Today" onPress={() => show(today)} />
        ) : (
          <Button compact kind="secondary" label="Goals" onPress={() => setEditingGoals(true)} />
        )
      }
    >
      <Inline spread>
        <IconButton
          repeats
          icon="chevron-back"
          label="Previous day"
          onPress={() => show(addDays(date, -1))}
        />
        <DateTimeField
          mode="date"
          label="Date"
          hideLabel
          value={date}
          max={addDays(today, DAYS_AHEAD)}
          onChange={show}
        />
        <IconButton
          repeats
          icon="chevron-forward"
          label="Next day"
          onPress={() => show(addDays(date, 1))}
        />
      </Inline>
      <DayTotals totals={totalsOn(logbook, date)} goal={nutritionGoalOn(logbook, date)} />
      {MEALS.map((meal) => (
        <MealSection key={meal} logbook={logbook} date={date} meal={meal} onEdit={setEditing} />
      ))}
      {isEditingGoals && <GoalsSheet onClose={() => setEditingGoals(false)} />}
      {editing && (
        <HelpingSheet
          food={{ ...editing, id: editing.foodId }}
          meal={editing.meal}
          amount={editing}
          submitLabel="Save"
          onSubmit={(helping) => commit([{ ...editing, ...helping }])}
          onRemove={() => commit([removalOf(editing)], { undo: 'Food removed' })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

export function NutritionScreen() {
  const { allowed, openPaywall } = useFeature('nutrition');
  if (allowed) return <Diary />;
  return (
    <Screen title="Nutrition">
      <Empty
        title="Meals and macro goals"
        message="With Pro and Elite. Anything that you logged is kept, and is in your export."
      >
        <Button label="See plans" locked onPress={openPaywall} />
      </Empty>
    </Screen>
  );
}
