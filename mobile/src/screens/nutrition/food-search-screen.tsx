import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { STAPLE_FOODS, type FoodFacts } from '@tracker/domain/catalog/foods';
import { entryFor, recentFoodsOf, savedFoodsOf } from '@tracker/domain/nutrition/diary';
import type { Amount } from '@tracker/domain/nutrition/measures';
import { prepareFoodSearch, searchFoods } from '@tracker/domain/nutrition/search';
import { totalsOf } from '@tracker/domain/nutrition/totals';
import { MEAL_NAMES, wordAmount, wordKcal } from '@tracker/domain/nutrition/wording';
import { localDate } from '@tracker/domain/schema/fields';
import { foodEntry, type Food, type FoodEntry } from '@tracker/domain/schema/nutrition';
import { formatDay } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { Button, IconButton } from '@/components/controls/button';
import { SearchField } from '@/components/forms/search-field';
import { Empty } from '@/components/layout/empty';
import { ListHeading } from '@/components/layout/list-heading';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { goBack } from '@/components/layout/top-bar';
import { afterPaint } from '@/services/after-paint';
import { newId } from '@/services/ids';
import { now, useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useFeature } from '@/state/feature';
import { useLogbook } from '@/state/logbook';
import { HelpingSheet } from './helping-sheet';
import { OwnFoodSheet } from './own-food-sheet';

const place = z.object({ date: localDate, meal: foodEntry.shape.meal });

interface Choice {
  food: FoodFacts;
  /** What was eaten of it last time. */
  amount?: Amount;
}

const under = (heading: string, choices: readonly Choice[]) =>
  choices.length ? [heading, ...choices] : [];
const asChoices = (foods: readonly FoodFacts[]) => foods.map((food) => ({ food }));

interface FoodRowProps extends Choice {
  onPress: () => void;
  onEdit?: () => void;
}

function FoodRow({ food, amount = { grams: 100 }, onPress, onEdit }: FoodRowProps) {
  const totals = totalsOf([{ ...food, ...amount }]);
  return (
    <Row
      title={food.name}
      subtitle={`${wordKcal(totals)} and ${formatNumber(totals.proteinG)} g protein in ${wordAmount(food.id, amount)}`}
      onPress={onPress}
      trailing={
        onEdit && (
          <IconButton
            icon="pencil-outline"
            tone="caption"
            label={`Edit ${food.name}`}
            onPress={onEdit}
          />
        )
      }
    />
  );
}

function FoodSearch({ date, meal }: z.infer<typeof place>) {
  const logbook = useLogbook();
  const commit = useCommit();
  const today = useToday();
  const [text, setText] = useState('');
  const [sheet, setSheet] = useState<{ choice?: Choice; own?: Food | string }>({});
  useEffect(() => void afterPaint().then(prepareFoodSearch), []);

  const query = text.trim();
  const saved = savedFoodsOf(logbook);
  const recent = recentFoodsOf(logbook);
  const asLastEaten = (food: FoodFacts) =>
    recent.find((each) => each.food.id === food.id) ?? { food };
  const items = query
    ? searchFoods(query, saved).map(asLastEaten)
    : [
        ...under('Recent', recent),
        ...under('Saved', asChoices(saved)),
        ...under('Staples', asChoices(STAPLE_FOODS)),
      ];

  const close = () => setSheet({});
  const add = (food: FoodFacts, helping: Amount & Pick<FoodEntry, 'meal'>) => {
    if (commit([entryFor(food, { ...helping, date, id: newId(), loggedAt: now().at })])) goBack();
  };
  const renderItem = ({ item }: { item: string | Choice }) => {
    if (typeof item === 'string') return <ListHeading title={item} />;
    const own = logbook.tables.food.get(item.food.id);
    return (
      <FoodRow
        {...item}
        onPress={() => setSheet({ choice: item })}
        onEdit={own && (() => setSheet({ own }))}
      />
    );
  };
  const { choice, own } = sheet;

  return (
    <>
      <ListScreen
        title={MEAL_NAMES[meal]}
        fact={formatDay(date, today)}
        back="Nutrition"
        trailing={
          <Button
            compact
            kind="secondary"
            label="Create food"
            onPress={() => setSheet({ own: query })}
          />
        }
        list={{
          data: items,
          getItemType: (item) => typeof item,
          renderItem,
          ListEmptyComponent: (
            <Empty title="No food found" message="Try fewer words, or create it." />
          ),
        }}
      >
        <SearchField label="Search foods" value={text} onChangeText={setText} />
      </ListScreen>
      {choice && (
        <HelpingSheet
          {...choice}
          meal={meal}
          submitLabel="Add"
          onSubmit={(helping) => add(choice.food, helping)}
          onClose={close}
        />
      )}
      {own !== undefined && (
        <OwnFoodSheet
          subject={own}
          onCreated={(food) => setSheet({ choice: { food } })}
          onClose={close}
        />
      )}
    </>
  );
}

export function FoodSearchScreen() {
  const params = place.safeParse(useLocalSearchParams()).data;
  const { allowed } = useFeature('nutrition');
  return params && allowed ? <FoodSearch {...params} /> : <Redirect href="/nutrition" />;
}
