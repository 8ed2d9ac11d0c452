import { describe, expect, it } from 'vitest';
import { planned, workout } from '../../test/builders';
import { training } from '../../test/training';
import { HOUR_MS } from '../calendar';
import { minutesOf } from '../logbook/sessions';
import { sessionsLeft } from '../tiers';
import { amend } from './corrections/amend';
import { abandonSession, deleteSession, discardSession, finishSession, isIdle } from './ending';
import { resumableSession, sessionElsewhere, takeOverSession } from './resume';
import { storeSet } from './revise';
import { pendingRowsOf } from './sets/rows';
import { removeSet } from './sets/sets';

const begin = () => training([workout('Legs', [planned('back-squat')])]);

describe('ending a session', () => {
  it('completes it with one validated set, and not with none', () => {
    const gym = begin();
    expect(finishSession(gym.logged, gym.at)).toEqual([]);
    gym.lift();
    gym.apply(finishSession(gym.logged, gym.at + 5000));
    expect(gym.logged.session).toMatchObject({ status: 'completed', endedAt: gym.at + 5000 });
    expect(sessionsLeft(gym.logbook, gym.at)).toBe(2);
  });

  it('keeps an abandoned one as partial, which counts', () => {
    const gym = begin();
    gym.apply(abandonSession(gym.logged, gym.at));
    expect(gym.logged.session.status).toBe('partial');
    expect(sessionsLeft(gym.logbook, gym.at)).toBe(2);
  });

  it('discards one only while nothing is validated, and that does not count', () => {
    const trained = begin();
    trained.lift();
    expect(discardSession(trained.logged)).toEqual([]);

    const gym = begin();
    gym.apply(discardSession(gym.logged));
    expect(resumableSession(gym.logbook, 'phone')).toBeUndefined();
    expect(sessionElsewhere(gym.logbook, 'phone')).toBeUndefined();
    expect(gym.logbook.history.sessions).toEqual([]);
    expect(sessionsLeft(gym.logbook, gym.at)).toBe(3);
  });

  it('gives no free session back when a finished one is deleted', () => {
    const gym = begin();
    gym.lift();
    gym.apply(finishSession(gym.logged, gym.at));
    gym.apply(deleteSession(gym.logged));
    expect(gym.logbook.history.sessions).toEqual([]);
    expect(gym.logbook.straySets.size).toBe(0);
    expect(sessionsLeft(gym.logbook, gym.at)).toBe(2);
  });

  it('ends at the last set after six idle hours', () => {
    const gym = begin();
    const { validatedAt } = gym.lift();
    expect(isIdle(gym.logged, validatedAt + 6 * HOUR_MS - 1)).toBe(false);
    expect(isIdle(gym.logged, validatedAt + 6 * HOUR_MS)).toBe(true);
    gym.apply(finishSession(gym.logged, validatedAt + 14 * HOUR_MS));
    expect(gym.logged.session.endedAt).toBe(validatedAt);
  });

  it('never ends before it began when the clock is set back', () => {
    const gym = begin();
    gym.lift();
    gym.apply(finishSession(gym.logged, gym.at - HOUR_MS));
    expect(gym.logged.session.endedAt).toBe(gym.at);
  });
});

describe('an open session', () => {
  it('is resumed unasked only by its own device, until another takes it over', () => {
    const gym = begin();
    expect(resumableSession(gym.logbook, 'phone')).toBe(gym.logged);
    expect(resumableSession(gym.logbook, 'tablet')).toBeUndefined();
    gym.apply(takeOverSession(sessionElsewhere(gym.logbook, 'tablet'), 'tablet'));
    expect(resumableSession(gym.logbook, 'tablet')).toBe(gym.logged);
    expect(resumableSession(gym.logbook, 'phone')).toBeUndefined();
  });
});

it.each([0, 2])(
  'files a session under the day on which it is taken up again, after %i sets',
  (sets) => {
    const gym = training([workout('Push', [planned('bench-press')])]);
    for (let set = 0; set < sets; set++) gym.lift();
    const friday = { at: gym.at + 49 * HOUR_MS, date: '2027-01-06' };
    gym.apply(storeSet(gym.logged, pendingRowsOf(gym.exercise())[0], friday));
    gym.apply(finishSession(gym.logged, friday.at + 60_000));
    expect(gym.logged.session.date).toBe(friday.date);
    expect(minutesOf(gym.logged.session)).toBe(2 * sets + 1);
  },
);

it('deletes a finished session with its last set', () => {
  const gym = training([workout('Push', [planned('bench-press')])]);
  const sets = [gym.lift(), gym.lift()];
  gym.apply(finishSession(gym.logged, gym.at));
  const left = sets.map(
    (set) =>
      gym.apply(amend(gym.logbook, gym.logged, removeSet(set)).changes) &&
      gym.logbook.history.sessions.length,
  );
  expect(left).toEqual([1, 0]);
});
