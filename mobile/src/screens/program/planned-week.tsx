import type { Logbook } from '@tracker/domain/logbook/logbook';
import { scheduleOn, workoutsOf } from '@tracker/domain/logbook/plan';
import { assignDay } from '@tracker/domain/program/edit/edit-workouts';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { useState } from 'react';
import { Menu } from '@/components/overlays/menu';
import { Surface } from '@/components/layout/surface';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { DayRow } from './day-row';

export function PlannedWeek({ logbook }: { logbook: Logbook }) {
  const commit = useCommit();
  const today = useToday();
  const [choosing, setChoosing] = useState<{ day: string; weekday: number }>();
  const workouts = workoutsOf(logbook);
  const week = scheduleOn(logbook, today).map((id) => workouts.find((one) => one.id === id));
  const choicesFor = (weekday: number) =>
    [...workouts, undefined].map((workout) => ({
      label: workout?.name ?? 'Rest',
      selected: workout === week[weekday],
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
