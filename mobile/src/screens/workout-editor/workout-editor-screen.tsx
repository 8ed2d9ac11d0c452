import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { plannedExercisesOf, scheduleOn } from '@tracker/domain/logbook/plan';
import {
  addPlannedExercise,
  MAX_EXERCISES,
  orderExercises,
  swapPlannedExercise,
} from '@tracker/domain/program/edit/edit-exercises';
import { rankSwaps } from '@tracker/domain/program/edit/swaps';
import type { Workout } from '@tracker/domain/schema/plan';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { countOf, listOf } from '@tracker/domain/wording/numbers';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { Screen } from '@/components/layout/screen';
import { SortableRows, usePageRef } from '@/components/controls/sortable-rows';
import { goBack } from '@/components/layout/top-bar';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { newId } from '@/services/ids';
import { useLogbook, useReadLogbook } from '@/state/logbook';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { WorkoutMenu } from '@/screens/program/workout-menu';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { PlannedRow } from './planned-row';
import { TargetsSheet } from './targets-sheet';

function Editor({ logbook, workout }: { logbook: Logbook; workout: Workout }) {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const start = useStartWorkout();
  const pageRef = usePageRef();
  const week = scheduleOn(logbook, useToday());
  const [sheet, setSheet] = useState<{ kind: 'add' | 'targets' | 'swap'; plannedId?: string }>();
  const close = () => setSheet(undefined);

  const exercises = plannedExercisesOf(logbook, workout.id);
  const chosen = exercises.find(({ id }) => id === sheet?.plannedId);
  const days = WEEKDAY_NAMES.filter((_, weekday) => week[weekday] === workout.id);
  return (
    <Screen
      title={workout.name}
      fact={`${countOf(exercises.length, 'exercise')}, ${days.length ? `on ${listOf(days)}` : 'on no day yet'}`}
      trailing={
        exercises.length > 0 && (
          <Button compact kind="secondary" label="Start" onPress={() => start(workout.id)} />
        )
      }
      back="Program"
      action={<WorkoutMenu workout={workout} onDelete={goBack} />}
      scrollRef={pageRef}
      footer={
        <Button
          label="Add exercise"
          disabled={exercises.length >= MAX_EXERCISES}
          onPress={() => setSheet({ kind: 'add' })}
        />
      }
    >
      {exercises.length ? (
        <SortableRows
          items={exercises}
          pageRef={pageRef}
          onReorder={(ids) => commit(orderExercises(logbook, workout.id, ids))}
          renderRow={(planned, moves, place) => (
            <PlannedRow
              logbook={logbook}
              planned={planned}
              next={exercises[place + 1]}
              moves={moves}
              onEdit={() => setSheet({ kind: 'targets', plannedId: planned.id })}
              onSwap={() => setSheet({ kind: 'swap', plannedId: planned.id })}
            />
          )}
        />
      ) : (
        <Empty title="No exercises" message="Add the first, with the heaviest lift leading." />
      )}
      <ExercisePicker
        visible={sheet?.kind === 'add'}
        title="Add exercise"
        onPick={(exercise) => commit(addPlannedExercise(logbook, workout.id, exercise, newId()))}
        onClose={close}
      />
      {chosen && sheet?.kind === 'targets' && (
        <TargetsSheet logbook={logbook} planned={chosen} onClose={close} />
      )}
      {chosen && sheet?.kind === 'swap' && (
        <ExercisePicker
          title="Swap exercise"
          suggested={rankSwaps(logbook, exerciseOf(logbook, chosen.exerciseId))}
          onPick={(exercise) =>
            commit(swapPlannedExercise(readLogbook(), chosen, exercise.id), {
              undo: `Swapped for ${exercise.name}`,
            })
          }
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function WorkoutEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const workout = logbook.tables.workout.get(id);
  if (workout) return <Editor logbook={logbook} workout={workout} />;
  return (
    <Screen title="Workout" back="Program">
      <Empty title="This workout was deleted" message="Its sessions are still in History." />
    </Screen>
  );
}
