import type { Logbook } from '@tracker/domain/logbook/logbook';
import type { DayChoices } from '@tracker/domain/session/start';
import { agendaOf } from '@tracker/domain/today/agenda';
import { previewOf } from '@tracker/domain/today/preview';
import { useMemo, useState } from 'react';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';

interface Wishes {
  /** A workout in place of the schedule's. */
  workoutId?: string;
  choices: DayChoices;
}

/** What today holds, with the changes that the athlete has made to it. */
export function useDay(logbook: Logbook) {
  const today = useToday();
  const coaching = useFeature('progression').allowed;
  const [{ workoutId, choices }, setWishes] = useState<Wishes>({ choices: {} });

  const agenda = useMemo(() => agendaOf(logbook, today, workoutId), [logbook, today, workoutId]);
  const { shown } = agenda;
  const whole = useMemo(
    () => shown && previewOf(logbook, shown, today, { coaching }),
    [logbook, shown, today, coaching],
  );
  const isAmended = choices.minutes !== undefined || choices.skipReturn;
  const preview =
    shown && isAmended ? previewOf(logbook, shown, today, { ...choices, coaching }) : whole;

  return {
    today,
    coaching,
    agenda,
    /** The workout before `choices`. */
    whole,
    preview,
    choices,
    isChosen: workoutId !== undefined,
    /** Without a workout, goes back to the schedule. */
    choose: (chosenId: string | undefined) => setWishes({ workoutId: chosenId, choices: {} }),
    amend: (choice: DayChoices) => setWishes({ workoutId, choices: { ...choices, ...choice } }),
  };
}

export type Day = ReturnType<typeof useDay>;
