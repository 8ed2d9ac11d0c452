import { programPlaceOn } from '@tracker/domain/program/schedule/place';
import { router } from 'expo-router';
import { useState } from 'react';
import { sum } from '@tracker/domain/arithmetic';
import { activeProgramOf, plannedExercisesOf, workoutsOf } from '@tracker/domain/logbook/plan';
import { profileOf } from '@tracker/domain/logbook/settings';
import {
  addWorkout,
  MAX_WORKOUTS,
  orderWorkouts,
  removedWorkoutsOf,
  restoreWorkout,
} from '@tracker/domain/program/edit/edit-workouts';
import { removedProgramsOf, savedProgramsOf } from '@tracker/domain/program/edit/programs';
import { wordExercises } from '@tracker/domain/program/labels';
import { trainingDaysOf } from '@tracker/domain/program/schedule/upcoming';
import { wordRound } from '@tracker/domain/program/schedule/wording';
import { weeklySetsByMuscle } from '@tracker/domain/program/volume';
import { countOf } from '@tracker/domain/wording/numbers';
import { Button } from '@/components/controls/button';
import { SortableRows, usePageRef } from '@/components/controls/sortable-rows';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Rows, Surface } from '@/components/layout/surface';
import { newId } from '@/services/ids';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { DeletedItems } from './deleted-items';
import { NameSheet } from './name-sheet';
import { PlannedWeek } from './planned-week';
import { RebuildSheet } from './rebuild-sheet';
import { TrainingMaxes } from './training-maxes';
import { WeeklySetsSheet } from './weekly-sets-sheet';
import { WorkoutMenu } from './workout-menu';

const openWorkout = (id: string) => router.push(`/workout/${id}`);

export function ProgramScreen() {
  const logbook = useLogbook();
  const today = useToday();
  const commit = useCommit();
  const pageRef = usePageRef();
  const [sheet, setSheet] = useState<'name' | 'sets' | 'rebuild'>();
  const close = () => setSheet(undefined);

  const profile = profileOf(logbook);
  const workouts = workoutsOf(logbook);
  const weeklySets = weeklySetsByMuscle(logbook, today);
  const program = activeProgramOf(logbook);
  const days = countOf(trainingDaysOf(logbook, today), 'training day');
  const saved = savedProgramsOf(logbook).length + removedProgramsOf(logbook).length;
  const deleted = removedWorkoutsOf(logbook).map((workout) => ({
    ...workout,
    restore: () => commit(restoreWorkout(logbook, workout, today)),
  }));
  const cycle = (
    <Row
      chevron
      title={program.weeks.length > 1 ? program.name : 'Weeks and order'}
      subtitle={wordRound(logbook, programPlaceOn(logbook, today).round)}
      onPress={() => router.push('/cycle')}
    />
  );

  const create = (name: string) => {
    const id = newId();
    if (commit(addWorkout(logbook, id, name))) openWorkout(id);
  };

  return (
    <Screen
      title="Program"
      fact={`${days} a week${program.cadence === 'inOrder' ? ', workouts in order' : ''}`}
      scrollRef={pageRef}
    >
      {program.weeks.length > 1 && <Surface>{cycle}</Surface>}
      <PlannedWeek logbook={logbook} />
      <Section
        title="Workouts"
        trailing={
          <Button
            compact
            kind="secondary"
            label="Add workout"
            disabled={workouts.length >= MAX_WORKOUTS}
            onPress={() => setSheet('name')}
          />
        }
      >
        {workouts.length ? (
          <SortableRows
            items={workouts}
            pageRef={pageRef}
            onReorder={(ids) => commit(orderWorkouts(logbook, ids))}
            renderRow={(workout, moves) => (
              <Row
                testID="workout"
                title={workout.name}
                subtitle={wordExercises(logbook, plannedExercisesOf(logbook, workout.id))}
                onPress={() => openWorkout(workout.id)}
                trailing={<WorkoutMenu workout={workout} moves={moves} />}
              />
            )}
          />
        ) : (
          <Empty title="No workouts" message="Add one, or rebuild the program." />
        )}
      </Section>

      <TrainingMaxes logbook={logbook} />

      <Rows>
        {weeklySets.size > 0 && (
          <Row
            chevron
            title="Sets a week"
            value={Math.round(sum([...weeklySets.values()]))}
            onPress={() => setSheet('sets')}
          />
        )}
        {program.weeks.length === 1 && cycle}
        <Row chevron title="Program library" onPress={() => router.push('/library')} />
        {saved > 0 && (
          <Row chevron title="Saved programs" onPress={() => router.push('/programs')} />
        )}
        <Row chevron title="Rebuild program" onPress={() => setSheet('rebuild')} />
        {deleted.length > 0 && (
          <DeletedItems items={deleted} isFull={workouts.length >= MAX_WORKOUTS} />
        )}
      </Rows>
      {sheet === 'name' && <NameSheet onSave={create} onClose={close} />}
      {sheet === 'sets' && <WeeklySetsSheet first="Planned" onClose={close} />}
      {sheet === 'rebuild' && profile && <RebuildSheet profile={profile} onClose={close} />}
    </Screen>
  );
}
