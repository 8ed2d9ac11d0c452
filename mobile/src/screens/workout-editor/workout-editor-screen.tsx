import { listOf } from '@tracker/domain/wording/text';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import {
  activeProgramOf,
  plannedExercisesOf,
  scheduleOn,
  workoutsOf,
} from '@tracker/domain/logbook/plan';
import {
  addPlannedExercise,
  MAX_EXERCISES,
  orderExercises,
  removedExercisesOf,
  restorePlannedExercise,
  swapPlannedExercise,
} from '@tracker/domain/program/edit/edit-exercises';
import { rankSwaps } from '@tracker/domain/program/edit/swaps';
import { fitsQuickForm } from '@tracker/domain/program/edit/target-forms';
import type { Workout } from '@tracker/domain/schema/plan';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { countOf } from '@tracker/domain/wording/numbers';
import { Button } from '@/components/controls/button';
import { SortableRows, usePageRef } from '@/components/controls/sortable-rows';
import { Empty } from '@/components/layout/empty';
import { Screen } from '@/components/layout/screen';
import { goBack } from '@/components/layout/top-bar';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { DeletedItems } from '@/screens/program/deleted-items';
import { WorkoutMenu } from '@/screens/program/workout-menu';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { newId } from '@/services/ids';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook, useReadLogbook } from '@/state/logbook';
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
  const isInOrder = activeProgramOf(logbook).cadence === 'inOrder';
  const days = WEEKDAY_NAMES.filter((_, weekday) => week[weekday] === workout.id);
  return (
    <Screen
      title={workout.name}
      fact={`${countOf(exercises.length, 'exercise')}, ${isInOrder ? 'in its turn' : days.length ? `on ${listOf(days)}` : 'on no day yet'}`}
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
              onEdit={() =>
                fitsQuickForm(planned)
                  ? setSheet({ kind: 'targets', plannedId: planned.id })
                  : router.push(`/entry/${planned.id}`)
              }
              onSwap={() => setSheet({ kind: 'swap', plannedId: planned.id })}
            />
          )}
        />
      ) : (
        <Empty title="No exercises" message="Add the first, with the heaviest lift leading." />
      )}
      <DeletedItems
        items={removedExercisesOf(logbook, workout.id).map((planned) => ({
          ...planned,
          name: exerciseOf(logbook, planned.exerciseId).name,
          restore: () => commit(restorePlannedExercise(logbook, planned)),
        }))}
        isFull={exercises.length >= MAX_EXERCISES}
      />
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
  const workout = workoutsOf(logbook).find((each) => each.id === id);
  if (workout) return <Editor logbook={logbook} workout={workout} />;
  return (
    <Screen title="Workout" back="Program">
      <Empty
        title="This workout is not in the program"
        message="Its sessions are still in History."
      />
    </Screen>
  );
}
