import { describe, expect, test } from 'vitest';
import { lifting, planned, straight } from '../../../test/builders';
import { present, times, Trainee } from '../../../test/trainee';
import { offer as offerSchema } from '../../schema/decision';
import { liftOn } from '../planned-lift';
import { wordOutcome } from '../wording/offers';
import { waitingAdvice } from './advice';
import { acceptAll, acceptOffer, canUndo, offerState, undoDecision } from './decide';
import { addSetsOffer } from './offers';

const squatter = (plan = {}) => new Trainee([planned('back-squat', plan)]);
const undo = (athlete: Trainee) =>
  athlete.commit(undoDecision(athlete.logbook, present(athlete.page.past[0]).decision));

describe('an unanswered offer', () => {
  const waiting = () => {
    const athlete = squatter().train().wait(3);
    return { athlete, offer: present(athlete.advice.suggestion) };
  };

  test('waits on Today', () => {
    const { athlete, offer } = waiting();
    expect(offerState(athlete.logbook, offer, athlete.today)).toBe('waiting');
  });

  test.each<[string, (athlete: Trainee) => unknown]>([
    ['a newer session', (athlete) => athlete.train([5, 5, 4])],
    ['an edit of the plan entry', (athlete) => athlete.edit({ sets: 4 })],
    ['a break', (athlete) => athlete.wait(20)],
    [
      'removing the exercise',
      (athlete) =>
        athlete.commit([{ type: 'plannedExercise', id: athlete.planned.id, deleted: true }]),
    ],
    [
      'a corrected set',
      (athlete) => {
        const set = present(athlete.logbook.history.sessions[0]?.performances[0]?.sets[2]);
        athlete.commit([{ ...set, reps: 4 }]);
      },
    ],
  ])('is voided by %s', (_, happen) => {
    const { athlete, offer } = waiting();
    happen(athlete);
    expect(offerState(athlete.logbook, offer, athlete.today)).toBe('void');
    expect(acceptOffer(athlete.logbook, offer, athlete.moment)).toEqual([]);
  });

  test('survives a session in which the exercise was skipped', () => {
    const athlete = new Trainee([planned('back-squat'), planned('bench-press')]);
    expect(athlete.weekly({}, [{ reps: [] }]).advice.state).toBe('waiting');
  });
});

test('two devices that accept one offer write the same records', () => {
  const athlete = squatter().train();
  const offer = present(athlete.summary.suggestion);
  const onTablet = acceptOffer(athlete.logbook, offer, athlete.moment);
  athlete.accept(offer).commit(onTablet);
  expect([athlete.planned.baseKg, athlete.page.past.length]).toEqual([102.5, 1]);
});

test('after an acceptance, the advice follows later edits and breaks', () => {
  const athlete = squatter().train().accept();
  expect(athlete.edit({ weightKg: 120 }).advice.next.baseKg).toBe(120);
  expect(athlete.wait(60).advice).toMatchObject({ state: 'none', next: lifting({ weightKg: 75 }) });
});

test('an increase that a stale device overwrote is offered again', () => {
  const athlete = squatter().train().accept().edit({ weightKg: 100, restSec: 120 });
  expect(waitingAdvice(athlete.logbook, athlete.planned, athlete.today)?.state).toBe('waiting');
  expect(straight(athlete.accept().planned)).toMatchObject({ weightKg: 102.5, restSec: 120 });
  expect(athlete.summary.state).toBe('accepted');
});

test('Accept all takes the suggestions and leaves the alternatives', () => {
  const athlete = new Trainee(
    ['back-squat', 'bench-press', 'barbell-row'].map((id) => planned(id)),
  );
  athlete.train([{ repsLeft: 4 }, { reps: [5, 4, 4] }, {}]);
  athlete.commit(acceptAll(athlete.logbook, athlete.summaries, athlete.moment));
  expect(athlete.summaries.map(({ state, next }) => [state, next.baseKg])).toEqual([
    ['accepted', 102.5],
    ['waiting', 100],
    ['accepted', 102.5],
  ]);
});

describe('undo', () => {
  test('restores the plan, and the offer waits again', () => {
    const athlete = squatter({ estimated: true }).train();
    const before = athlete.planned;
    expect(undo(athlete.accept()).planned).toEqual(before);
    expect(athlete.summary.state).toBe('waiting');
  });

  test('restores the exercise that a harder one replaced', () => {
    const athlete = new Trainee([planned('push-up', { reps: 15, weightKg: 0 })]).weekly({}, {});
    const before = athlete.planned;
    expect(undo(athlete.accept()).planned).toEqual(before);
  });

  test('applies only while the plan holds the applied value', () => {
    const athlete = squatter().train().accept().edit({ weightKg: 110 });
    expect(canUndo(athlete.logbook, present(athlete.summary.decision))).toBe(false);
    expect(undo(athlete).planned.baseKg).toBe(110);
  });

  test('keeps edits of other fields', () => {
    const athlete = squatter().train().accept().edit({ restSec: 200 });
    expect(straight(undo(athlete).planned)).toMatchObject({ weightKg: 100, restSec: 200 });
  });

  test('stops an intervention', () => {
    const athlete = squatter()
      .weekly(...times(3, [4, 4, 3]))
      .accept()
      .weekly({});
    expect(undo(athlete).wait(7).targets().prescription.baseKg).toBe(100);
  });
});

describe('an offer stored in a report', () => {
  const stored = (offer: unknown) => offerSchema.parse(JSON.parse(JSON.stringify(offer)));

  test('shares its answer with the Summary', () => {
    const athlete = squatter()
      .weekly(...times(3, [4, 4, 3]))
      .wait(6);
    athlete.accept(stored(athlete.advice.alternative));
    expect(athlete.summary.state).toBe('accepted');
    expect(athlete.wait(1).targets().prescription.baseKg).toBe(90);
  });

  test('adds its sets to a plan whose weight has moved, but not to one whose sets have', () => {
    const athlete = squatter().train();
    const offer = stored(
      addSetsOffer(liftOn(athlete.logbook, athlete.planned, athlete.today), 2, 'week-1'),
    );
    expect(straight(athlete.accept().accept(offer).planned)).toMatchObject({
      sets: 5,
      weightKg: 102.5,
    });
    expect(straight(squatter({ sets: 4 }).accept(offer).planned).sets).toBe(4);
  });
});

test('each past decision tells what came of it, however long ago', () => {
  const athlete = squatter()
    .train()
    .accept()
    .weekly(...times(3, [4, 4, 3]))
    .accept();
  athlete
    .weekly(...times(5, {}))
    .decline()
    .weekly(...times(30, {}));
  expect(athlete.page.past.map((past) => wordOutcome(past, athlete.context))).toEqual([
    'Declined',
    'Made: 102.5 kg × 5, 5, 5',
    'Missed: 102.5 kg × 4, 4, 3',
  ]);
});
