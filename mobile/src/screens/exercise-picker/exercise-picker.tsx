import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { searchExercises, type ExerciseQuery } from '@tracker/domain/catalog/search';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { useFirstMatches } from '@/components/first-matches';
import { useSteadyHandler } from '@/components/controls/memo-pressable';
import { Sheet } from '@/components/overlays/sheet';
import { Separator } from '@/components/layout/surface';
import { TextField } from '@/components/forms/text-field';
import { useReadLogbook } from '@/state/logbook';
import { space } from '@/theme/tokens';
import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseRow } from './exercise-row';
import { Filters } from './filters';

interface ExercisePickerProps {
  visible?: boolean;
  title: string;
  /** Listed first until something is typed. */
  suggested?: readonly Exercise[];
  /** Called just after `onClose`. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
}

interface SearchProps extends Pick<ExercisePickerProps, 'suggested' | 'onPick'> {
  /** What else depends on the typed text. */
  children: (text: string) => ReactNode;
}

/** It keeps the query to itself, so that a key does not redraw the sheet. */
function Search({ suggested, onPick, children }: SearchProps) {
  const readLogbook = useReadLogbook();
  // The logbook as it was on opening, so that marking a favourite does not move its row.
  const [logbook] = useState(readLogbook);
  const [query, setQuery] = useState<ExerciseQuery>({ text: '' });
  const found = useMemo(
    () => searchExercises(logbook, query, suggested),
    [logbook, query, suggested],
  );
  const typed = query.text.trim();
  const matches = useFirstMatches(found, typed);
  const list = useRef<FlashListRef<Exercise>>(null);
  const refine = useSteadyHandler((change: Partial<ExerciseQuery>) => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery({ ...query, ...change });
  });
  return (
    <>
      <View>
        <TextField
          hideLabel
          label="Search exercises"
          placeholder="Search"
          icon="search"
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          value={query.text}
          onChangeText={(text) => refine({ text })}
          style={{ marginBottom: space.xs }}
        />
        <Filters muscle={query.muscle} equipment={query.equipment} onChange={refine} />
      </View>
      <FlashList
        ref={list}
        {...matches}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ExerciseRow exercise={item} onPress={() => onPick(item)} />}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <Empty
            title="No exercise found"
            message="Change the search or the filters, or create it."
          />
        }
        keyboardShouldPersistTaps="handled"
      />
      {children(typed)}
    </>
  );
}

function OpenPicker({ title, suggested, onPick, onClose }: ExercisePickerProps) {
  const [isCreating, setCreating] = useState(false);
  const pick = (exercise: Exercise) => {
    onClose();
    onPick(exercise);
  };
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        <Button kind="secondary" label="Create custom exercise" onPress={() => setCreating(true)} />
      }
    >
      <Search suggested={suggested} onPick={pick}>
        {(text) =>
          isCreating && (
            <CustomExerciseSheet name={text} onCreated={pick} onClose={() => setCreating(false)} />
          )
        }
      </Search>
    </Sheet>
  );
}

/** The catalogue and the athlete's own exercises in a sheet, which starts afresh each time. */
export function ExercisePicker({ visible = true, ...props }: ExercisePickerProps) {
  return visible ? <OpenPicker {...props} /> : null;
}
