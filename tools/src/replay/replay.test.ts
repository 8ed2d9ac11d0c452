import { addDays } from '@tracker/domain/calendar';
import { readImport } from '@tracker/domain/transfer/read';
import { expect, test } from 'vitest';
import { spellingsIn } from './days';
import { figuresOf } from './figures';
import { plansCsv } from './print';
import { replay } from './replay';

/** A and B in turn every other day, the squat 2.5 kg heavier each time. The 21st day is a leap. */
const rows = Array.from({ length: 28 }, (_, day) => {
  const date = addDays('2026-01-05', 2 * day);
  const squatKg = day === 20 ? 140 : 80 + 1.25 * day;
  return day % 2
    ? [`${date},Bench Press (Barbell),60,8,`, `${date},Moon  press,20,10,`]
    : [`${date},Squat (Barbell),${squatKg},5,`, `${date},Squat (Barbell),${squatKg},4,`];
});
const text = ['date,exercise,weight_kg,reps,rpe', ...rows.flat()].join('\n');
const days = replay(readImport([text], { today: '2027-01-01' }).reading);

test('the plans are of every seventh day from the 21st, from earlier days, under the log’s names', () => {
  expect(plansCsv([{ name: 'ab', days, spellings: spellingsIn(text) }]))
    .toBe(`log,date,exercise,set,weight_kg,reps
ab,2026-02-14,Squat (Barbell),1,102.5,5
ab,2026-02-14,Squat (Barbell),2,102.5,4
ab,2026-02-28,Bench Press (Barbell),1,60,8
ab,2026-02-28,Moon  press,1,20,10
`);
});

test('the leap is the one exercise of three that was asked too easy', () => {
  expect(figuresOf(days)).toEqual({ workout: 1, tooEasy: 1 / 3, tooHard: 0 });
});

test('the baseline repeats what came next last time', () => {
  expect([...days[0].baseline]).toMatchObject([
    ['Squat (Barbell)', [{ weightKg: 102.5 }, { weightKg: 102.5 }]],
  ]);
});
