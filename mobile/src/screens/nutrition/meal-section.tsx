import type { LocalDate } from '@tracker/domain/calendar';
import { totalsOf } from '@tracker/domain/nutrition/totals';
import { MEAL_NAMES, wordKcal } from '@tracker/domain/nutrition/wording';
import type { FoodEntry, Meal } from '@tracker/domain/schema/nutrition';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Surface } from '@/components/surface';
import { Text } from '@/components/text';

interface MealSectionProps {
  date: LocalDate;
  meal: Meal;
  entries: readonly FoodEntry[];
  onEdit: (entry: FoodEntry) => void;
}

export function MealSection({ date, meal, entries, onEdit }: MealSectionProps) {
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
              subtitle={`${formatNumber(entry.grams, 1)} g`}
              detail={`${formatNumber(totals.proteinG)} g protein`}
              onPress={() => onEdit(entry)}
            />
          );
        })}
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
