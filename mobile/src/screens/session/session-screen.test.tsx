import { fireEvent, screen } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Button } from '@/components/controls/button';
import { planned, profile, session, tier, workout } from '../../../../domain/test/builders';
import { advance, renderScreen } from '../../../test/render';
import { RestSignal } from './rest/rest-signal';
import { SessionScreen } from './session-screen';
import { useStartWorkout } from './use-start-workout';

jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: jest.fn(async () => undefined) };
  return {
    useAudioPlayer: () => player,
    setAudioModeAsync: jest.fn(async () => undefined),
    player,
  };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
  ...jest.requireActual('expo-notifications/build/cancelScheduledNotificationAsync'),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
// Scheduling and keeping awake run the libraries' own code, down to their native modules.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: { scheduleNotificationAsync: jest.fn(), cancelScheduledNotificationAsync: jest.fn() },
}));
jest.mock('../../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  __esModule: true,
  default: { activate: jest.fn(), deactivate: jest.fn() },
}));

const scheduler = jest.requireMock('expo-notifications/build/NotificationScheduler').default;
const wakeLock = jest.requireMock(
  '../../../../node_modules/expo-keep-awake/src/ExpoKeepAwake',
).default;
const { player } = jest.requireMock('expo-audio');

const GRANTED = { granted: true, status: 'granted' };
/** As Android 13 answers on a fresh install. */
const NEVER_ASKED = { granted: false, status: 'denied', canAskAgain: true };
const bench = planned('bench-press');

function Today() {
  const start = useStartWorkout();
  return (
    <>
      <Button label="Start" onPress={() => start('a')} />
      <RestSignal />
    </>
  );
}

async function tap(name, role = 'button', touch = undefined) {
  fireEvent.press(screen.getByRole(role, { name }), touch);
  await advance();
}

/** Validates, and waits for the page to turn. */
async function validate(number) {
  await tap(`Validate set ${number}`);
  await advance(300);
}

/** Chooses from the More menu. */
async function choose(name) {
  await tap('More');
  await tap(name);
  await advance(20);
}

const expectRow = (name) => expect(screen.getByRole('button', { name })).toBeOnTheScreen();

