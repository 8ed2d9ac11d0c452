import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planned, session, tier, workout } from '../../test/builders';
import { DATE, training, unplannedTraining } from '../../test/training';
import { HOUR_MS } from '../calendar';
import { sessionAdvice } from '../coach/offers/advice';
import { acceptAll } from '../coach/offers/decide';
import { groupBy } from '../collections';
import { applyChanges } from '../logbook/apply';
import { planOf } from '../logbook/plan';
import { allSets } from '../logbook/sets';
import { amountOf, measureOf } from '../prescription/amount';
import { isSamePrescription } from '../prescription/compare';
import { setTargetsOf } from '../prescription/scheme';
import { setupOf } from '../prescription/setup';
import { setWeights } from '../prescription/weights';
import { amend, lateExerciseOf, lateSetOf, logLateSet, removeExercise } from './corrections/amend';
import { outdatedSteps, putStepRight } from './corrections/outdated-steps';
import { finishSession } from './ending';
import { addExercise, restoreExercise, setHurt, skipExercise } from './exercises/exercises';
import { nextExercise } from './exercises/order';
import { holderOf, swapForGood, swapForToday } from './exercises/swap';
import { acceptSetOffer, offerAfterSet } from './offers/offers';
import { reopenSession } from './resume';
import { storeSet } from './revise';
import { correctionsIn, editsIn, typedSet } from './sets/drafts';
import { hasTarget, isPending, pendingRowsOf, prefilledRows, rowsOf } from './sets/rows';
import { addDropSet, addSet, editSet, removeSet, restoreSet, undoValidation } from './sets/sets';
import { settled } from './settle';
import { setLightDay } from './targets/light-day';
import { minutesLeft, trimToMinutes } from './targets/short-of-time';

// A model of the session that knows only what the athlete typed and saw, held against the real
// commands in any order.

const share = (percent, reps, more = {}) => ({
  count: 1,
  reps,
  load: { of: 'base', percent },
  ...more,
});
const backOffs = { count: 2, reps: 3, load: { of: 'topSet', percent: 90 } };
const SCHEMES = [
  [{ count: 3, reps: 5 }],
  [{ count: 3, reps: 12, minReps: 8 }],
  [{ count: 1, reps: 3 }, backOffs],
  [share(65, 5), share(75, 5), share(85, 5, { open: true }), share(50, 10, { count: 2 })],
  [{ count: 1, reps: 3, rpe: 8, load: { of: 'effort' } }, backOffs],
];
const OTHERS = [
  planned('push-up', { weightKg: 0, reps: 15 }),
  planned('plank', { weightKg: 0, scheme: [{ count: 3, reps: 1, seconds: 45 }] }),
  planned('lying-leg-curl', { weightKg: 40, estimated: true }),
];
const IDS = ['bench-press', 'barbell-row', 'push-up', 'assisted-pull-up', 'dumbbell-curl'];

const pick = (items, n) => items[n % items.length];
const rowsIn = (gym, own) => prefilledRows(gym.logbook, own, editsIn(gym.drafts, 'kg'));
const fresh = (gym, own) =>
  gym.logged.performances.find(({ entry }) => entry.key === own.entry.key);
const textOf = (set) => `${set.exerciseId} ${set.weightKg}×${amountOf(set)}`;
const openCount = (own) => pendingRowsOf(own).filter(hasTarget).length;

/** What the fields hold for a row: what was typed, or else what it shows. */
function seen(model, row) {
  const { kg = row.weightKg, amount = amountOf(row) } = model.typed.get(row.id) ?? {};
  return { ...row, weightKg: Number(kg), [measureOf(row)]: Number(amount) };
}

function store(gym, model, row) {
  const wanted = seen(model, row);
  const { set, error } = typedSet(gym.logbook, gym.logged, gym.drafts, row);
  expect(error !== undefined).toBe(Number.isNaN(amountOf(wanted)));
  if (error) return;
  gym.at += 120_000;
  gym.apply(storeSet(gym.logged, set, { at: gym.at, date: DATE }));
  model.lifted.set(row.id, textOf(wanted));
  model.typed.delete(row.id);
}

function type(gym, model, row, { kg, amount }) {
  const before = model.typed.get(row.id);
  model.typed.set(row.id, { ...before, ...(kg ? { kg } : { amount }) });
  const draft = { ...gym.drafts[row.id], ...(kg ? { kg } : { [measureOf(row)]: amount }) };
  gym.drafts = { ...gym.drafts, [row.id]: draft };
}

/** For actions that give open rows new values, after which the fields show whatever they show. */
function rereadOpenRows(gym, model) {
  for (const id of model.typed.keys()) {
    if (model.lifted.has(id)) continue;
    const { kg, reps, seconds } = gym.drafts[id] ?? {};
    model.typed.set(id, { kg, amount: reps ?? seconds });
  }
}

