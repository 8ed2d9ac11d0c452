import { describe, expect, test } from 'vitest';
import { advisedOffer } from '@tracker/domain/coach/offers/decide';
import { profileOf } from '@tracker/domain/logbook/settings';
import { templateOf } from '@tracker/domain/program/library/library';
import { weighIn } from '../../../domain/test/builders';
import { reportOn } from '../../../domain/test/reports';
import { Rehearsal } from './rehearsal';

const BASES = { 'back-squat': 180, 'bench-press': 120, deadlift: 220, 'overhead-press': 75 };
const running = (id) => new Rehearsal({ template: templateOf(id), unit: 'kg', bases: BASES });

describe('two months of a cut on the muscle block', () => {
  const LEFT = [3, 2, 1, 1, 4];
  const WEAKER = 'Weight is down, and strength with it: all 4 main lifts are weaker';
  const KEPT = 'Your program is working: weight is down, and most lifts have kept their strength';
  const sameReps = (least, spare) => ({ reps: least, repsLeft: spare });
  const asAsked = (least, spare, left) => ({ reps: least + Math.max(0, spare - left) });

  test.each([
    ['the same reps at a rising RPE', sameReps, [4, 4, 4, 3, 3, 2, 2, 1, 1], WEAKER],
    ['fewer reps at the asked RPE', asAsked, [4, 4, 4, 3, 3, 3, 2, 1, 1], WEAKER],
    ['more reps only as the RPE rises', asAsked, Array(9).fill(4), KEPT],
  ])('with %s', (_, lift, spareEachWeek, verdict) => {
    const athlete = running('muscle-block');
    athlete.commit([{ ...profileOf(athlete.logbook), goal: 'fatLoss' }]);
    spareEachWeek.forEach((spare, week) => {
      const lifting = ({ leastReps }) => leastReps && lift(leastReps, spare, LEFT[week % 5]);
      for (let day = 0; day < 4; day++) {
        athlete.accept(athlete.train(lifting), advisedOffer);
        athlete.commit([weighIn(athlete.today, 80 - week / 2)]);
      }
    });
    const verdictOn = (date) => reportOn(athlete.logbook, 'month', date).verdict.split('.')[0];
    expect(['2024-01-15', '2024-02-15'].map(verdictOn)).toEqual([KEPT, verdict]);
  });
});

test.each(['peak', 'top-sets'])('on %s, an accessory’s record is told and does not lead', (id) => {
  const athlete = running(id);
  for (let sessions = 0; sessions < 24; sessions++) athlete.accept(athlete.train());
  const { verdict, rows } = reportOn(athlete.logbook, 'week', athlete.today);
  expect(verdict).toBe('A steady week, with 4 sessions.');
  expect(rows('Also this week')[0][1]).toMatch(/a record$/);
});
