import { describe, expect, it } from 'vitest';
import { planned, tier, workout } from '../../test/builders';
import { FIRST_MONDAY, Trainee } from '../../test/trainee';
import { training } from '../../test/training';
import { personalRecordOf } from '../analysis/records';
import { addDays, HOUR_MS, MINUTE_MS } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { findSession } from '../logbook/find';
import { minutesOf } from '../logbook/sessions';
import { allSets } from '../logbook/sets';
import { programPlaceOn } from '../program/schedule/place';
import { streakOf } from '../program/schedule/streak';
import { FIRST_PROGRAM_ID } from '../schema/program';
import { freeSessionsLeft } from '../tiers';
import { amend, lateExerciseOf, lateSetOf, logLateSet, removeExercise } from './corrections/amend';
import { discardSession, finishSession, isIdle } from './ending';
import { restSecAfter } from './exercises/order';
import { canReopen, reopenSession } from './resume';
import { storeSet } from './revise';
import { undoValidation } from './sets/sets';
import { startSession } from './start';
import { timesAsTyped, timesForm } from './times';

const squat = planned('back-squat');
const monday = (week) => addDays(FIRST_MONDAY, 7 * week);
const evening = (date) => ({ date, at: Date.parse(date) + 18 * HOUR_MS });

function startEarlier(athlete, date) {
  const moment = evening(date);
  const start = { id: 'late', deviceId: 'phone', moment, endedAt: moment.at + HOUR_MS };
  athlete.commit(startSession(athlete.logbook, 'a', start));
  return () => findSession(athlete.logbook, 'late');
}

describe('a workout logged on an earlier day', () => {
  const weightOn = (athlete, date) => allSets(startEarlier(athlete, date)())[0].weightKg;

  it('has the targets of that day, whatever was accepted or typed since', () => {
    const athlete = () =>
      new Trainee([squat]).train().accept().wait(14).train().accept().edit({ weightKg: 120 });
    expect(weightOn(athlete(), addDays(FIRST_MONDAY, -7))).toBe(100);
    expect(weightOn(athlete(), monday(1))).toBe(102.5);
    expect(weightOn(new Trainee([squat]).train().wait(9).accept(), monday(1))).toBe(100);
  });

  it('runs no clock, keeps its times, and mends the streak', () => {
    const athlete = new Trainee([squat]).train().wait(14).train().wait(1);
    const late = startEarlier(athlete, monday(1));
    expect(streakOf(athlete.logbook, athlete.today)).toBe(1);
    expect(isIdle(late(), athlete.moment.at)).toBe(false);
    for (const row of allSets(late())) {
      athlete.commit(storeSet(late(), row, athlete.moment));
      expect(restSecAfter(late(), row)).toBe(0);
    }
    athlete.commit(finishSession(late(), athlete.moment.at));
    expect([late().session.date, minutesOf(late().session)]).toEqual([monday(1), 60]);
    expect(allSets(late()).flatMap(({ restTakenSec }) => restTakenSec ?? [])).toEqual([]);
    expect(streakOf(athlete.logbook, athlete.today)).toBe(3);
  });
});

