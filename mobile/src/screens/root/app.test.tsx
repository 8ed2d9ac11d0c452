import { act, fireEvent, screen } from '@testing-library/react-native';
import { commit } from '@tracker/client/commit';
import { memoryStorage, memoryTokenStore } from '@tracker/client/memory';
import { syncNow } from '@tracker/client/sync/commands';
import { DAY_MS } from '@tracker/domain/calendar';
import { profileOf } from '@tracker/domain/logbook/settings';
import { entitlementOf } from '@tracker/domain/tiers';
import { router } from 'expo-router';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, Linking, Text } from 'react-native';
import { PaywallScreen } from '@/screens/paywall/paywall-screen';
import { ReminderScreen } from '@/screens/settings/reminder-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { SyncScreen } from '@/screens/settings/sync-screen';
import { SignInScreen } from '@/screens/sign-in/sign-in-screen';
import { reportError } from '@/services/crash-reports';
import { notifier } from '@/services/notifier';
import { deviceTimeZone } from '@/services/time-zone';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useFeature } from '@/state/feature';
import { useLogbook } from '@/state/logbook';
import { profile, schedule, session, tier, weighIn } from '../../../../domain/test/builders';
import { advance, renderScreen, testClient, TODAY } from '../../../test/render';
import { App } from './app';
import { TabsLayout } from './tabs-layout';

jest.mock('@/services/notifier', () => ({
  notifier: jest.requireActual('@/services/recording-notifier').recordingNotifier('granted'),
}));
jest.mock('@/services/crash-reports');
jest.mock('@/services/rest-notification', () =>
  jest.requireActual('@/services/rest-notification.web'),
);
jest.mock('@/services/time-zone');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const ROUTE_FILES = getMockContext(`${__dirname}/../../app`).keys();

/** The real root, tabs and routes, with this area's screens. Every other screen only shows its name. */
async function renderApp({ records = [profile()], url = '/', environment, before, screens } = {}) {
  const app = testClient(records, environment);
  before?.(app);
  const named = ROUTE_FILES.map((file) => file.replace(/^\.\/|\.tsx$/g, '')).map((name) => [
    name,
    () => <Text>{name} screen</Text>,
  ]);
  renderRouter(
    {
      ...Object.fromEntries(named),
      _layout: () => <App client={app.client} />,
      '(tabs)/_layout': TabsLayout,
      '(tabs)/settings': SettingsScreen,
      'sign-in': SignInScreen,
      paywall: PaywallScreen,
      'settings/reminder': ReminderScreen,
      'settings/sync': SyncScreen,
      ...screens,
    },
    { initialUrl: url },
  );
  await advance(100);
  return app;
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(100);
}

async function returnToApp() {
  act(() => foregroundListeners.forEach((listener) => listener('active')));
  await advance(100);
}

const foregroundListeners = new Set();

beforeEach(() => {
  notifier.answer = 'granted';
  deviceTimeZone.mockReturnValue('UTC');
  AppState.addEventListener = (_event, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  };
});

describe('phases', () => {
  test('signing in refuses a wrong code, then opens Onboarding for a new account', async () => {
    await renderApp({
      records: [],
      url: '/settings',
      environment: { tokenStore: memoryTokenStore() },
    });
    fireEvent.changeText(screen.getByLabelText('Email'), 'new@example.com');
    await press('Send code');
    fireEvent.changeText(screen.getByLabelText('Code'), '123456');
    await press('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong');
    fireEvent.changeText(screen.getByLabelText('Code'), '000000');
    await press('Sign in');
    expect(screen).toHavePathname('/onboarding');
  });

  test('Onboarding waits for the first pull', async () => {
    const app = await renderApp({ before: ({ backend }) => (backend.isReachable = false) });
    expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
    app.backend.isReachable = true;
    await press('Try again');
    expect(screen.getByText('(tabs)/index screen')).toBeOnTheScreen();
  });

  test('a 401 returns to Sign-in, and no route opens without signing in', async () => {
    const { backend } = await renderApp({ url: '/settings' });
    backend.answers['GET /sync'] = () => [401, { message: 'Sign in again' }];
    await returnToApp();
    const paths = ROUTE_FILES.filter((file) => !/_layout|\+/.test(file)).map((file) =>
      file.replace(/^\.|\.tsx$|index/g, '').replace('[id]', 'x'),
    );
    expect(paths).toContain('/paywall');
    for (const path of paths) {
      act(() => router.push(path));
      expect([path, screen.getPathname()]).toEqual([path, '/sign-in']);
    }
  });

  test('unreadable storage can be tried again', async () => {
    const storage = memoryStorage();
    jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Locked'));
    await renderApp({ environment: { storage } });
    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
    await press('Try again');
    expect(screen.getByText('(tabs)/index screen')).toBeOnTheScreen();
  });
});

