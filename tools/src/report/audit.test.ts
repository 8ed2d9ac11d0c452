import { addDays } from '@tracker/domain/calendar';
import { offerState } from '@tracker/domain/coach/offers/decide';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { periodAround } from '@tracker/domain/reports/periods';
import { readyReport } from '@tracker/domain/reports/stored';
import { PERIOD_KINDS, report } from '@tracker/domain/schema/report';
import { ADJUSTMENTS } from '@tracker/domain/schema/session';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  display,
  logbookOf,
  planned,
  profile,
  schedule,
  session,
  workout,
} from '../../../domain/test/builders';
import { Trainee } from '../../../domain/test/trainee';
import { LAST_WEEK, trainingBlock } from '../../../domain/test/training-block';
import { templateOf } from '@tracker/domain/program/library/library';
import { Rehearsal } from '../rehearse/rehearsal';
import { simulateAthlete } from '../simulate/athlete';
import { LIFTERS } from '../simulate/lifters';
import { faultsIn } from './audit';
import { reportOn } from './logbooks';

const RUNS = Number(process.env.REPORT_RUNS ?? 40);

function expectSound(logbook, period) {
  const written = reportOn(logbook, period);
  if (!written) return [];
  expect(faultsIn(logbook, period, written), written.text).toEqual([]);
  expect(report.parse(readyReport(period, written, 0)).content).toEqual(written.content);
  const actions = written.content.sections.flatMap((section) => section.actions ?? []);
  for (const { offer } of actions.filter((action) => action.offer))
    expect(offerState(logbook, offer, addDays(period.last, 1))).toMatch(/waiting|optional/);
  return actions;
}

it.each([
  ['102.5 kg × 5 on 28 Dec', '102.5 kg × 6 on 28 Dec', 'Not in the log'],
  ['Best 140 kg × 5 on 31 Dec', 'Best 137.5 kg × 5 on 24 Dec', 'Better than the best'],
  ['Progressing', 'Holding', 'Not the lift page’s status'],
  ['Overhead press has stalled', 'Squat has stalled', 'No evidence'],
  ['52.5 kg, then', '51.75 kg, then', 'Cannot be loaded'],
])('the audit notices “%s” turned into “%s”', (right, wrong, fault) => {
  const [logbook, period] = [logbookOf(trainingBlock()), periodAround('week', LAST_WEEK)];
  const written = reportOn(logbook, period);
  const forged = JSON.parse(JSON.stringify(written).replaceAll(right, wrong));
  expect(faultsIn(logbook, period, written)).toEqual([]);
  expect(faultsIn(logbook, period, forged).join()).toContain(fault);
});

it.each(Object.entries(LIFTERS))('the reports of the %s lifter are sound', (_, lifter) => {
  const last = '2026-05-31';
  const { logbook } = simulateAthlete({
    lifter,
    seed: 1,
    first: '2026-03-02',
    last,
    dailyLife: true,
    unansweredFrom: addDays(last, -3),
  });
  for (const kind of PERIOD_KINDS)
    expect(expectSound(logbook, periodAround(kind, last))).not.toEqual([]);
});

it.each(['531-bbb', 'texas', 'top-sets'])('the weeks of %s are judged by its own rule', (id) => {
  const athlete = new Rehearsal({ template: templateOf(id), unit: 'kg' });
  const places = new Set();
  for (let sessions = 0; sessions < 16; sessions++) {
    athlete.accept(athlete.train());
    if (sessions % 4 < 3) continue;
    const period = periodAround('week', athlete.today);
    expectSound(athlete.logbook, period);
    const { text, content } = reportOn(athlete.logbook, period);
    expect(text).not.toMatch(/short|stall|falling|plateau/i);
    places.add(content.place);
  }
  if (id === '531-bbb') expect([...places].join()).toMatch(/Week 1 of 4.*Week 4 of 4, deload$/);
});

it('the reports of any coached career are sound, and advise no increase on a lift that hurt', () => {
  const step = fc.record({
    days: fc.constantFrom(3, 4, 4, 7, 7, 7, 25),
    reps: fc.constantFrom(undefined, undefined, [5, 5, 4], [5, 4, 3], [8, 7, 6]),
    repsLeft: fc.constantFrom(undefined, 0, 2, 4),
    answer: fc.constantFrom('accept', 'accept', 'accept', 'decline', undefined),
    hurts: fc.constantFrom(false, false, false, false, false, true),
  });
  const setup = fc.record({
    lift: fc.constantFrom('back-squat', 'dumbbell-bench-press', 'pull-up', 'assisted-pull-up'),
    weightKg: fc.constantFrom(20, 40, 100),
    weightUnit: fc.constantFrom('kg', 'lb'),
  });
  fc.assert(
    fc.property(
      setup,
      fc.array(step, { minLength: 4, maxLength: 16, size: 'max' }),
      ({ lift, weightKg, weightUnit }, steps) => {
        const athlete = new Trainee([planned(lift, { weightKg })], display({ weightUnit }));
        for (const { days, reps, repsLeft, answer, hurts } of steps) {
          athlete.wait(days).train({ reps, repsLeft });
          const { session: own } = athlete.logbook.history.sessions.at(-1);
          if (hurts)
            athlete.commit([
              { ...own, entries: own.entries.map((entry) => ({ ...entry, hurt: true })) },
            ]);
          const { state, suggestion, alternative } = athlete.advice;
          if (answer && state === 'waiting') athlete[answer](alternative ?? suggestion);
          for (const kind of PERIOD_KINDS) {
            const actions = expectSound(athlete.logbook, periodAround(kind, athlete.today));
            if (hurts)
              expect(actions.map(({ title }) => title).join()).not.toMatch(
                / up\b|Add (a rep|reps|\d)/,
              );
          }
        }
      },
    ),
    { numRuns: RUNS },
  );
});

it('the report on any log is sound, whatever order it synced in', () => {
  const last = '2027-01-31';
  const plan = [
    planned('back-squat'),
    planned('assisted-pull-up', { weightKg: 30 }),
    planned('push-up', { weightKg: 0, reps: 12, minReps: 8 }),
  ];
  const lifting = fc.record({
    of: fc.constantFrom(...plan, 'deadlift', 'pull-up', 'not-in-the-catalogue'),
    kg: fc.constantFrom(0, 30, 97.5, 100, 102.5, 500),
    reps: fc.array(fc.constantFrom(0, 1, 4, 5, 8, 12, 100), { maxLength: 8 }),
    entry: fc.record({
      adjustments: fc.subarray([...ADJUSTMENTS], { maxLength: 1 }),
      note: fc.constantFrom(
        undefined,
        undefined,
        undefined,
        'Knee hurt. A lot.',
        'No sleep',
        '**“x”**',
      ),
    }),
  });
  const days = fc.uniqueArray(fc.tuple(fc.nat(70), fc.array(lifting, { maxLength: 4 })), {
    selector: ([back]) => back,
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(days, fc.constantFrom(...PERIOD_KINDS), (logged, kind) => {
      const records = [
        profile(),
        ...workout('A', plan),
        schedule('2026-11-01', { 0: 'a' }),
        ...logged.flatMap(([back, liftings]) => session(addDays(last, -back), liftings)),
      ];
      const [logbook, period] = [buildLogbook(records), periodAround(kind, last)];
      expectSound(logbook, period);
      expect(reportOn(buildLogbook([...records].reverse()), period)).toEqual(
        reportOn(logbook, period),
      );
    }),
    { numRuns: 3 * RUNS },
  );
});