const swapWith = (swap) => (gym, model, own, n) => {
  const wasOpen = openCount(own);
  const changes = swap(gym.logbook, gym.logged, own, pick(IDS, n));
  gym.apply(changes);
  if (changes.length && wasOpen && own.entry.plannedId)
    expect(openCount(holderOf(gym.logged, own))).toBeLessThanOrEqual(wasOpen);
  rereadOpenRows(gym, model);
};

const withRow = (test, act) => (gym, model, own, n) => {
  const rows = rowsIn(gym, own).filter((row) => row.validated || !own.entry.skipped);
  const row = pick(rows.filter(test), n);
  if (row) act(gym, model, row, own, n);
};
const stored = (own, row) => own.sets.find(({ id }) => id === row.id);
const isShown = ({ skipped }) => !skipped;
const isLifted = ({ validated }) => validated;

const ACTIONS = {
  lift(gym, model, own) {
    if (pendingRowsOf(own).length) store(gym, model, rowsIn(gym, own).find(isPending));
  },
  typeWeight: withRow(isShown, (gym, model, row, _own, n) =>
    type(gym, model, row, { kg: String(60 + 5 * n) }),
  ),
  typeAmount: withRow(isShown, (gym, model, row, _own, n) =>
    type(gym, model, row, { amount: n === 20 ? '8x' : String(n) }),
  ),
  save: withRow(isLifted, store),
  undo: withRow(isLifted, (gym, model, row, own) => {
    gym.apply(undoValidation(gym.logbook, own, row));
    model.lifted.delete(row.id);
    const reopened = prefilledRows(gym.logbook, fresh(gym, own)).find(({ id }) => id === row.id);
    expect(textOf(reopened)).toBe(textOf(row));
  }),
  remove: withRow(isShown, (gym, model, row, own) => {
    gym.apply(removeSet(stored(own, row)));
    model.lifted.delete(row.id);
    model.typed.delete(row.id);
  }),
  restoreSet: withRow(
    ({ skipped }) => skipped,
    (gym, _model, row) => gym.apply(restoreSet(row)),
  ),
  addSet: (gym, _model, own, n) => gym.apply(n % 3 ? addSet(own) : addDropSet(own)),
  skip: (gym, _model, own) => gym.apply(skipExercise(own)),
  restore: (gym, _model, own) => gym.apply(restoreExercise(own)),
  hurt: (gym, _model, own, n) => gym.apply(setHurt(own, n % 2 === 0)),
  add: (gym, _model, _own, n) =>
    gym.apply(addExercise(gym.logbook, gym.logged.session, pick(IDS, n))),
  swap: swapWith(swapForToday),
  swapForGood: swapWith(swapForGood),
  light: (gym, _model, _own, n) => gym.apply(setLightDay(gym.logged, n % 2 === 0)),
  trim(gym, model, _own, n) {
    gym.apply(trimToMinutes(gym.logbook, gym.logged, 2 * n));
    for (const id of model.typed.keys())
      if (!allSets(gym.logged).some((set) => set.id === id && !set.skipped)) model.typed.delete(id);
    const open = gym.logged.performances.filter((own) => pendingRowsOf(own).length > 0);
    if (minutesLeft(gym.logbook, gym.logged) > 2 * n)
      expect(open.filter((own) => pendingRowsOf(own).length > 2)).toEqual([]);
  },
  accept(gym, model, own) {
    const offer = offerAfterSet(gym.logbook, own);
    if (offer) gym.apply(acceptSetOffer(own, offer));
    rereadOpenRows(gym, model);
  },
  forget: (gym) => (gym.at += 7 * HOUR_MS),
  finishByMistake(gym, _model, _own, n) {
    if (!gym.apply(finishSession(gym.logged, gym.at)).length) return;
    gym.at += n * 120_000;
    gym.apply(reopenSession(gym.logged, 'phone', gym.at));
  },
};

/** Leaves the session its last set. */
function amendWith(gym, wanted, then) {
  const { changes, deletes } = amend(gym.logbook, gym.logged, wanted);
  if (!deletes && gym.apply(changes)) then();
}

function addLate(gym, model, { row, withIt }, n) {
  const set = n % 2 ? row : { ...row, weightKg: 60 + 5 * n };
  expect(model.lifted.has(set.id)).toBe(false);
  amendWith(gym, [...withIt, ...logLateSet(set, gym.at)], () =>
    model.lifted.set(set.id, textOf(set)),
  );
}

