import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addDays, daysBetween, type LocalDate } from '../calendar';
import { countOf } from './numbers';

/** Words a date by a date-fns pattern. */
export const formatDate = (date: LocalDate, pattern: string) => format(parseISO(date), pattern);

export const formatFullDate = (date: LocalDate) => formatDate(date, 'd MMM yyyy');

export const isYearObvious = (date: LocalDate, today: LocalDate) =>
  Math.abs(daysBetween(date, today)) < 300;

/** `6 Jan`, with the year once it is no longer obvious. */
export const formatShortDate = (date: LocalDate, today: LocalDate) =>
  isYearObvious(date, today) ? formatDate(date, 'd MMM') : formatFullDate(date);

/** `Today`, `Yesterday`, `Tomorrow` or `Wed 6 Jan`. */
export function formatDay(date: LocalDate, today: LocalDate) {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return `${formatDate(date, 'EEE')} ${formatShortDate(date, today)}`;
}

const A_MONDAY = '2024-01-01';

/** Monday first, as weekdays are numbered. */
export const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, weekday) =>
  formatDate(addDays(A_MONDAY, weekday), 'EEEE'),
);

/** `16 days`, `5 weeks` or `6 months`. */
export function formatTimeOff(days: number) {
  if (days < 21) return countOf(days, 'day');
  if (days < 120) return countOf(Math.round(days / 7), 'week');
  return countOf(Math.round(days / 30.4), 'month');
}

/** `54 min` or `1 h 20 min`. */
export function formatMinutes(minutes: number) {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  const hours = `${Math.floor(whole / 60)} h`;
  return whole % 60 === 0 ? hours : `${hours} ${whole % 60} min`;
}

/** `1:12`, or `1:04:09` past the hour. */
export function formatClock(seconds: number) {
  const whole = Math.max(0, Math.floor(seconds));
  const pad = (part: number) => String(part).padStart(2, '0');
  const minutes = Math.floor(whole / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${lead}:${pad(whole % 60)}`;
}
