import { useState } from 'react';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { activeProgramOf, scheduleOn, workoutsOf } from '@tracker/domain/logbook/plan';
import { assignDay } from '@tracker/domain/program/edit/edit-workouts';
import { comingWeek } from '@tracker/domain/program/schedule/schedule-status';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { Surface } from '@/components/layout/surface';
import { Menu } from '@/components/overlays/menu';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { DayRow } from './day-row';

export function PlannedWeek({ logbook }: { logbook: Logbook }) {
  const commit = useCommit();
  const today = useToday();
  const [choosing, setChoosing] = useState<{ day: string; weekday: number }>();
  const workouts = workoutsOf(logbook);
  const week = comingWeek(logbook, today);
  const slots = scheduleOn(logbook, today);
  const isInOrder = activeProgramOf(logbook).cadence === 'inOrder';
  const choicesFor = (weekday: number) =>
    [...workouts.slice(0, isInOrder ? 1 : undefined), undefined].map((workout) => ({
      label: workout ? (isInOrder ? 'Training day' : workout.name) : 'Rest',
      selected: isInOrder ? !workout === !slots[weekday] : workout === week[weekday],
      onPress: () => commit(assignDay(logbook, today, weekday, workout?.id ?? null)),
    }));

  return (
    <>
      <Surface role="group" aria-label="Week">
        {WEEKDAY_NAMES.map((day, weekday) => (
          <DayRow
            key={day}
            day={day}
            workoutName={week[weekday]?.name}
            onPress={() => setChoosing({ day, weekday })}
          />
        ))}
      </Surface>
      {choosing && (
        <Menu
          title={choosing.day}
          actions={choicesFor(choosing.weekday)}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}