const AMENDMENTS = {
  correct: withRow(isLifted, (gym, model, row, _own, n) => {
    const values = n % 2 ? { [measureOf(row)]: n } : { weightKg: 60 + 5 * n };
    amendWith(gym, editSet(row, values), () =>
      model.lifted.set(row.id, textOf({ ...row, ...values })),
    );
  }),
  deleteSet: withRow(isLifted, (gym, model, row) =>
    amendWith(gym, removeSet(row), () => model.lifted.delete(row.id)),
  ),
  deleteExercise: (gym, model, own) =>
    amendWith(gym, removeExercise(own), () =>
      own.sets.forEach(({ id }) => model.lifted.delete(id)),
    ),
  lateSet: (gym, model, own, n) => addLate(gym, model, lateSetOf(own), n),
  lateExercise: (gym, model, _own, n) =>
    addLate(gym, model, lateExerciseOf(gym.logbook, gym.logged, pick(IDS, n)), n),
};

/** What holds after every action. */
function check(gym, model, plan) {
  const { performances, session: today } = gym.logged;
  const lifted = allSets(gym.logged).filter(isLifted);
  expect(new Map(lifted.map((set) => [set.id, textOf(set)]))).toEqual(model.lifted);
  expect(performances.map(({ entry }) => entry)).toEqual(today.entries);
  expect(settled(gym.logbook, today.id, [])).toEqual([]);
  const places = groupBy(today.entries, (entry) => entry.swap?.firstKey ?? entry.key);
  for (const entries of places.values())
    expect(new Set(entries.map(({ exerciseId }) => exerciseId)).size).toBe(entries.length);

  // Unless the athlete has chosen a weight, a light day is 20% off the plan and a full day is the plan.
  for (const own of performances.filter(({ entry }) => entry.key === 'e0' && entry.plan)) {
    const setup = setupOf(gym.logbook, own.entry.exerciseId, DATE);
    const weights = setWeights({ ...plan[0], baseKg: today.lightDay ? 80 : 100 }, setup);
    const isUntouched = own.sets.every(
      (set) => !set.ownWeight && (!set.validated || set.weightKg === set.targetWeightKg),
    );
    if (!isUntouched || own.entry.skipped || today.status !== 'active') continue;
    for (const row of prefilledRows(gym.logbook, own).filter(isPending).filter(hasTarget))
      expect(row.weightKg).toBe(weights[row.index]);
  }
}

/** Takes back every choice that can be, and lifts what is open as the plan has it. */
function makeUpForIt(gym, model, plan) {
  gym.apply(setLightDay(gym.logged, false));
  for (const { id, exerciseId } of plan) {
    const own = gym.logged.performances.findLast(
      ({ entry }) => (entry.plannedId ?? entry.standsInFor) === id,
    );
    gym.apply(swapForGood(gym.logbook, gym.logged, own, exerciseId));
  }
  for (const own of gym.logged.performances.filter(({ entry }) => entry.plan)) {
    gym.apply([
      ...restoreExercise(fresh(gym, own)),
      ...rowsOf(own)
        .filter(({ skipped }) => skipped)
        .flatMap(restoreSet),
    ]);
  }
  rereadOpenRows(gym, model);
  for (const own of gym.logged.performances.filter(({ entry }) => entry.plan))
    for (const row of pendingRowsOf(own).filter(hasTarget)) {
      type(gym, model, row, { kg: String(row.targetWeightKg) });
      type(gym, model, row, { amount: String(amountOf(setTargetsOf(own.entry.plan)[row.index])) });
    }
}

function finish(gym, model) {
  const repair = (row) =>
    Number.isNaN(amountOf(seen(model, row))) && type(gym, model, row, { amount: '5' });
  for (let own; (own = nextExercise(gym.logged));) {
    repair(pendingRowsOf(own)[0]);
    ACTIONS.lift(gym, model, own);
  }
  const lifted = allSets(gym.logged).filter(isLifted);
  lifted.forEach(repair);
  for (const row of lifted) model.lifted.set(row.id, textOf(seen(model, row)));
  const corrections = correctionsIn(gym.logbook, gym.logged, gym.drafts).map(({ set }) => set);
  gym.apply([...corrections, ...finishSession(gym.logged, gym.at)]);
}