describe('trouble', () => {
  test('a failing save is shown until it succeeds', async () => {
    const storage = memoryStorage();
    const { store } = await renderApp({ environment: { storage } });
    const full = jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    act(() => store.dispatch(commit([weighIn(TODAY, 80)])));
    await advance(20_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    full.mockRestore();
    await advance(60_000);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a refused record is announced, explained and can be discarded', async () => {
    const { store, backend, logbook } = await renderApp();
    const results = [{ status: 'refused', reason: 'Too heavy' }];
    backend.answers['POST /sync'] = () => [
      200,
      { epoch: 'epoch', serverTime: Date.now(), results },
    ];
    act(() => store.dispatch(commit([weighIn(TODAY, 80)])));
    await act(() => store.dispatch(syncNow()));
    await press('Review');
    expect(screen.getByText('Too heavy')).toBeOnTheScreen();
    await press('Discard');
    await press('Discard changes');
    expect(logbook().tables.weighIn.size).toBe(0);
  });

  test('Today opens with the rest when the newest stored session has a wrong byte', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation();
    const sessions = ['2027-01-01', '2027-01-02'].map((date) =>
      session(date, [{ of: 'back-squat', reps: Array(200).fill(5) }]),
    );
    const values = new Map();
    const environment = { storage: memoryStorage(values) };
    const { client, store } = testClient([profile(), ...sessions], environment);
    await client.start();
    await store.dispatch(syncNow());
    await client.stop();
    const key = [...values.keys()].find((own) => own.endsWith('session-2027-01-02'));
    values.set(key, values.get(key).replace('[', '?'));

    const Newest = () => <Text>{useLogbook().history.sessions.at(-1).session.date}</Text>;
    const fetch = () => new Promise(() => undefined);
    await renderApp({
      environment: { ...environment, fetch },
      screens: { '(tabs)/index': Newest },
    });
    await advance(50);
    expect(screen.getByText('2027-01-01')).toBeOnTheScreen();
    quiet.mockRestore();
  });

  test('a failed screen offers a way back and is reported without its message', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation();
    const Broken = () => {
      throw new TypeError('athlete@example.com');
    };
    await renderApp({ url: '/paywall', screens: { paywall: Broken } });
    const [reported] = reportError.mock.lastCall;
    expect(reported.message).toBe('A screen failed (TypeError)');
    expect(reported.stack).toContain('Broken');
    expect(reported.stack).not.toContain('athlete@');
    await press('Go to Today');
    expect(screen).toHavePathname('/');
    quiet.mockRestore();
  });
});

