import { expect, test } from 'vitest';
import { lifting, planned, straight } from '../../../test/builders';
import { times, Trainee } from '../../../test/trainee';
import { acceptAll } from '../offers/decide';
import { wordNext, wordOutlook } from '../wording/advice';
import { offerLabel } from '../wording/offers';
import { fullWork } from '../wording/phrases';
import { wordReason } from '../wording/reasons';

const curler = (weightKg: number) =>
  new Trainee([planned('dumbbell-curl', { minReps: 12, reps: 15, weightKg })], {
    type: 'exerciseSetting',
    id: 'dumbbell-curl',
    stepKg: 2.5,
  });

function rowOf({ summary, context }: Trainee) {
  const { reason, alternative } = summary;
  return [
    wordNext(summary, context),
    wordOutlook(summary, context),
    wordReason(reason, context),
    alternative && offerLabel(alternative, context),
  ];
}

test('a large jump asks for a sane number of reps, and stays out of Accept all', () => {
  const athlete = curler(5).train();
  expect(athlete.summary.alternative?.aimReps).toBe(25);
  expect(acceptAll(athlete.logbook, athlete.summaries, athlete.moment)).toEqual([]);
});

test('while reps are built, the row shows the weight that stays and keeps the warning', () => {
  const athlete = curler(5).train().accept().weekly(times(3, 16));
  expect(rowOf(athlete)).toEqual(['5 kg', 'Stays', 'Building to 25 reps', undefined]);
  expect(athlete.summary).toMatchObject({
    suggestion: { plan: lifting({ weightKg: 7.5 }) },
    alternativeReason: { kind: 'bigStep', percent: 50 },
  });
});

test('a large jump that is missed by far can be taken back at once', () => {
  const athlete = curler(5).train();
  athlete.accept(athlete.summary.suggestion).weekly({ reps: [2, 15, 15], kg: [7.5, 5, 5] });
  expect(rowOf(athlete)[3]).toBe('Back to 5');
  expect(athlete.accept().weekly({}).summary.alternative?.kind).toBe('buildReps');
});

test('a stall steps back for good where there are no weights to rebuild through', () => {
  const { summary } = curler(10).weekly(...times(3, [11, 10, 9]));
  expect(summary.alternative).toMatchObject({ kind: 'stepBack', plan: lifting({ weightKg: 7.5 }) });
});

test('a reduced day takes off reps where no lighter weight is near', () => {
  const { prescription } = curler(5).targets({ readiness: { sleep: 2, soreness: 5, energy: 2 } });
  expect(straight(prescription)).toMatchObject({ weightKg: 5, minReps: 9, reps: 12 });
});

test('dropping a weight within the range moves neither the plan nor the next first set', () => {
  const athlete = curler(10).train({ reps: [13, 15, 15], kg: [10, 7.5, 7.5] });
  expect(rowOf(athlete)).toEqual(['10 kg', 'Stays', 'Dropped to 7.5 kg, under plan', undefined]);
  const { change, sets } = athlete.wait(7).targets();
  expect([change, sets[0]?.goalReps]).toEqual(['same', 13]);
});

test('extra sets climb by reps, and do not go back to a weight that they missed', () => {
  const athlete = curler(12.5).weekly(...times(8, [14, 13, 12]));
  expect(athlete.summary.alternative).toMatchObject({
    kind: 'extraVolume',
    next: lifting({ weightKg: 10 }),
  });
  athlete.accept();
  const after = (reps: number[]) => fullWork(athlete.weekly(reps).summary.next, athlete.context);
  expect(after(times(5, 15))).toBe('10 kg, 5 × 12–16');
  expect(after([14, 12, 11, 9, 8])).toBe('7.5 kg, 5 × 12–15');
  expect(after(times(5, 26))).toBe('7.5 kg, 5 × 12–16');
});
