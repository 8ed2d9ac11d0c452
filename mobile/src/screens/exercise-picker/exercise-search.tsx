import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { prepareSearch, searchExercises, type ExerciseQuery } from '@tracker/domain/catalog/search';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { SearchField } from '@/components/forms/search-field';
import { Empty } from '@/components/layout/empty';
import { Separator } from '@/components/layout/surface';
import { afterPaint } from '@/services/after-paint';
import { useLogbookSelector, useReadLogbook } from '@/state/logbook';
import { space } from '@/theme/tokens';
import { ExerciseRow } from './exercise-row';
import { Filters } from './filters';

/** How far past the screen the list is drawn. Each key has to redraw all of it. */
const DRAW_DISTANCE = 100;

interface ExerciseSearchProps {
  /** Listed first until something is typed. */
  suggested?: readonly Exercise[];
  accepts?: (exercise: Exercise) => boolean;
  onPick: (exercise: Exercise) => void;
  /** Gives each custom exercise a button for it. */
  onManage?: (exercise: Exercise) => void;
  /** What else depends on the typed text. */
  children?: (text: string) => ReactNode;
}

/** It keeps the query to itself, so that a key does not redraw the sheet. */
export function ExerciseSearch({
  suggested,
  accepts,
  onPick,
  onManage,
  children,
}: ExerciseSearchProps) {
  // As it was on opening but for the custom exercises, so that marking a favourite does not move its row.
  const [opened] = useState(useReadLogbook());
  const exercise = useLogbookSelector(({ tables }) => tables.exercise);
  const logbook = { ...opened, tables: { ...opened.tables, exercise } };
  const [query, setQuery] = useState<ExerciseQuery>({ text: '' });
  useEffect(() => void afterPaint().then(prepareSearch), []);
  const list = useRef<FlashListRef<Exercise>>(null);
  const found = searchExercises(logbook, query, suggested);
  const refine = (change: Partial<ExerciseQuery>) => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery((before) => ({ ...before, ...change }));
  };
  return (
    <>
      <View>
        <SearchField
          label="Search exercises"
          value={query.text}
          onChangeText={(text) => refine({ text })}
          style={{ marginBottom: space.xs }}
        />
        <Filters muscle={query.muscle} equipment={query.equipment} onChange={refine} />
      </View>
      <FlashList
        ref={list}
        data={accepts ? found.filter(accepts) : found}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ExerciseRow exercise={item} onPick={onPick} onManage={onManage} />
        )}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <Empty title="No exercise found" message="Change the search or the filters." />
        }
        keyboardShouldPersistTaps="handled"
      />
      {children?.(query.text.trim())}
    </>
  );
}
