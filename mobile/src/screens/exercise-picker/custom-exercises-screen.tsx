import { wordKind } from '@tracker/domain/catalog/labels';
import { customExercises } from '@tracker/domain/catalog/lookup';
import { rankBy } from '@tracker/domain/collections';
import { countOf } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { useLogbook } from '@/state/logbook';
import { ManageExercise, type Managing } from './manage-exercise';

export function CustomExercisesScreen() {
  const logbook = useLogbook();
  const [managing, setManaging] = useState<Managing>();
  const rows = customExercises(logbook).map((exercise) => ({
    exercise,
    sessions: logbook.history.byExercise.get(exercise.id)?.length ?? 0,
  }));
  return (
    <>
      <ListScreen
        title="Custom exercises"
        back="Settings"
        list={{
          data: rankBy(rows, ({ sessions }) => sessions),
          keyExtractor: ({ exercise }) => exercise.id,
          renderItem: ({ item: { exercise, sessions } }) => (
            <Row
              chevron
              title={exercise.name}
              subtitle={wordKind(exercise)}
              detail={countOf(sessions, 'session')}
              onPress={() => setManaging({ exercise })}
            />
          ),
          ListEmptyComponent: (
            <Empty title="None yet" message="Create one when you add an exercise to a workout." />
          ),
        }}
      />
      {managing && <ManageExercise {...managing} onChange={setManaging} />}
    </>
  );
}
