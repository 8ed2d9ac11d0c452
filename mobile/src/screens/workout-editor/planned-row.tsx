import { exerciseOf, isFavorite } from '@tracker/domain/catalog/lookup';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { isLinkedToNext } from '@tracker/domain/logbook/plan';
import { setupOf } from '@tracker/domain/prescription/setup';
import { removePlannedExercise, setSuperset } from '@tracker/domain/program/edit/edit-exercises';
import { setFavorite } from '@tracker/domain/program/edit/exercise-settings';
import { wordTargets } from '@tracker/domain/program/labels';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { MenuButton, type MenuAction } from '@/components/overlays/menu';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';

interface PlannedRowProps {
  logbook: Logbook;
  planned: PlannedExercise;
  next: PlannedExercise | undefined;
  moves: MenuAction[];
  onEdit: () => void;
  onSwap: () => void;
}

export function PlannedRow({ logbook, planned, next, moves, onEdit, onSwap }: PlannedRowProps) {
  const commit = useCommit();
  const today = useToday();
  const { id, name } = exerciseOf(logbook, planned.exerciseId);
  const favorite = isFavorite(logbook, id);
  const nextName = next && exerciseOf(logbook, next.exerciseId).name;
  const isLinked = next !== undefined && isLinkedToNext(logbook, planned.workoutId, planned.id);
  const lines = [
    wordTargets(planned, setupOf(logbook, id, today)),
    ...(isLinked ? [`Superset with ${nextName}`] : []),
  ];
  const actions: MenuAction[] = [
    {
      label: favorite ? 'Remove from favourites' : 'Add to favourites',
      icon: favorite ? 'heart' : 'heart-outline',
      onPress: () => commit(setFavorite(id, !favorite)),
    },
    { label: 'Swap exercise', icon: 'swap-horizontal', onPress: onSwap },
    {
      label: isLinked ? 'End superset' : 'Superset with next',
      subtitle: nextName,
      icon: isLinked ? 'unlink' : 'link',
      disabled: !next,
      onPress: () => commit(setSuperset(logbook, planned, !isLinked)),
    },
    ...moves,
    {
      label: 'Remove',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => commit(removePlannedExercise(planned, today), { undo: `${name} removed` }),
    },
  ];
  return (
    <Row
      testID="planned-exercise"
      title={
        <>
          {name} {favorite && <Icon name="heart" size={16} label="Favourite" />}
        </>
      }
      subtitle={lines.join('\n')}
      onPress={onEdit}
      trailing={<MenuButton title={name} actions={actions} />}
    />
  );
}
