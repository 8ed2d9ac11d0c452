import { expect, it } from 'vitest';
import { planned } from '../../test/builders';
import { Trainee } from '../../test/trainee';
import { wordNext, wordOutlook, wordStatus } from './wording/advice';
import { wordGoals } from './wording/day';
import { offerDetail, offerLabel, offerTitle } from './wording/offers';
import { wordReason } from './wording/reasons';

const plank = planned('plank', { weightKg: 0, scheme: [{ count: 3, reps: 1, seconds: 45 }] });
const carry = planned('farmers-carry', {
  weightKg: 16,
  scheme: [{ count: 3, reps: 1, meters: 30 }],
});

function allSaid({ advice, context }: Trainee) {
  const offers = [advice.suggestion, advice.alternative].filter(Boolean);
  return [
    wordReason(advice.reason, context),
    wordNext(advice, context),
    wordOutlook(advice, context),
    wordStatus(advice.status, context),
    advice.alternativeReason && wordReason(advice.alternativeReason, context),
    ...offers.flatMap((offer) => [
      offerLabel(offer, context),
      offerDetail(offer, context),
      offerTitle(offer, 'It'),
    ]),
  ].filter(Boolean);
}

it('lengthens a hold that was made, and names the set that was not', () => {
  const athlete = new Trainee([plank]).weekly({});
  expect(allSaid(athlete)).toEqual(expect.arrayContaining(['All of 3 × 45 s', 'Accept 3 × 50 s']));
  athlete.accept().wait(7);
  expect(wordGoals(athlete.targets(), 'kg')).toBe('3 × 50 s');
  athlete.train({ amounts: [50, 45, 30] });
  expect(wordReason(athlete.advice.reason, athlete.context)).toBe('Set 3 was 30 s of 50 s');
  expect(athlete.advice.suggestion).toBeUndefined();
});

it.each([plank, carry])('never speaks of reps in half a year of $exerciseId', (lift) => {
  const athlete = new Trainee([lift]);
  const said = new Set();
  for (let week = 0; week < 26; week++) {
    const isStuck = week > 2 && week % 9 > 0;
    athlete.weekly({ repsLeft: 4, amounts: isStuck ? [28, 25, 20] : undefined });
    allSaid(athlete).forEach((line) => said.add(line));
    if (athlete.advice.state === 'waiting') athlete.accept();
    const targets = athlete.targets();
    said.add(wordReason(targets.reason, athlete.context)).add(wordGoals(targets, 'kg'));
    expect(targets.sets.map(({ goalReps }) => goalReps)).toEqual(targets.sets.map(() => 1));
  }

  expect([...said].filter((line) => /\breps?\b|untried|× 1\b(?! s| m)/.test(line))).toEqual([]);
  expect([...said].join()).toContain('Stalled');
});

it('advises no increase after a day that hurt', () => {
  const athlete = new Trainee([planned('bench-press')]).weekly({});
  const { session, entry } = athlete.logbook.history.sessions[0].performances[0];
  athlete.commit([{ ...session, entries: [{ ...entry, hurt: true }] }]);
  expect(allSaid(athlete).slice(0, 3)).toEqual([
    'It hurt, so the day is not judged',
    '100 kg',
    'Stays',
  ]);
  expect([athlete.advice.suggestion, athlete.advice.alternative]).toEqual([undefined, undefined]);
});