/** Every planned set made earns the step, and a set that was missed, left out or hurt earns none. */
function checkSteps(gym, plan) {
  const advice = sessionAdvice(gym.logbook, 'today', DATE);
  for (const entry of plan) {
    const now = gym.logbook.tables.plannedExercise.get(entry.id);
    const cards = advice.filter((card) => card.planned.id === entry.id);
    const own = gym.logged.performances.find(
      (each) => each.entry.plannedId === entry.id && each.entry.exerciseId === now.exerciseId,
    );
    expect(cards.length).toBe(
      own?.sets.some((set) => set.validated && set.kind === 'work') ? 1 : 0,
    );
    if (!own || now.exerciseId !== entry.exerciseId) continue;
    const weights = setWeights(entry, setupOf(gym.logbook, entry.exerciseId, DATE));
    const done = setTargetsOf(entry).map((target, index) => {
      const set = own.sets.find((each) => each.index === index && each.validated);
      return set && amountOf(set) >= amountOf(target) && { isFull: set.weightKg >= weights[index] };
    });
    const isStep = cards[0]?.suggestion !== undefined;
    if (own.entry.hurt || !done.every(Boolean) || own.entry.adjustments?.includes('light'))
      expect(isStep).toBe(false);
    if (!own.entry.hurt && done.every((set) => set && set.isFull)) expect(isStep).toBe(true);
  }
}

/** Accepts the steps, corrects the session and takes what is then offered. No step stays unearned. */
function putRight(gym, model, plan, amendments) {
  const moment = { at: gym.at, date: DATE };
  const [before, { decisions }] = [planOf(gym.logbook), gym.logbook];
  gym.apply(acceptAll(gym.logbook, sessionAdvice(gym.logbook, 'today', DATE), moment));
  for (const [name, place, n] of amendments) {
    AMENDMENTS[name](gym, model, pick(gym.logged.performances, place), n);
    check(gym, model, plan);
  }
  for (const outdated of outdatedSteps(gym.logbook, DATE))
    gym.apply(putStepRight(gym.logbook, outdated, moment));

  const unanswered = { ...applyChanges(gym.logbook, before), decisions };
  const offers = sessionAdvice(unanswered, 'today', DATE).flatMap((own) => [
    own.suggestion,
    own.alternative,
  ]);
  planOf(gym.logbook).forEach((now, place) => {
    const earned = offers.flatMap((offer) => (offer?.plannedId === now.id ? offer.plan : []));
    expect([before[place], ...earned].some((right) => isSamePrescription(right, now))).toBe(true);
  });
}

const step = fc.tuple(
  fc.oneof(
    { arbitrary: fc.constant('lift'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 3 },
  ),
  // Most actions fall on one exercise, which is where they meet.
  fc.oneof(fc.constant(0), fc.nat(20)),
  fc.nat(20),
);

const day = fc.record({
  schemes: fc.tuple(fc.constantFrom(...SCHEMES), fc.constantFrom(...SCHEMES)),
  other: fc.constantFrom(...OTHERS),
  isSuperset: fc.boolean(),
  minutes: fc.constantFrom(undefined, undefined, 15),
  steps: fc.array(step, { maxLength: 25, size: 'max' }),
  makesUp: fc.boolean(),
  way: fc.constantFrom('planned', 'planned', 'afterwards', 'repeat'),
  amendments: fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(AMENDMENTS)), fc.nat(3), fc.nat(20)),
    { maxLength: 4 },
  ),
});

it('stores what was typed and earns the step for every planned set made, whatever the athlete does', () => {
  fc.assert(
    fc.property(day, ({ schemes, other, isSuperset, minutes, steps, makesUp, way, amendments }) => {
      const plan = [
        planned('bench-press', { scheme: schemes[0] }),
        planned('barbell-row', { scheme: schemes[1] }),
        other,
      ];
      const ids = plan.map(({ id }) => id);
      const order = { type: 'order', id: 'a', ids, linkedIds: isSuperset ? [ids[0]] : [] };
      const past = session('2026-12-30', [{ of: 'bench-press', kg: 100, reps: [6, 5, 5] }]);
      const records = [workout('Upper', plan), order, tier('pro'), past];
      const endedAt = way === 'afterwards' ? Date.parse(`${DATE}T18:00Z`) : null;
      const gym =
        way === 'repeat'
          ? unplannedTraining(records, past[0].id)
          : training(records, { minutes, endedAt });
      if (endedAt) gym.at = endedAt + HOUR_MS;
      const model = { lifted: new Map(), typed: new Map() };
      for (const [name, place, n] of steps) {
        const wasLight = gym.logged.session.lightDay;
        ACTIONS[name](gym, model, pick(gym.logged.performances, place), n);
        if (wasLight || gym.logged.session.lightDay) rereadOpenRows(gym, model);
        check(gym, model, plan);
      }
      if (makesUp && way !== 'repeat') makeUpForIt(gym, model, plan);
      finish(gym, model);
      check(gym, model, plan);
      checkSteps(gym, plan);
      const today = gym.logged.session;
      expect(today.endedAt).toBe(endedAt ?? today.endedAt);
      expect((today.endedAt ?? today.startedAt) - today.startedAt).toBeLessThan(6 * HOUR_MS);
      if (today.status === 'completed') putRight(gym, model, plan, amendments);
    }),
    { numRuns: 200 },
  );
});