describe('a finished session', () => {
  const last = ({ logbook }) => logbook.history.sessions.at(-1);
  const change = (athlete, wanted) =>
    athlete.commit(amend(athlete.logbook, last(athlete), wanted).changes);
  const add = (athlete, { row, withIt }, values = {}) =>
    change(athlete, [...withIt, ...logLateSet({ ...row, ...values }, athlete.moment.at)]);

  it('earns the step once its forgotten set is added, and any further one is extra', () => {
    const athlete = new Trainee([squat]).train([5, 5]);
    expect(athlete.advice.suggestion).toBeUndefined();
    add(athlete, lateSetOf(last(athlete).performances[0]));
    add(athlete, lateSetOf(last(athlete).performances[0]), { reps: 2 });
    expect(allSets(last(athlete)).map(({ kind }) => kind)).toEqual([
      'work',
      'work',
      'work',
      'added',
    ]);
    expect(athlete.advice.suggestion.plan.baseKg).toBe(102.5);
  });

  it('gains and loses an exercise with its record, and goes with its last', () => {
    const athlete = new Trainee([squat]).train();
    const record = () => personalRecordOf(athlete.logbook, exerciseOf(athlete.logbook, 'deadlift'));
    add(athlete, lateExerciseOf(athlete.logbook, last(athlete), 'deadlift'), { weightKg: 180 });
    expect(record().top.weightKg).toBe(180);
    change(athlete, removeExercise(last(athlete).performances[1]));
    expect([record(), last(athlete).performances.length]).toEqual([undefined, 1]);
    change(athlete, removeExercise(last(athlete).performances[0]));
    expect([last(athlete), athlete.logbook.straySets.size]).toEqual([undefined, 0]);
  });

  it('keeps the place in the program when it is dated before an earlier week’s', () => {
    const weeks = [{}, {}, {}, {}];
    const program = {
      type: 'program',
      id: FIRST_PROGRAM_ID,
      name: 'Block',
      cadence: 'inOrder',
      weeks,
    };
    const athlete = new Trainee([squat], program).weekly({}, {}, {});
    const { date, at } = evening(addDays(monday(1), -1));
    change(athlete, [{ ...last(athlete).session, date, startedAt: at, endedAt: at }]);
    expect(programPlaceOn(athlete.logbook, athlete.today).round.week).toBe(3);
  });
});

describe('typed times', () => {
  const now = () => ({ date: '2027-04-02', at: Date.parse('2027-04-02T10:00Z') });
  const form = (edited?) => timesForm(now, 'Europe/Paris', edited);

  it('are read on the athlete’s clock of that day', () => {
    expect(form().parse({ date: '2027-03-27', time: '00:30', minutes: '75' })).toEqual({
      date: '2027-03-27',
      startedAt: Date.parse('2027-03-26T23:30Z'),
      endedAt: Date.parse('2027-03-27T00:45Z'),
    });
  });

  it.each([
    [{ date: '2027-04-03' }, 'Choose today or an earlier day'],
    [{ date: '0027-04-01' }, 'Choose a later year'],
    [{ time: '12:30' }, 'That is still to come'],
    [{ minutes: '90' }, 'It would not be over yet'],
    [{ minutes: '1h' }, 'Enter a whole number from 1 to 720'],
  ])('refuse %j', (typed, message) => {
    const { error } = form().safeParse({
      date: '2027-04-02',
      time: '11:00',
      minutes: '',
      ...typed,
    });
    expect(error.issues).toMatchObject([{ path: Object.keys(typed), message }]);
  });

  it('leave a session from another time zone as it was, unless they were changed', () => {
    const startedAt = Date.parse('2027-03-02T03:15:42Z');
    const times = { date: '2027-03-01', startedAt, endedAt: startedAt + 61.4 * MINUTE_MS };
    const typed = timesAsTyped(times, 'Europe/Paris');
    expect(form(times).parse(typed)).toEqual(times);
    expect(form(times).parse({ ...typed, minutes: '60' })).toEqual({
      ...times,
      endedAt: startedAt + HOUR_MS,
    });
  });
});

describe('a session finished by mistake', () => {
  function resumedAfter(minutes) {
    const gym = training([workout('Legs', [squat]), tier('free')]);
    gym.lift();
    gym.apply(finishSession(gym.logged, gym.at));
    gym.at += minutes * MINUTE_MS;
    if (canReopen(gym.logged, gym.at)) gym.apply(reopenSession(gym.logged, 'phone', gym.at));
    return gym;
  }

  it.each([
    [1, 5],
    [300, 2],
  ])('is resumed %i minutes later, and then has lasted %i', (minutes, length) => {
    const gym = resumedAfter(minutes);
    gym.lift();
    gym.apply(finishSession(gym.logged, gym.at));
    expect([minutesOf(gym.logged.session), freeSessionsLeft(gym.logbook)]).toEqual([length, 2]);
  });

  it('is not resumed a day later', () => {
    expect(resumedAfter(24 * 60).logged.session.status).toBe('completed');
  });

  it('gives no free session back when it is emptied and discarded', () => {
    const gym = resumedAfter(1);
    gym.apply(undoValidation(gym.logbook, gym.exercise(), gym.rows()[0]));
    gym.apply(discardSession(gym.logged));
    expect([gym.logged, freeSessionsLeft(gym.logbook)]).toEqual([undefined, 2]);
  });
});