describe('settings', () => {
  test('Night reaches the system’s background, and no default is written before', async () => {
    const { backend } = await renderApp({ url: '/settings' });
    await advance(5000);
    expect(backend.calls).not.toContain('POST /sync');
    await press('Night', 'radio');
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#151514');
  });

  test('a reminder starts on the training days, follows edits and ends at sign-out', async () => {
    await renderApp({
      records: [profile(), schedule(TODAY, { 0: 'a', 3: 'b' })],
      url: '/settings',
    });
    await press(/^Reminder/);
    await press('Remind me to train', 'switch');
    expect(notifier.scheduled).toEqual({ days: [0, 3], time: '18:00' });
    await press('Sunday', 'checkbox');
    expect(notifier.scheduled.days).toEqual([0, 3, 6]);
    await advance(5000);
    await press('Back to Settings');
    await press(/^Sign out/);
    expect(notifier.scheduled).toBeUndefined();
  });

  test('a denied permission brings a prompt, and allowing it schedules the reminder', async () => {
    notifier.answer = 'denied';
    await renderApp({ url: '/settings/reminder' });
    await press('Remind me to train', 'switch');
    expect(notifier.scheduled).toBeUndefined();
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    notifier.answer = 'granted';
    await returnToApp();
    expect(notifier.scheduled.days).toHaveLength(7);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('the time zone follows this device when it moves, and only then', async () => {
    const { store, logbook } = await renderApp();
    act(() => store.dispatch(commit([profile({ timeZone: 'Asia/Tokyo' })])));
    await returnToApp();
    expect(profileOf(logbook()).timeZone).toBe('Asia/Tokyo');
    deviceTimeZone.mockReturnValue('Europe/Paris');
    await returnToApp();
    expect(profileOf(logbook()).timeZone).toBe('Europe/Paris');
  });
});

describe('the Paywall', () => {
  test('a restore brings back a purchase that the account lost', async () => {
    const { store, logbook } = await renderApp({ url: '/paywall?feature=weeklyReport' });
    await press('Try Elite free for 7 days');
    act(() => store.dispatch(commit([tier('free')])));
    act(() => router.push('/paywall'));
    await advance(100);
    await press('Restore purchases');
    expect(entitlementOf(logbook())).toMatchObject({ tier: 'elite', trialUsed: true });
  });

  test('a restore confirms the account’s tier, and does not bring it back once cancelled', async () => {
    const { logbook } = await renderApp({ records: [profile(), tier('elite')], url: '/paywall' });
    const reopen = async () => {
      act(() => router.push('/paywall'));
      await advance(100);
    };
    await press('Restore purchases');
    expect(screen.getByText('Elite is active')).toBeOnTheScreen();
    await reopen();
    await press('Cancel subscription');
    await press('Cancel Elite');
    await reopen();
    await press('Restore purchases');
    expect(screen.getByText('No purchases to restore.')).toBeOnTheScreen();
    expect(entitlementOf(logbook())).toMatchObject({ cancelled: true });
  });
});

describe('state', () => {
  test('a hidden screen is not redrawn by writes, and catches up when shown', async () => {
    const drawn = jest.fn();
    const { store } = await renderScreen(function Hidden() {
      drawn(useLogbook().tables.weighIn.size);
      return null;
    });
    act(() => router.push('/session'));
    drawn.mockClear();
    act(() => store.dispatch(commit([weighIn(TODAY, 80)])));
    expect(drawn).not.toHaveBeenCalled();
    act(() => router.back());
    expect(drawn).toHaveBeenLastCalledWith(1);
  });

  test('Undo puts back what was there, and an invalid change says why', async () => {
    const { logbook } = await renderScreen(
      function Writer() {
        const write = useCommit();
        return [81, 1].map((kg) => (
          <Text
            key={kg}
            role="button"
            onPress={() => write([weighIn(TODAY, kg)], { undo: 'Saved' })}
          >
            {kg} kg
          </Text>
        ));
      },
      { records: [weighIn(TODAY, 80)] },
    );
    const weight = () => logbook().tables.weighIn.get(TODAY).weightKg;
    await press('81 kg');
    expect(weight()).toBe(81);
    await press('Undo');
    await press('1 kg');
    expect(weight()).toBe(80);
    expect(screen.getByText('Enter a number from 25 to 350')).toBeOnTheScreen();
  });

  test('the date follows midnight, and a tier lapses while the app sleeps', async () => {
    const expiresAt = Date.parse(TODAY) + 4 * DAY_MS;
    await renderScreen(
      function Clock() {
        return <Text>{`${useToday()} ${useFeature('nutrition').allowed}`}</Text>;
      },
      { records: [tier('pro', expiresAt)] },
    );
    jest.setSystemTime(new Date(`${TODAY}T23:59:30`));
    await advance(60_000);
    expect(screen.getByText('2027-01-05 true')).toBeOnTheScreen();
    jest.setSystemTime(new Date('2027-01-10T08:00:00'));
    await returnToApp();
    expect(screen.getByText('2027-01-10 false')).toBeOnTheScreen();
  });
});
