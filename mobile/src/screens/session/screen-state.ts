import { deviceValue } from '@tracker/client/device-value';
import { drafts } from '@tracker/domain/session/sets/drafts';
import { z } from 'zod';
import { useAppDispatch, useAppSelector, useAppStore } from '@/state/store';

const countdown = z.object({ setId: z.string(), startedAt: z.number(), endsAt: z.number() });

const screenState = z.object({
  sessionId: z.string(),
  entryKey: z.string().optional(),
  /** The row in the fields, where it is not the next one to lift. */
  setId: z.string().optional(),
  drafts,
  rest: countdown.optional(),
  /** The timed set that is under way. */
  hold: countdown.optional(),
  /** The sets whose offer has been answered, and the exercises that hurt and were carried on with. */
  answered: z.array(z.string()),
});

/** What the session screen shows and holds unsaved. It stays on this device, and survives a kill. */
export type ScreenState = z.infer<typeof screenState>;
export type Countdown = z.infer<typeof countdown>;

const stored = deviceValue('place', screenState);

const screenStateIn = (sessionId: string, held: ScreenState | undefined): ScreenState =>
  held?.sessionId === sessionId ? held : { sessionId, drafts: {}, answered: [] };

export const useScreenState = (sessionId: string) =>
  screenStateIn(sessionId, useAppSelector(stored.select));

export const useHoldDeadline = () => useAppSelector((state) => stored.select(state)?.hold?.endsAt);
export const useRestDeadline = () => useAppSelector((state) => stored.select(state)?.rest?.endsAt);

/** For handlers, which need it as it stands after the changes of the same tap. */
export function useReadScreenState(sessionId: string) {
  const store = useAppStore();
  return () => screenStateIn(sessionId, stored.select(store.getState()));
}

/** Changes part of it, on top of any change made earlier in the same tap. */
export function useSetScreenState(sessionId: string) {
  const readScreenState = useReadScreenState(sessionId);
  const dispatch = useAppDispatch();
  return (change: Partial<ScreenState>) => {
    const held = readScreenState();
    const changed = { ...held, ...change };
    if (JSON.stringify(changed) !== JSON.stringify(held)) dispatch(stored.set(changed));
  };
}
