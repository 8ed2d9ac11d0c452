import { z } from 'zod';
import type { LocalDate } from '@tracker/domain/calendar';
import { lastOf } from '@tracker/domain/collections';
import { deviceValue } from '@tracker/client/device-value';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import type { DayChoices } from '@tracker/domain/session/start';
import { agendaOf } from '@tracker/domain/today/agenda';
import { previewOf } from '@tracker/domain/today/preview';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useAppDispatch, useAppSelector } from '@/state/store';

const wishes = z.object({
  /** A workout in place of the schedule's. */
  workoutId: z.string().optional(),
  choices: z.object({ minutes: z.number().optional(), skipReturn: z.boolean().optional() }),
});

const stored = deviceValue('wishes', wishes.extend({ occasion: z.string() }));

/** They outlast a restart, and end with the day or with the session that they were for. */
function useWishes({ history }: Logbook, today: LocalDate) {
  const dispatch = useAppDispatch();
  const held = useAppSelector(stored.select);
  const occasion = `${today} ${lastOf(history.sessions)?.session.id}`;
  const current: z.infer<typeof wishes> = held?.occasion === occasion ? held : { choices: {} };
  return [current, (next: typeof current) => dispatch(stored.set({ ...next, occasion }))] as const;
}

/** When and how Today has a workout, if it is the one shown there. */
export function useWishesFor(logbook: Logbook, workoutId: string | undefined) {
  const today = useToday();
  const [{ workoutId: chosenId, choices }] = useWishes(logbook, today);
  const { shown } = agendaOf(logbook, today, chosenId);
  return shown && shown.workout.id === workoutId
    ? { date: shown.date, skipReturn: choices.skipReturn }
    : {};
}

/** What today holds, with the changes that the athlete has made to it. */
export function useDay(logbook: Logbook) {
  const today = useToday();
  const coaching = useFeature('progression').allowed;
  const [{ workoutId, choices }, setWishes] = useWishes(logbook, today);

  const agenda = agendaOf(logbook, today, workoutId);
  const { shown } = agenda;
  const whole = shown && previewOf(logbook, shown, today, { coaching });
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
