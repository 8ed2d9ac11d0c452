import { FlashList } from '@shopify/flash-list';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@tracker/domain/catalog/labels';
import { searchExercises, type ExerciseQuery } from '@tracker/domain/catalog/search';
import { EQUIPMENT, MUSCLES, type Exercise } from '@tracker/domain/schema/exercise';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { Empty } from '@/components/empty';
import { optionsOf } from '@/components/options';
import { Sheet } from '@/components/sheet';
import { Divider } from '@/components/surface';
import { TextField } from '@/components/text-field';
import { useReadLogbook } from '@/state/logbook';
import { space } from '@/theme/tokens';
import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseRow } from './exercise-row';

interface ExercisePickerProps {
  visible?: boolean;
  title: string;
  /** Listed first until something is typed. */
  suggested?: readonly Exercise[];
  /** Called just after `onClose`. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
}

const MUSCLE_FILTERS = [
  { value: undefined, label: 'All muscles' },
  ...optionsOf(MUSCLES, MUSCLE_LABELS),
];
const EQUIPMENT_FILTERS = [
  { value: undefined, label: 'All equipment' },
  ...optionsOf(EQUIPMENT, EQUIPMENT_LABELS),
];

function OpenPicker({ title, suggested, onPick, onClose }: ExercisePickerProps) {
  const readLogbook = useReadLogbook();
  // The logbook as it was on opening, so that marking a favourite does not move its row.
  const [logbook] = useState(readLogbook);
  const [query, setQuery] = useState<ExerciseQuery>({ text: '' });
  const [isCreating, setCreating] = useState(false);
  const found = useMemo(
    () => searchExercises(logbook, query, suggested),
    [logbook, query, suggested],
  );
  const refine = (change: Partial<ExerciseQuery>) => setQuery({ ...query, ...change });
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
        <Chips
          scroll
          label="Muscle filter"
          options={MUSCLE_FILTERS}
          value={query.muscle}
          onChange={(muscle) => refine({ muscle })}
        />
        <Chips
          scroll
          label="Equipment filter"
          options={EQUIPMENT_FILTERS}
          value={query.equipment}
          onChange={(equipment) => refine({ equipment })}
        />
      </View>
      <FlashList
        // A new query starts at the top.
        key={JSON.stringify(query)}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ExerciseRow exercise={item} onPress={() => pick(item)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Empty
            title="No exercise found"
            message="Change the search or the filters, or create it."
          />
        }
        keyboardShouldPersistTaps="handled"
      />
      {isCreating && (
        <CustomExerciseSheet
          name={query.text.trim()}
          onCreated={pick}
          onClose={() => setCreating(false)}
        />
      )}
    </Sheet>
  );
}

/** The catalogue and the athlete's own exercises in a sheet, which starts afresh each time. */
export function ExercisePicker({ visible = true, ...props }: ExercisePickerProps) {
  return visible ? <OpenPicker {...props} /> : null;
}
