import { addDays, daysBetween, type DateRange } from '@tracker/domain/calendar';
import { allExercises } from '@tracker/domain/catalog/lookup';
import { sessionAdvice, type Advice } from '@tracker/domain/coach/offers/advice';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { workoutOn } from '@tracker/domain/logbook/plan';
import { mapTargets } from '@tracker/domain/prescription/scheme';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import type { Change } from '@tracker/domain/schema/records';
import { answer } from './answer';
import { bodyOf } from './body';
import { meals, OWN_FOODS, readinessOf, weighIn } from './daily-life';
import type { Day, Policy } from './day';
import { Ledger } from './ledger';
import type { Lifter } from './lifters';
import { chanceOf } from './luck';
import { train } from './train';

export interface Simulation extends DateRange {
  lifter: Lifter;
  seed: number;
  policy?: Policy;
  /** Also weigh-ins, meals and Fitness of the Day. */
  dailyLife?: boolean;
  /** Offers made from this date on are left waiting. */
  unansweredFrom?: string;
  /** Sees each Summary before it is answered. */
  onSummary?: (advices: readonly Advice[], logbook: Logbook, sessionId: string) => void;
}

function dumbbellSteps(logbook: Logbook, { dumbbellStepKg: stepKg }: Lifter): Change[] {
  return allExercises(logbook)
    .filter(({ equipment }) => stepKg !== undefined && equipment === 'dumbbell')
    .map(({ id }) => ({ type: 'exerciseSetting', id, stepKg }));
}

const fixedReps = ({ tables }: Logbook): Change[] =>
  [...tables.plannedExercise.values()].map((planned) =>
    mapTargets(planned, ({ minReps, ...target }) => ({ ...target, reps: minReps ?? target.reps })),
  );

function signUp({ lifter, first, dailyLife }: Simulation) {
  const ledger = new Ledger();
  ledger.commit(dumbbellSteps(ledger.logbook, lifter));
  const moment = { at: Date.parse(first), date: first };
  ledger.commit([
    ...completeOnboarding(ledger.logbook, lifter.answers, moment),
    { type: 'entitlement', id: 'entitlement', tier: 'elite', trialUsed: true, expiresAt: null },
    ...(dailyLife ? OWN_FOODS : []),
  ]);
  if (lifter.hasFixedReps) ledger.commit(fixedReps(ledger.logbook));
  return ledger;
}

function turnsUp({ lifter: { timeOff, attendance }, seed, number }: Day) {
  const isAway = timeOff && number >= timeOff.from && number < timeOff.from + timeOff.days;
  return !isAway && chanceOf(seed, `attends ${number}`) < attendance;
}

function live(day: Day, { dailyLife, unansweredFrom, onSummary }: Simulation) {
  const { ledger, date } = day;
  if (dailyLife) ledger.commit([...weighIn(day), ...meals(day)]);
  const workout = workoutOn(ledger.logbook, date);
  if (!workout || !turnsUp(day)) return;
  const { id, endedAt } = train(day, workout.id, dailyLife ? readinessOf(day) : undefined);
  const advices = sessionAdvice(ledger.logbook, id, date);
  onSummary?.(advices, ledger.logbook, id);
  if (unansweredFrom === undefined || date < unansweredFrom)
    answer(day, advices, { at: endedAt, date });
}

/** An Elite athlete who signs up on the first day and uses the app until the last. */
export function simulateAthlete(simulation: Simulation) {
  const { lifter, seed, first, last, policy = 'coach' } = simulation;
  const ledger = signUp(simulation);
  const body = bodyOf(lifter, seed, ledger.logbook);
  for (let number = 0; number <= daysBetween(first, last); number++)
    live({ lifter, seed, policy, body, ledger, number, date: addDays(first, number) }, simulation);
  return { records: ledger.records, logbook: ledger.logbook, body };
}
