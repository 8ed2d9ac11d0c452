import { wordKind } from '@tracker/domain/catalog/labels';
import { isFavorite } from '@tracker/domain/catalog/lookup';
import { setFavorite } from '@tracker/domain/program/edit/exercise-settings';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { IconButton } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Inline } from '@/components/layout/stack';
import { useCommit } from '@/state/commit';
import { useLogbookSelector } from '@/state/logbook';

interface ExerciseRowProps {
  exercise: Exercise;
  onPick: (exercise: Exercise) => void;
  onManage?: (exercise: Exercise) => void;
}

export function ExerciseRow({ exercise, onPick, onManage }: ExerciseRowProps) {
  const commit = useCommit();
  const { id, name, isCustom } = exercise;
  const favorite = useLogbookSelector((logbook) => isFavorite(logbook, id));
  const heart = (
    <IconButton
      role="checkbox"
      aria-checked={favorite}
      label={`Favourite ${name}`}
      icon={favorite ? 'heart' : 'heart-outline'}
      tone={favorite ? 'text' : 'caption'}
      onPress={() => commit(setFavorite(id, !favorite))}
    />
  );
  return (
    <Row
      testID="exercise"
      title={name}
      subtitle={wordKind(exercise)}
      onPress={() => onPick(exercise)}
      trailing={
        isCustom && onManage ? (
          <Inline gap="xs">
            <IconButton
              icon="ellipsis-horizontal"
              label={`Change ${name}`}
              tone="caption"
              onPress={() => onManage(exercise)}
            />
            {heart}
          </Inline>
        ) : (
          heart
        )
      }
    />
  );
}
