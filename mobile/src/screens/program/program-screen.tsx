import { sum } from '@tracker/domain/arithmetic';
import { plannedExercisesOf, scheduleOn, workoutsOf } from '@tracker/domain/logbook/plan';
import { profileOf } from '@tracker/domain/logbook/settings';
import {
  addWorkout,
  MAX_WORKOUTS,
  orderWorkouts,
} from '@tracker/domain/program/edit/edit-workouts';
import { wordExercises } from '@tracker/domain/program/labels';
import { weeklySetsByMuscle } from '@tracker/domain/program/volume';
import { countOf } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { SortableRows, usePageRef } from '@/components/controls/sortable-rows';
import { Rows } from '@/components/layout/surface';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { newId } from '@/services/ids';
import { useLogbook } from '@/state/logbook';
import { NameSheet } from './name-sheet';
import { PlannedWeek } from './planned-week';
import { RebuildSheet } from './rebuild-sheet';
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
  const trainingDays = scheduleOn(logbook, today).filter(
    (id) => id && logbook.tables.workout.has(id),
  );
  const create = (name: string) => {
    const id = newId();
    if (commit(addWorkout(logbook, id, name))) openWorkout(id);
  };

  return (
    <Screen
      title="Program"
      fact={`${countOf(trainingDays.length, 'training day')} a week`}
      scrollRef={pageRef}
    >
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
      <Rows>
        {weeklySets.size > 0 && (
          <Row
            chevron
            title="Sets a week"
            value={sum([...weeklySets.values()])}
            onPress={() => setSheet('sets')}
          />
        )}
        <Row chevron title="Rebuild program" onPress={() => setSheet('rebuild')} />
      </Rows>
      {sheet === 'name' && <NameSheet onSave={create} onClose={close} />}
      {sheet === 'sets' && <WeeklySetsSheet first="Planned" onClose={close} />}
      {sheet === 'rebuild' && profile && <RebuildSheet profile={profile} onClose={close} />}
    </Screen>
  );
}
