import { addDays, HOUR_MS, MINUTE_MS, type LocalDate } from '@tracker/domain/calendar';
import { adviceNow, sessionAdvice, type Advice } from '@tracker/domain/coach/offers/advice';
import { acceptOffer } from '@tracker/domain/coach/offers/decide';
import { toKg } from '@tracker/domain/loads/units';
import { findSession } from '@tracker/domain/logbook/find';
import type { LoggedSession, Performance } from '@tracker/domain/logbook/logbook';
import { plannedOf } from '@tracker/domain/logbook/plan';
import { startProgram } from '@tracker/domain/program/edit/programs';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import { draftFromLibrary } from '@tracker/domain/program/library/draft';
import { daysOf } from '@tracker/domain/program/library/library';
import type { ProgramTemplate } from '@tracker/domain/program/library/template';
import { workoutsAhead } from '@tracker/domain/program/schedule/schedule-status';
import type { Unit } from '@tracker/domain/schema/athlete';
import type { Change } from '@tracker/domain/schema/records';
import type { SetLog } from '@tracker/domain/schema/session';
import { finishSession } from '@tracker/domain/session/ending';
import { isPending, performanceOf, prefilledRows } from '@tracker/domain/session/sets/rows';
import { validateSet } from '@tracker/domain/session/sets/sets';
import { startSession, type DayChoices } from '@tracker/domain/session/start';
import { listOf } from '@tracker/domain/wording/text';
import { Ledger } from '../simulate/ledger';

const FIRST_MONDAY = '2024-01-01';
const START_HOUR = 17;
/** No program leaves longer between two workouts. */
const DAYS_AHEAD = 14;
const DAYS_PREFERRED = 4;
const WEEKS_TO_TEST = 12;

export interface Enrolment {
  template: ProgramTemplate;
  unit: Unit;
  /** By exercise, in `unit`. */
  bases?: Record<string, number>;
  days?: number;
  weeks?: number;
}

/** What to log for a row, where that is not its target. */
export type Lifting = (row: SetLog, performance: Performance) => Partial<SetLog> | undefined;

/** A Pro athlete with standard plates who runs a library program through the app's own commands. */
export class Rehearsal {
  readonly ledger = new Ledger();
  today: LocalDate = FIRST_MONDAY;
  private at = Date.parse(FIRST_MONDAY);

  constructor({ template, unit, bases = {}, weeks = WEEKS_TO_TEST, ...enrolment }: Enrolment) {
    const offered = daysOf(template);
    const days =
      enrolment.days ?? (offered.includes(DAYS_PREFERRED) ? DAYS_PREFERRED : Math.max(...offered));
    this.commit([
      ...completeOnboarding(
        this.logbook,
        {
          sex: 'male',
          birthYear: 1995,
          heightCm: 180,
          weightKg: 80,
          goal: 'strength',
          level: 'intermediate',
          equipment: ['gym'],
          daysPerWeek: days,
          timeZone: 'UTC',
          unit,
        },
        this.moment,
      ),
      { type: 'entitlement', id: 'entitlement', tier: 'pro', trialUsed: true, expiresAt: null },
    ]);
    const basesKg = Object.fromEntries(
      Object.entries(bases).map(([id, base]) => [id, toKg(base, unit)]),
    );
    // A Saturday.
    const testOn = addDays(this.today, 7 * weeks - 2);
    const choices = { id: template.id, daysPerWeek: days, basesKg, testOn };
    const draft = draftFromLibrary(this.logbook, template, choices, this.today);
    if (!draft)
      throw new Error(`${template.name} is for ${listOf(offered.map(String))} days a week.`);
    this.commit(startProgram(this.logbook, draft, this.today));
  }

  get logbook() {
    return this.ledger.logbook;
  }

  get moment() {
    this.at = Math.max(this.at + MINUTE_MS, Date.parse(this.today) + START_HOUR * HOUR_MS);
    return { date: this.today, at: this.at };
  }

  commit(changes: readonly Change[]) {
    this.ledger.commit(changes);
  }

  /** Waits for the next training day, and gives its workout. */
  nextWorkout() {
    const [next] = workoutsAhead(this.logbook, this.today, DAYS_AHEAD);
    if (next) this.today = next.date;
    else this.today = addDays(this.today, 1);
    return next?.workout;
  }

  /** Trains a workout today, by default the next on its own day, and gives the finished session. */
  train(
    lifting?: Lifting,
    choices: DayChoices = {},
    workoutId = (this.nextWorkout() ?? this.nextWorkout())?.id ?? '',
  ) {
    const { moment } = this;
    const id = `session-${moment.at}`;
    const logged = () => findSession(this.logbook, id) as LoggedSession;
    this.commit(
      startSession(this.logbook, workoutId, { id, deviceId: 'rehearsal', moment, ...choices }),
    );
    for (const { entry } of logged().performances) {
      for (;;) {
        const performance = performanceOf(logged(), entry.key) as Performance;
        const row = prefilledRows(this.logbook, performance).find(isPending);
        if (!row) break;
        const set = { ...row, reps: row.targetReps ?? row.reps, ...lifting?.(row, performance) };
        this.commit(validateSet(logged(), set, this.moment.at));
      }
    }
    this.commit(finishSession(logged(), this.moment.at));
    return logged();
  }

  adviceAfter({ session }: LoggedSession) {
    return sessionAdvice(this.logbook, session.id, this.today);
  }

  /** Takes one offer for each lift of a session, by default the standard suggestion. */
  accept(logged: LoggedSession, choose = ({ suggestion }: Advice) => suggestion) {
    for (const { planned } of this.adviceAfter(logged)) {
      // One lift's answer can change what is offered for the next.
      const offer = choose(
        adviceNow(this.logbook, plannedOf(this.logbook, planned.id) ?? planned, this.today),
      );
      if (offer) this.commit(acceptOffer(this.logbook, offer, this.moment));
    }
    return logged;
  }
}
