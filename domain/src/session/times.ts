import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { addDays, instantAt, MINUTE_MS, type LocalDate, type Moment } from '../calendar';
import { lastOf } from '../collections';
import { optional, typedNumber } from '../loads/typed';
import type { Logbook } from '../logbook/logbook';
import { minutesOf } from '../logbook/sessions';
import { wholeNumber } from '../schema/fields';
import type { Session } from '../schema/session';

export type Times = Pick<Session, 'date' | 'startedAt' | 'endedAt'>;

const MOST_MINUTES = 720;
const FIRST_DATE = '1990-01-01';

/** It is being written down afterwards, so its times are settled and no clock runs. */
export const isUntimed = ({ status, endedAt }: Session) => status === 'active' && endedAt !== null;

/** A session's times as they stand in `timesForm`. */
export function timesAsTyped(session: Session, timeZone: string) {
  const minutes = minutesOf(session);
  return {
    date: session.date,
    time: lightFormat(new TZDate(session.startedAt, timeZone), 'HH:mm'),
    minutes: minutes === undefined ? '' : String(Math.max(1, Math.round(minutes))),
  };
}

export type TypedTimes = ReturnType<typeof timesAsTyped>;

/** For a workout that was forgotten: by default yesterday, at the hour of the last session. */
export function likelyTimes(
  { history }: Logbook,
  today: LocalDate,
  timeZone: string,
  date = addDays(today, -1),
): TypedTimes {
  const last = lastOf(history.sessions)?.session;
  return { date, time: last ? timesAsTyped(last, timeZone).time : '18:00', minutes: '' };
}

/**
 * Date, start and length of a session that is over by `now`. The length may be unknown. What is left
 * as it stood in `edited` keeps its seconds, and its time zone.
 */
export const timesForm = (now: () => Moment, timeZone: string, edited?: Session) =>
  z
    .object({
      date: z.iso
        .date('Choose a date')
        .refine((date) => date >= FIRST_DATE, 'Choose a later year')
        .refine((date) => date <= now().date, 'Choose today or an earlier day'),
      time: z.iso.time({ precision: -1, error: 'Choose a time' }),
      minutes: optional(typedNumber(wholeNumber(1, MOST_MINUTES))),
    })
    .transform(({ date, time, minutes = 0 }, context): Times => {
      const was = edited && timesAsTyped(edited, timeZone);
      const kept = was?.date === date && was.time === time ? edited : undefined;
      if (kept && Number(was?.minutes) === minutes)
        return { date, startedAt: kept.startedAt, endedAt: kept.endedAt };
      const startedAt = kept?.startedAt ?? instantAt(date, time, timeZone);
      const endedAt = startedAt + minutes * MINUTE_MS;
      const refuse = (field: keyof TypedTimes, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (startedAt > now().at) refuse('time', 'That is still to come');
      // A length is rounded to the minute.
      else if (endedAt > now().at + MINUTE_MS) refuse('minutes', 'It would not be over yet');
      return { date, startedAt, endedAt };
    });
