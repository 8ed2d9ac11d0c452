import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOf } from '@tracker/domain/analysis/lift-log';
import { advisedOffer } from '@tracker/domain/coach/offers/decide';
import { applyChanges, buildLogbook } from '@tracker/domain/logbook/apply';
import { setupOf } from '@tracker/domain/prescription/setup';
import { programPlaceOn } from '@tracker/domain/program/schedule/place';
import { STEPS } from '@tracker/domain/schema/program';
import { recordSchemas } from '@tracker/domain/schema/records';
import { deleteSession } from '@tracker/domain/session/ending';
import { Rehearsal } from './rehearsal';

const LIFTS = ['back-squat', 'overhead-press', 'dumbbell-row', 'lat-pulldown', 'pull-up'];
const from = (min, max) => fc.integer({ min, max });
const few = (item, maxLength) => fc.array(item, { minLength: 1, maxLength });

const amount = fc.oneof(
  fc.record({ reps: from(1, 12), open: fc.boolean() }),
  fc.record({ reps: from(8, 12), minReps: from(4, 7) }),
);
const percentOf = (of, most) =>
  fc.record({ load: fc.record({ of: fc.constant(of), percent: from(10, most) }) });
const firstLoad = fc.oneof(
  fc.constant({}),
  percentOf('base', 110),
  from(12, 20).map((halves) => ({ rpe: halves / 2, load: { of: 'effort' } })),
);
const line = (load) =>
  fc.tuple(from(1, 3), amount, load).map(([count, ...parts]) => Object.assign({ count }, ...parts));
const scheme = fc
  .tuple(
    line(firstLoad),
    fc.array(line(fc.oneof(firstLoad, percentOf('topSet', 99))), { maxLength: 2 }),
  )
  .map((lines) => lines.flat());

const step = fc.constantFrom(...STEPS);
const kind = (name, fields = {}) => fc.record({ kind: fc.constant(name), ...fields });
const rule = fc.oneof(
  fc.constant(undefined),
  ...['topSet', 'effort', 'none'].map((name) => kind(name)),
  kind('cycle', { step }),
  kind('addSets', { sets: from(1, 3) }),
  kind('openSet', { step, reps: fc.constant([2, 6]) }),
  kind('stages', {
    step,
    stages: fc.tuple(scheme, scheme),
    restart: fc.constant({ from: 'fiveRepMax', percent: 85 }),
  }),
);

const programs = few(fc.record({ deload: fc.boolean() }), 3).chain((weeks) => {
  const lift = fc.record({
    exerciseId: fc.constantFrom(...LIFTS),
    restSec: fc.constant(120),
    scheme,
    rule,
    sharesMax: fc.boolean(),
    weeks: fc.tuple(...weeks.map(() => fc.option(scheme, { freq: 2 }))),
  });
  const lifts = fc.uniqueArray(lift, {
    minLength: 1,
    maxLength: 2,
    selector: ({ exerciseId }) => exerciseId,
  });
  return few(lifts, 3).map((workouts) => ({
    id: 'own',
    name: 'Own',
    weeks,
    bases: { 'back-squat': 0.9, 'overhead-press': 0.9 },
    workouts: { 3: workouts.map((own, at) => ({ name: `W${at}`, lifts: own, accessories: [] })) },
  }));
});

test('any program asks for loadable weights, judges each set by its own target, and keeps its place', () => {
  const days = fc.array(fc.constantFrom(0, 0, 3, -2), { minLength: 4, maxLength: 8 });
  fc.assert(
    fc.property(programs, fc.constantFrom('kg', 'lb'), days, (template, unit, extraReps) => {
      const athlete = new Rehearsal({ template, unit });
      const placeIn = (logbook) => programPlaceOn(logbook, athlete.today);
      for (const extra of extraReps) {
        if (!athlete.nextWorkout()) athlete.nextWorkout();
        const before = placeIn(athlete.logbook);
        const logged = athlete.train((row) => ({ reps: Math.max(0, row.targetReps + extra) }));
        const { logbook, today } = athlete;
        for (const performance of logged.performances) {
          const { grid } = setupOf(logbook, performance.entry.exerciseId, today);
          expect(performance.sets.filter(({ weightKg }) => !grid.holds(weightKg))).toEqual([]);
          if (extra >= 0) expect(dayOf(logbook, performance).verdict).not.toBe('miss');
        }
        expect(placeIn(applyChanges(logbook, deleteSession(logged)))).toEqual(before);
        athlete.accept(logged, advisedOffer);
      }
      const { records } = athlete.ledger;
      expect(placeIn(buildLogbook(records.toReversed()))).toEqual(placeIn(athlete.logbook));
      for (const record of records) recordSchemas[record.type].parse(record);
    }),
    { numRuns: Number(process.env.COACH_RUNS ?? 40) },
  );
});
