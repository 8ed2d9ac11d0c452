import { firstAndMore } from '@tracker/domain/wording/text';
import { router } from 'expo-router';
import type { LocalDate } from '@tracker/domain/calendar';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { entriesOf, previousMeal, repeatEntries } from '@tracker/domain/nutrition/diary';
import { totalsOf } from '@tracker/domain/nutrition/totals';
import { MEAL_NAMES, wordAmount, wordKcal } from '@tracker/domain/nutrition/wording';
import type { FoodEntry, Meal } from '@tracker/domain/schema/nutrition';
import { formatDay } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { newId } from '@/services/ids';
import { now, useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';

interface MealSectionProps {
  logbook: Logbook;
  date: LocalDate;
  meal: Meal;
  onEdit: (entry: FoodEntry) => void;
}

export function MealSection({ logbook, date, meal, onEdit }: MealSectionProps) {
  const today = useToday();
  const commit = useCommit();
  const entries = entriesOf(logbook, date, meal);
  const previous = entries.length ? undefined : previousMeal(logbook, date, meal);
  const repeat = (eaten: readonly FoodEntry[]) =>
    commit(repeatEntries(logbook, eaten, { id: newId(), date, loggedAt: now().at }), {
      undo: `${MEAL_NAMES[meal]} added`,
    });
  return (
    <Section
      quiet
      title={MEAL_NAMES[meal]}
      trailing={entries.length > 0 && <Text variant="aside">{wordKcal(totalsOf(entries))}</Text>}
    >
      <Surface>
        {entries.map((entry) => {
          const totals = totalsOf([entry]);
          return (
            <Row
              key={entry.id}
              title={entry.name}
              value={wordKcal(totals)}
              subtitle={wordAmount(entry.foodId, entry)}
              detail={`${formatNumber(totals.proteinG)} g protein`}
              onPress={() => onEdit(entry)}
            />
          );
        })}
        {previous && (
          <Row
            leading={<Icon name="repeat" size={20} />}
            title={`Repeat ${meal}`}
            value={wordKcal(totalsOf(previous.entries))}
            subtitle={`${formatDay(previous.date, today)}: ${firstAndMore(previous.entries.map(({ name }) => name))}`}
            onPress={() => repeat(previous.entries)}
          />
        )}
        <Row
          leading={<Icon name="add" size={20} />}
          title="Add food"
          aria-label={`Add food to ${meal}`}
          onPress={() => router.push({ pathname: '/food-search', params: { date, meal } })}
        />
      </Surface>
    </Section>
  );
}
