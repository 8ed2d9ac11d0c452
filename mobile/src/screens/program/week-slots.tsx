import type { Logbook } from '@tracker/domain/logbook/logbook';
import { scheduleOn, workoutsOf } from '@tracker/domain/logbook/plan';
import { assignDay } from '@tracker/domain/program/edit-workouts';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { useState } from 'react';
import { Menu } from '@/components/menu';
import { Surface } from '@/components/surface';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { DayRow } from './day-row';

interface DaySlotProps {
  logbook: Logbook;
  day: string;
  weekday: number;
}

function DaySlot({ logbook, day, weekday }: DaySlotProps) {
  const commit = useCommit();
  const today = useToday();
  const [isChoosing, setChoosing] = useState(false);
  const workouts = workoutsOf(logbook);
  const current = workouts.find(({ id }) => id === scheduleOn(logbook, today)[weekday]);
  const choice = (label: string, id: string | null) => ({
    label,
    selected: id === (current?.id ?? null),
    onPress: () => commit(assignDay(logbook, today, weekday, id)),
  });
  return (
    <>
      <DayRow day={day} workoutName={current?.name} onPress={() => setChoosing(true)} />
      <Menu
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        title={day}
        actions={[...workouts.map(({ id, name }) => choice(name, id)), choice('Rest', null)]}
      />
    </>
  );
}

export function WeekSlots({ logbook }: { logbook: Logbook }) {
  return (
    <Surface role="group" aria-label="Week">
      {WEEKDAY_NAMES.map((day, weekday) => (
        <DaySlot key={day} logbook={logbook} day={day} weekday={weekday} />
      ))}
    </Surface>
  );
}
