import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { EventType } from 'react-native-notify-kit';
import { Button } from '@/components/controls/button';
import { SessionScreen } from '@/screens/session/session-screen';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { reportError } from '@/services/crash-reports';
import { planned, profile, tier, workout } from '../../../../domain/test/builders';
import * as widgetJsx from '../../../../node_modules/expo-widgets/bundle/jsx-runtime-stub';
import { advance, renderScreen } from '../../../test/render';
import { LockScreen } from './lock-screen';
import { NextSetScreen } from './next-set-screen';

// Only the native modules are stood in for, so the libraries' own checks run.
let mockWidgets;
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) => (name === 'ExpoWidgets' && mockWidgets) || null,
  requireNativeModule: (name) =>
    ({ ExpoWidgets: mockWidgets, ExpoUI: {} })[name] ??
    jest.requireActual('expo').requireNativeModule(name),
  requireNativeView: (_module, name) => name,
}));
jest.mock('@/services/crash-reports');
jest.mock('@/services/haptics');
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const flatten = (node) =>
  node?.props ? [node.props, ...[node.props.children].flat().flatMap(flatten)] : [];

/** Draws the layout's source text as the widget's process does, with nothing of the app in scope. */
function drawBanner(source, props, isStale = false) {
  const scope = { ...swiftUi, ...modifiers, ...widgetJsx };
  const layout = new Function('scope', `with (scope) return ${source}`)(scope);
  const parts = flatten(layout(JSON.parse(props), { isStale }).banner);
  return {
    texts: parts.flatMap(({ text }) => text ?? []),
    countsDownTo: parts.find(({ timerInterval }) => timerInterval)?.timerInterval.upper,
  };
}

function installIos() {
  let running = [];
  const system = {
    shown: (isStale) => running.map(({ props }) => drawBanner(system.layout, props, isStale)),
    press: () => router.navigate(`/${running[0].url.split('/').pop()}`),
  };
  mockWidgets = {
    LiveActivityFactory: function (_name, layout) {
      system.layout = layout;
      this.getInstances = () => running;
      this.start = (props, url) => {
        const activity = {
          props,
          url,
          update: async (next) => (activity.props = next),
          end: async () => (running = running.filter((other) => other !== activity)),
        };
        running.push(activity);
        return activity;
      };
    },
  };
  return system;
}

function installAndroid() {
  const shown = new Map();
  NativeModules.NotifeeApiModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: async () => undefined,
    displayNotification: async (notification) => void shown.set(notification.id, notification),
    cancelAllNotificationsWithIds: async ([id]) => void shown.delete(id),
    getNotificationSettings: async () => ({ android: { alarm: 0 } }),
    openAlarmPermissionSettings: jest.fn(),
  };
  return {
    shown: () =>
      [...shown.values()].map(({ title, body, android }) => ({
        texts: [title, body],
        countsDownTo: android.chronometerDirection === 'down' ? android.timestamp : undefined,
      })),
    press: () =>
      DeviceEventEmitter.emit('app.notifee.notification-event', { type: EventType.PRESS }),
  };
}

function Today() {
  const start = useStartWorkout();
  return (
    <>
      <Button label="Start" onPress={() => start('a')} />
      <LockScreen />
    </>
  );
}

async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(300);
}

async function train() {
  const exercises = [planned('bench-press', { sets: 1 }), planned('back-squat')];
  await renderScreen(Today, {
    records: [profile(), tier('pro'), workout('Push', exercises)],
    routes: { session: SessionScreen, 'next-set': NextSetScreen },
  });
  await tap('Start');
}

test('without the native modules a session runs, and the end of a rest opens it', async () => {
  await train();
  await tap('Validate set 1');
  act(() => router.back());
  const [onResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onResponse({ notification: { request: { identifier: 'rest-end' } } }));
  expect(screen).toHavePathname('/session');
  await tap('Finish');
  expect(reportError).not.toHaveBeenCalled();
});

test('the lock screen follows the session, opens its next set, and ends with it', async () => {
  const system = Platform.select({ ios: installIos, android: installAndroid })();
  await train();
  await tap('Increase reps');
  expect(system.shown()).toEqual([{ texts: ['Bench press', 'Set 1 of 1, 100 kg × 6'] }]);

  const countsDownTo = Date.now() + 90_000;
  await tap('Validate set 1');
  const texts = ['Squat', 'Set 1 of 3, 100 kg × 5'];
  expect(system.shown()).toEqual([{ texts, countsDownTo }]);
  if (Platform.OS === 'ios') expect(system.shown(true)).toEqual([{ texts: [...texts, 'Go'] }]);
  else {
    await tap('Allow');
    expect(NativeModules.NotifeeApiModule.openAlarmPermissionSettings).toHaveBeenCalled();
  }
  await tap('Skip');
  expect(system.shown()).toEqual([{ texts }]);

  await tap(/^Bench press/, 'tab');
  act(system.press);
  await advance();
  expect(screen.getByRole('heading', { name: 'Squat' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/session');

  await tap('Finish');
  expect(system.shown()).toEqual([]);
  expect(reportError).not.toHaveBeenCalled();
});
