import { act, screen } from '@testing-library/react-native';
import { systemClock, type Environment } from '@tracker/client/environment';
import { memoryStorage, memoryTokenStore } from '@tracker/client/memory';
import { selectLogbook } from '@tracker/client/selectors';
import { createClient } from '@tracker/client/store';
import { syncNow } from '@tracker/client/sync/commands';
import type { Change } from '@tracker/domain/schema/records';
import { Stack, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import { Providers } from '@/screens/root/providers';
import { newId } from '@/services/ids';
import { cannedBackend, LOGIN } from './backend';

/** A Monday. Every test begins on it at 17:00, local time. */
export const TODAY = '2027-01-04';

type Records = (Change | Change[])[];

/** The real client on storage in memory, not yet started, with timers that the test controls. */
export function testClient(records: Records, overrides: Partial<Environment> = {}) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T17:00:00`) });
  const backend = cannedBackend(records.flat());
  const client = createClient({
    storage: memoryStorage(),
    tokenStore: memoryTokenStore(JSON.stringify(LOGIN)),
    eraseFiles: async () => undefined,
    apiUrl: '',
    fetch: backend.fetch,
    clock: systemClock,
    newId,
    random: () => 0.5,
    reportError: jest.fn(),
    ...overrides,
  });
  const logbook = () => selectLogbook(client.store.getState());
  return { client, store: client.store, backend, logbook };
}

/** Text outside a `Text` crashes a phone, and neither the test renderer nor a browser minds it. */
function strayTexts(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(strayTexts);
}

/** Lets timers run and promises settle. */
export async function advance(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(strayTexts(screen.UNSAFE_root)).toEqual([]);
}

interface ScreenOptions {
  records?: Records;
  /** The screen's route, such as `lift/[id]`, and the address to open, such as `/lift/deadlift`. */
  route?: string;
  url?: Href;
  /** Other real screens. Every other address opens a blank one. */
  routes?: Record<string, ComponentType>;
}

/** Shows one screen, signed in to an account that holds `records`. */
export async function renderScreen(
  Screen: ComponentType,
  { records = [], route = 'index', url = '/', routes }: ScreenOptions = {},
) {
  const app = testClient(records);
  await app.client.start();
  await app.store.dispatch(syncNow());
  const Blank = () => null;
  const Layout = () => (
    <Providers store={app.store}>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
  renderRouter(
    { _layout: Layout, index: Blank, '[...other]': Blank, ...routes, [route]: Screen },
    { initialUrl: url },
  );
  await advance();
  return app;
}
