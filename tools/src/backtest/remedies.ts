import { adviceNow } from '@tracker/domain/coach/offers/advice';
import { remedyIn } from '@tracker/domain/coach/remedies/remedy';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { planOf } from '@tracker/domain/logbook/plan';
import { athleteFromLog } from '../tidy/athlete';
import type { TidySet } from '../tidy/read';
/** A remedy runs for about this many training days, so one plateau is seldom counted twice. */
const EVERY_DAYS = 20;

/** Each remedy that the coach offers, with its evidence, had the log been imported on every 20th day. */
export function remediesIn(sets: readonly TidySet[]) {
  const dates = [...new Set(sets.map(({ date }) => date))];
  return dates
    .filter((_, place) => place > 0 && place % EVERY_DAYS === 0)
    .flatMap((date) => {
      const logbook = buildLogbook(athleteFromLog(sets.filter((set) => set.date < date)));
      return planOf(logbook).flatMap((planned) => {
        const { alternative, alternativeReason: why } = adviceNow(logbook, planned, date);
        return alternative && why?.kind === 'finding'
          ? { cause: why.finding.cause, remedy: remedyIn(alternative) ?? alternative.kind }
          : [];
      });
    });
}
