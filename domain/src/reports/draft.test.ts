import fc from 'fast-check';
import { expect, it } from 'vitest';
import { logbookOf, planned, profile, schedule, session, workout } from '../../test/builders';
import { addDays } from '../calendar';
import { ADJUSTMENTS } from '../schema/session';
import { checkPassage } from './check/fact-check';
import { composeReport, passagesOf } from './compose';
import { draftReport } from './draft';
import { periodAround } from './periods';
import { briefOf } from './prose/placeholders';

const LAST = '2027-01-31';
const PLAN = [
  planned('back-squat'),
  planned('assisted-pull-up', { weightKg: 30 }),
  planned('push-up', { weightKg: 0, reps: 12, minReps: 8 }),
];

const lifting = fc.record({
  of: fc.constantFrom(...PLAN, 'deadlift', 'pull-up', 'not-in-the-catalogue'),
  kg: fc.constantFrom(0, 30, 97.5, 100, 102.5, 500),
  reps: fc.array(fc.constantFrom(0, 1, 4, 5, 8, 12, 100), { maxLength: 8 }),
  entry: fc.record({ adjustments: fc.subarray([...ADJUSTMENTS], { maxLength: 1 }) }),
});
const sessions = fc
  .uniqueArray(fc.tuple(fc.nat(70), fc.array(lifting, { maxLength: 4 })), {
    selector: ([back]) => back,
    maxLength: 25,
    size: 'max',
  })
  .map((days) => days.flatMap(([back, liftings]) => session(addDays(LAST, -back), liftings)));

it('writes any log in whole words that pass the fact check, whatever order it synced in', () => {
  const goals = fc.constantFrom('strength', 'fatLoss');
  fc.assert(
    fc.property(sessions, fc.constantFrom('week', 'month'), goals, (logged, kind, goal) => {
      const records = [
        profile({ goal }),
        ...workout('A', PLAN),
        schedule('2026-11-01', { 0: 'a' }),
        ...logged,
      ];
      const [draft, reversed] = [records, [...records].reverse()].map((each) =>
        draftReport(logbookOf(each), periodAround(kind, LAST), addDays(LAST, 1)),
      );
      fc.pre(draft !== undefined);
      const { text } = composeReport(draft);
      expect(text).not.toMatch(/undefined|NaN|Infinity|false| {2}| [,.]/);
      expect(composeReport(reversed).text).toBe(text);
      for (const brief of passagesOf(draft).map(({ facts }) => briefOf(facts)))
        for (const line of brief.lines)
          expect(checkPassage(line, brief), line).toMatchObject({ isKept: true });
    }),
    { numRuns: 150 },
  );
});
