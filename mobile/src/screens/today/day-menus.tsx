import type { Logbook } from '@tracker/domain/logbook/logbook';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { timeChoices } from '@tracker/domain/today/preview';
import { formatMinutes } from '@tracker/domain/wording/dates';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Menu } from '@/components/menu';

export function AnotherWorkout({
  logbook,
  onChoose,
}: {
  logbook: Logbook;
  onChoose: (workoutId: string) => void;
}) {
  const [isOpen, setOpen] = useState(false);
  const actions = workoutsOf(logbook).map(({ id, name }) => ({
    label: name,
    onPress: () => onChoose(id),
  }));
  if (!actions.length) return null;
  return (
    <>
      <Button kind="text" tone="settled" label="Another workout" onPress={() => setOpen(true)} />
      <Menu title="Train today" visible={isOpen} onClose={() => setOpen(false)} actions={actions} />
    </>
  );
}

interface ShortOfTimeProps {
  fullMinutes: number;
  minutes: number | undefined;
  onChange: (minutes: number | undefined) => void;
}

export function ShortOfTime({ fullMinutes, minutes, onChange }: ShortOfTimeProps) {
  const [isOpen, setOpen] = useState(false);
  const choices = timeChoices(fullMinutes);
  if (!choices.length) return null;
  const actions = [...choices, undefined].map((choice) => ({
    label: choice === undefined ? 'The whole workout' : formatMinutes(choice),
    selected: choice === minutes,
    onPress: () => onChange(choice),
  }));
  return (
    <>
      <Button kind="text" tone="settled" label="Short of time" onPress={() => setOpen(true)} />
      <Menu
        title="Time available"
        visible={isOpen}
        onClose={() => setOpen(false)}
        actions={actions}
      />
    </>
  );
}
