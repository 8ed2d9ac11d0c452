import { wordKind } from '@tracker/domain/catalog/labels';
import { isFavorite } from '@tracker/domain/catalog/lookup';
import { setFavorite } from '@tracker/domain/program/edit/exercise-settings';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { IconButton } from '@/components/controls/button';
import { memoPressable } from '@/components/controls/memo-pressable';
import { Row } from '@/components/layout/row';
import { useCommit } from '@/state/commit';
import { useLogbookSelector } from '@/state/logbook';

interface ExerciseRowProps {
  exercise: Exercise;
  onPress: () => void;
}

export const ExerciseRow = memoPressable(function ExerciseRow({
  exercise,
  onPress,
}: ExerciseRowProps) {
  const commit = useCommit();
  const { id, name } = exercise;
  const favorite = useLogbookSelector((logbook) => isFavorite(logbook, id));
  return (
    <Row
      testID="exercise"
      title={name}
      subtitle={wordKind(exercise)}
      onPress={onPress}
      trailing={
        <IconButton
          role="checkbox"
          aria-checked={favorite}
          label={`Favourite ${name}`}
          icon={favorite ? 'heart' : 'heart-outline'}
          tone={favorite ? 'text' : 'caption'}
          onPress={() => commit(setFavorite(id, !favorite))}
        />
      }
    />
  );
});
