import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import { apiUrl } from './api-url';
import { reportError, startCrashReports } from './crash-reports';
import { eraseFiles, pickFile, shareFile } from './files';
import { haptics } from './haptics';
import { notifier } from './notifier';
import { tokenStore } from './token-store';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(async () => 'secret'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));
const firstArguments = (mock) => mock.mock.calls.map(([first]) => first);

beforeEach(jest.clearAllMocks);

describe('reminders', () => {
  test('Monday and Sunday become the library’s weekdays 2 and 1', async () => {
    await notifier.schedule([0, 6], '07:05');
    const requests = firstArguments(Notifications.scheduleNotificationAsync);
    const trigger = { type: 'weekly', channelId: 'reminders', hour: 7, minute: 5 };
    expect(requests).toMatchObject([
      { identifier: 'reminder-0', trigger: { ...trigger, weekday: 2 } },
      { identifier: 'reminder-6', trigger: { ...trigger, weekday: 1 } },
    ]);
    expect(firstArguments(Notifications.cancelScheduledNotificationAsync)).toEqual(
      [1, 2, 3, 4, 5].map((day) => `reminder-${day}`),
    );
  });

  test('the library’s own validation takes every weekday', async () => {
    const { parseTrigger } = jest.requireActual(
      'expo-notifications/build/scheduleNotificationAsync',
    );
    await notifier.schedule([0, 1, 2, 3, 4, 5, 6], '23:59');
    const requests = firstArguments(Notifications.scheduleNotificationAsync);
    expect(requests.map(({ trigger }) => parseTrigger(trigger).weekday)).toEqual([
      2, 3, 4, 5, 6, 7, 1,
    ]);
  });

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'askable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('the permission %j is %s', async (status, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);
    expect(await notifier.permission()).toBe(expected);
  });

  test('in Expo Go, which can make no channel, they are set all the same', async () => {
    isRunningInExpoGo.mockReturnValueOnce(true);
    await notifier.schedule([0], '07:05');
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('the channel exists before the permission is asked for', async () => {
    expect(await notifier.requestPermission()).toBe('granted');
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

test('the token is kept in the secure store, on this device only', async () => {
  const options = { keychainAccessible: 'after first unlock' };
  await tokenStore.write('secret');
  await tokenStore.clear();
  expect(await tokenStore.read()).toBe('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('login', 'secret', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('login', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('login', options);
});

test('haptics', () => {
  haptics.tick();
  haptics.tap();
  haptics.success();
  expect(Haptics.selectionAsync).toHaveBeenCalled();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

describe('files', () => {
  test('a file is written, over the last one, before the share sheet gets it', async () => {
    const shared = [];
    shareAsync.mockImplementation(async (uri) => shared.push([...new File(uri).bytesSync()]));
    const file = { name: 'export.zip', mimeType: 'application/zip' };
    await shareFile({ ...file, bytes: Uint8Array.of(1, 2, 3) });
    await shareFile({ ...file, bytes: Uint8Array.of(4) });
    expect(shared).toEqual([[1, 2, 3], [4]]);
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*export\.zip$/),
      expect.objectContaining({ mimeType: 'application/zip' }),
    );
  });

  test('erasing takes exports and picked files, and leaves the rest of the cache', async () => {
    await shareFile({ name: 'card.png', mimeType: 'image/png', bytes: Uint8Array.of(1) });
    const cached = ['DocumentPicker/1.csv', 'training.zip', 'ExponentAsset-1.wav'].map((path) => {
      const file = new File(Paths.cache, path);
      file.create({ intermediates: true });
      return file;
    });
    await eraseFiles();
    const files = [new File(firstArguments(shareAsync)[0]), ...cached];
    expect(files.map(({ exists }) => exists)).toEqual([false, false, false, true]);
  });

  test('the address of an Android document reaches the file system as it came', () => {
    const uri =
      'content://com.android.externalstorage.documents/document/primary%3ADownload%2Flog.csv';
    expect(Paths.join(uri)).toBe(uri);
  });

  test('a picked file gives its size and bytes, and cancelling gives nothing', async () => {
    await shareFile({ name: 'copy', mimeType: 'text/csv', bytes: Uint8Array.of(7, 8) });
    const [uri] = firstArguments(shareAsync);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'log.csv' }] });
    const picked = await pickFile();
    expect(picked).toMatchObject({ name: 'log.csv', size: 2 });
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
    expect([...(await picked.bytes())]).toEqual([7, 8]);

    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickFile()).toBeUndefined();
  });
});

describe('crash reports', () => {
  const configure = (isConfigured) => {
    Constants.expoConfig = { extra: { crashlytics: { [Platform.OS]: isConfigured } } };
  };

  test('without Firebase’s file the library is left alone', async () => {
    configure(false);
    startCrashReports();
    reportError(new Error('Sync failed'));
    await settle();
    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  test('with it, a survived error is recorded', async () => {
    configure(true);
    const error = new Error('Sync failed');
    reportError(error);
    await settle();
    expect(recordError).toHaveBeenCalledWith('instance', error);
  });

  test('a missing native module changes nothing', async () => {
    configure(true);
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    getCrashlytics.mockImplementationOnce(() => {
      throw new Error('Native module not found');
    });
    startCrashReports();
    await settle();
    expect(warn).toHaveBeenCalledWith('Crashlytics is not available', expect.any(Error));
  });
});

test('the server is the one set for the build, or else the computer that the script came from', () => {
  const loadFrom = (scriptURL) =>
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  Constants.expoConfig = { extra: { apiPort: '3100' } };
  loadFrom('http://192.168.1.20:8081/.expo/.virtual-metro-entry.bundle?platform=ios');
  expect(apiUrl()).toBe('http://192.168.1.20:3100');
  loadFrom('assets://index.android.bundle');
  expect(apiUrl).toThrow('Set API_URL');
  Constants.expoConfig.extra.apiUrl = 'https://tracker.example.com';
  expect(apiUrl()).toBe('https://tracker.example.com');
});
