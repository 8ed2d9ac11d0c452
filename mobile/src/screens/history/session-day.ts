import type { LocalDate } from '@tracker/domain/calendar';
import type { Session } from '@tracker/domain/schema/session';
import { formatDay } from '@tracker/domain/wording/dates';

/** `Yesterday`, or `Mon 28 Dec, partial`. */
export const wordSessionDay = ({ date, status }: Session, today: LocalDate) =>
  formatDay(date, today) + (status === 'partial' ? ', partial' : '');