async function train(exercises = [bench], ...records) {
  const app = await renderScreen(Today, {
    records: [profile(), tier('pro'), workout('Push', exercises), ...records],
    routes: { session: SessionScreen },
  });
  await tap('Start');
  return app;
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

it('shows the check on an exercise’s last set before it turns to the next', async () => {
  await train([planned('bench-press', { sets: 1 }), planned('back-squat')]);
  await tap('Validate set 1');
  expect(screen.getByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Set 1' })).toBeChecked();
  await advance(300);
  expect(screen.getByRole('heading', { name: 'Squat' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Set 1' })).not.toBeChecked();
});

describe('the phone', () => {
  it('taps for a set, and celebrates a record', async () => {
    await train([bench], session('2026-12-28', [{ of: bench, reps: [5, 5, 5] }]));
    await validate(1);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
    await tap('Increase weight');
    await tap('Validate set 2');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  it('stays awake until the session ends', async () => {
    await train();
    expect(wakeLock.activate).toHaveBeenCalledTimes(1);
    await tap('Validate set 1');
    expect(wakeLock.deactivate).not.toHaveBeenCalled();
    await tap('Finish');
    expect(wakeLock.deactivate.mock.calls).toEqual(wakeLock.activate.mock.calls);
    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rest-end');
  });
});

describe('a slip of the finger', () => {
  const lifted = (logged) => logged.performances[0].sets.filter(({ validated }) => validated);

  it('logs one set for a double tap, on the button or the check, and does not finish', async () => {
    const { logbook } = await train();
    const count = () => lifted([...logbook().openSessions.values()][0]).length;
    const [atThumb, atCheck] = [800, 300].map((pageY) => ({ nativeEvent: { pageX: 360, pageY } }));
    await tap('Validate set 1', 'button', atThumb);
    await tap('Validate set 2', 'button', atThumb);
    expect(count()).toBe(1);
    await tap('Set 2', 'checkbox', atCheck);
    await tap('Set 2', 'checkbox', atCheck);
    expect(count()).toBe(2);
    await tap('Validate set 3', 'button', atThumb);
    await tap('Finish session', 'button', atThumb);
    expect(count()).toBe(3);
  });

  async function correctFirstSet(reps) {
    await validate(1);
    await tap(/^Edit set 1/);
    fireEvent.changeText(screen.getByLabelText('Reps'), reps);
  }

  it('keeps a correction when its row is left, or the session finished', async () => {
    const { logbook } = await train();
    await correctFirstSet('3');
    await tap(/^Edit set 3/);
    expectRow('Edit set 1, 100 kg × 3');
    await tap(/^Edit set 1/);
    await tap('Increase reps');
    await tap('Finish');
    expect(lifted(logbook().history.sessions[0])).toMatchObject([{ reps: 4 }]);
  });

  it('keeps a correction through a light day, and asks at Finish about one that cannot stand', async () => {
    const { logbook } = await train();
    await correctFirstSet('3x');
    await choose(/^Light day/);
    await tap('Finish');
    expect(screen.getByText(/Enter a whole number from 0 to 100\.$/)).toBeOnTheScreen();
    await tap('Change it');
    fireEvent.changeText(screen.getByLabelText('Reps'), '55');
    await tap('Finish');
    await tap('Log 55 reps');
    expect(lifted(logbook().history.sessions[0])).toMatchObject([{ reps: 55, confirmed: true }]);
  });

  it('asks before it keeps an unlikely one', async () => {
    await train([bench, planned('barbell-row')]);
    await correctFirstSet('33');
    await tap('Barbell row', 'tab');
    await tap('Change it');
    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('33');
    await tap(/^Edit set 2/);
    await tap('Log 33 reps');
    expectRow(/^Edit set 1, 100 kg × 33/);
  });
});

describe('the end of a rest', () => {
  it('sounds once, at the deadline, mixed with any music', async () => {
    await train();
    await tap('Validate set 1');
    await tap('+15 s');
    await advance(104_000);
    expect(screen.getByLabelText('Rest, 0:01')).toBeOnTheScreen();
    expect(player.play).not.toHaveBeenCalled();

    await advance(60_000);
    expect(screen.getByLabelText('Rest over, Go')).toBeOnTheScreen();
    expect(player.play).toHaveBeenCalledTimes(1);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
    });
    const turnOf = (mock) => mock.mock.invocationCallOrder[0];
    expect(turnOf(Audio.setAudioModeAsync)).toBeLessThan(turnOf(player.play));
  });

  it('is silent after Skip, and when the app slept through it', async () => {
    await train();
    await tap('Validate set 1');
    await tap('Skip');
    await advance(100_000);
    await tap('Validate set 2');
    jest.setSystemTime(Date.now() + 300_000);
    await advance(100_000);
    expect(player.play).not.toHaveBeenCalled();
  });

  it('is a notification that +15 s moves and Skip cancels', async () => {
    await train();
    const startedAt = Date.now();
    await tap('Validate set 1');
    await tap('+15 s');
    const notificationAt = (seconds) => [
      'rest-end',
      { title: 'Rest is over', body: 'Bench press, 100 kg × 5', sound: true },
      { type: 'date', timestamp: startedAt + seconds * 1000, channelId: 'rest' },
    ];
    expect(scheduler.scheduleNotificationAsync.mock.calls).toEqual([90, 105].map(notificationAt));
    expect(scheduler.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
    await tap('Skip');
    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rest-end');
  });

  it('asks for permission once, and cancels after scheduling when Skip comes meanwhile', async () => {
    let allow;
    Notifications.getPermissionsAsync.mockResolvedValue(NEVER_ASKED);
    Notifications.requestPermissionsAsync.mockReturnValue(
      new Promise((resolve) => (allow = resolve)),
    );
    await train();
    await tap('Validate set 1');
    await tap('Skip');
    expect(scheduler.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
    allow(GRANTED);
    await advance();
    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(1);
    await advance(300);
    await validate(2);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('still counts down when notifications are refused, and does not ask again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...NEVER_ASKED, canAskAgain: false });
    await train();
    await tap('Validate set 1');
    expect(screen.getByLabelText('Rest, 1:30')).toBeOnTheScreen();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('a day that goes differently', () => {
  it('rests as long as the set says, and a minute more when that is accepted', async () => {
    await train();
    await tap('Rest 1:30');
    fireEvent.changeText(screen.getByLabelText('Seconds'), '601');
    await tap('Save for this set');
    expect(screen.getByText('Enter a whole number from 0 to 600')).toBeOnTheScreen();
    await tap('2:00', 'radio');
    await tap('Save for this set');
    await tap('Decrease reps');
    await tap('Validate set 1');
    await tap('Rest 60 s more');
    expect(screen.getByLabelText('Rest, 3:00')).toBeOnTheScreen();
    expectRow('Rest 1:30');
  });

  it('corrects an estimated weight from the reps left', async () => {
    await train([{ ...bench, estimated: true }]);
    await tap('Validate set 1');
    await tap('4+', 'radio');
    await tap('Use 110 kg');
    expectRow('Edit set 3, 110 kg × 5');
  });

  it('ticks a warm-up without starting a rest', async () => {
    const { logbook } = await train();
    await tap(/^Warm-up 20, 40, 60, 80, 90$/);
    await tap('Warm-up 2', 'checkbox');
    const [{ performances }] = logbook().openSessions.values();
    expect(performances[0].sets[0]).toMatchObject({
      kind: 'warmup',
      weightKg: 40,
      validated: true,
    });
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('adds, skips and restores sets, and marks a light day', async () => {
    await train();
    await tap('Add set');
    await choose('Skip set 1');
    expectRow('Validate set 2');
    await choose(/^Light day/);
    await tap('Restore set 1');
    expectRow('Edit set 1, 80 kg × 5');
    expectRow('Edit set 4, 80 kg × 5');
  });

  it('trims to the time left, and can take a dropped exercise back', async () => {
    await train([bench, planned('barbell-row'), planned('dumbbell-curl')]);
    await choose('Short of time');
    await tap(/^15 min/);
    await advance(20);
    await tap('Dumbbell curl, skipped', 'tab');
    await tap('Restore');
    expectRow('Validate set 1');
  });
});

it('counts a hold down, and logs the time held when it is cut short', async () => {
  await train([planned('plank', { weightKg: 0, scheme: [{ count: 3, reps: 1, seconds: 45 }] })]);
  await tap('Start countdown');
  expect(screen.getByLabelText('Get ready, 5')).toBeOnTheScreen();
  await advance(50_000);
  expect(player.play).toHaveBeenCalledTimes(1);
  await validate(1);
  await tap('Start countdown');
  await advance(37_000);
  await validate(2);
  expectRow('Edit set 1, 45 s');
  expectRow('Edit set 2, 32 s');
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('45');
});

it('takes an RPE, a drop set and a pain, and recalls the past by the name', async () => {
  await train(
    [bench],
    session('2026-12-28', [{ of: bench, reps: [5, 5, 4], entry: { note: 'Wide grip' } }]),
  );
  await validate(1);
  await choose('Effort of set 1');
  await tap('RPE', 'tab');
  await tap('8.5', 'radio');
  expectRow(/^Edit set 1, .*RPE 8.5$/);
  await choose('Add drop set');
  expectRow('Edit set 4, 80 kg × 5, Drop set');
  await choose('It hurt');
  await tap('Light day');
  expectRow(/^Edit set 2, 80 kg × 5/);
  await tap('History of Bench press');
  expect(screen.getByText('Wide grip')).toBeOnTheScreen();
});
