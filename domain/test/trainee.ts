import { addDays, HOUR_MS, type LocalDate } from '../src/calendar';
import { adviceNow, sessionAdvice } from '../src/coach/offers/advice';
import { acceptOffer, declineOffer } from '../src/coach/offers/decide';
import { liftPage } from '../src/coach/offers/lift-page';
import { dayTargets, type DayOptions } from '../src/coach/targets/day-targets';
import { wordingContextOf, type WordingContext } from '../src/coach/wording/phrases';
import { lastOf } from '../src/collections';
import { applyChanges } from '../src/logbook/apply';
import { EMPTY_LOGBOOK } from '../src/logbook/logbook';
import { measureOf } from '../src/prescription/amount';
import type { Offer } from '../src/schema/decision';
import type { PlannedExercise } from '../src/schema/plan';
import { isTombstone, recordSchemas, type Change } from '../src/schema/records';
import type { SetLog } from '../src/schema/session';
import { finishSession } from '../src/session/ending';
import { pendingRowsOf } from '../src/session/sets/rows';
import { startSession, type DayChoices } from '../src/session/start';
import { edited, profile, schedule, tier, weighIn, workout, type PlanFields } from './builders';

export const FIRST_MONDAY = '2027-01-04';

/** What was done of one exercise. Rows beyond `reps` are skipped; without it, every target is met. */
export interface Effort {
  reps?: number[];
  kg?: number | number[];
  repsLeft?: number;
  /** Seconds or metres, for each set. */
  amounts?: number[];
}

export function present<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('Expected a value');
  return value;
}

/** An Elite athlete who trains workout `a` on Mondays through the real commands. */
export class Trainee {
  logbook = EMPTY_LOGBOOK;
  today: LocalDate = FIRST_MONDAY;
  /** Everything that was committed, in order. */
  readonly changes: Change[] = [];
  private lastSessionId = '';
  private hour = 6;

  constructor(
    private readonly lifts: PlannedExercise[],
    ...others: (Change | Change[])[]
  ) {
    const basics = [profile(), tier('elite'), weighIn(FIRST_MONDAY, 80)];
    this.commit([...basics, ...workout('A', lifts), schedule(FIRST_MONDAY, { 0: 'a' })]);
    this.commit(others.flat());
  }

  /** Refuses what the server would. */
  commit(changes: Change[]) {
    for (const change of changes)
      if (!isTombstone(change)) recordSchemas[change.type].parse(change);
    this.changes.push(...changes);
    this.logbook = applyChanges(this.logbook, changes);
    return this;
  }

  get moment() {
    return { date: this.today, at: Date.parse(this.today) + this.hour * HOUR_MS };
  }

  /** The first lift's plan entry as it stands. */
  get planned() {
    return present(this.logbook.tables.plannedExercise.get(present(this.lifts[0]).id));
  }

  get context(): WordingContext {
    return wordingContextOf(this.logbook, this.planned.exerciseId, this.today);
  }

  get summaries() {
    return sessionAdvice(this.logbook, this.lastSessionId, this.today);
  }

  get summary() {
    return present(this.summaries[0]);
  }

  get advice() {
    return adviceNow(this.logbook, this.planned, this.today);
  }

  get page() {
    return liftPage(this.logbook, this.planned, this.today);
  }

  day(options: Partial<DayOptions> = {}) {
    return dayTargets(this.logbook, 'a', this.today, { coaching: true, ...options });
  }

  targets(options?: Partial<DayOptions>) {
    return present(this.day(options).exercises[0]);
  }

  wait(days: number) {
    this.today = addDays(this.today, days);
    this.hour = 6;
    return this;
  }

  edit(fields: PlanFields) {
    return this.commit([edited(this.planned, fields)]);
  }

  /** Trains today. One effort goes for every exercise. */
  train(efforts: number[] | Effort | Effort[] = {}, choices: DayChoices = {}, workoutId = 'a') {
    const id = `session-${this.today}-${this.hour}`;
    const start = { id, deviceId: 'phone', moment: this.moment, ...choices };
    this.commit(startSession(this.logbook, workoutId, start));
    const open = () => present(this.logbook.openSessions.get(id));
    open().performances.forEach((performance, place) =>
      this.commit(lifted(pendingRowsOf(performance), effortAt(efforts, place))),
    );
    this.hour++;
    this.lastSessionId = id;
    return this.commit(finishSession(open(), this.moment.at));
  }

  /** Trains each in turn, a week after the last session. */
  weekly(...weeks: (number[] | Effort | Effort[])[]) {
    for (const efforts of weeks) (this.lastSessionId ? this.wait(7) : this).train(efforts);
    return this;
  }

  accept(offer: Offer | undefined = this.advice.alternative ?? this.advice.suggestion) {
    return this.commit(acceptOffer(this.logbook, present(offer), this.moment));
  }

  decline(offer: Offer | undefined = this.advice.alternative ?? this.advice.suggestion) {
    return this.commit(declineOffer(this.logbook, present(offer), this.moment));
  }
}

function effortAt(efforts: number[] | Effort | Effort[], place: number): Effort {
  if (!Array.isArray(efforts)) return efforts;
  return typeof efforts[0] === 'number'
    ? { reps: efforts as number[] }
    : ((efforts as Effort[])[place] ?? {});
}

function lifted(rows: readonly SetLog[], { reps, amounts, kg, repsLeft }: Effort): SetLog[] {
  const done = reps ?? rows.map((row) => row.targetReps ?? 0);
  return done.map((count, index) => {
    const first = present(rows[0]);
    const row = rows[index] ?? { ...first, id: `${first.id}-${index}`, index, kind: 'added' };
    return {
      ...row,
      reps: count,
      ...(amounts && { [measureOf(row)]: amounts[index] ?? lastOf(amounts) }),
      weightKg: (Array.isArray(kg) ? kg[index] : kg) ?? row.weightKg,
      validated: true,
      ...(index === done.length - 1 && repsLeft !== undefined && { repsLeft }),
    };
  });
}

export const times = <Item>(count: number, item: Item) => Array.from({ length: count }, () => item);
