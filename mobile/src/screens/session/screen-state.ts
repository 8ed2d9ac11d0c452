import { deviceValue } from '@tracker/client/device-value';
import { z } from 'zod';
import { useAppDispatch, useAppSelector, useAppStore } from '@/state/store';

const text = z.string().optional();

/** A weight is kept under its unit, so that a change of unit cannot reread it. */
const draft = z.object({ kg: text, lb: text, reps: text });

const screenState = z.object({
  sessionId: z.string(),
  entryKey: z.string().optional(),
  /** The row in the fields, where it is not the next one to lift. */
  setId: z.string().optional(),
  /** What was typed and not yet validated, by the row's id, whether or not it is a number. */
  drafts: z.record(z.string(), draft),
  rest: z.object({ setId: z.string(), startedAt: z.number(), endsAt: z.number() }).optional(),
  /** The sets whose offer has been answered. */
  answered: z.array(z.string()),
});

export type Draft = z.infer<typeof draft>;
/** What the session screen shows and holds unsaved. It stays on this device, and survives a kill. */
export type ScreenState = z.infer<typeof screenState>;
export type Rest = NonNullable<ScreenState['rest']>;

const stored = deviceValue('place', screenState);

const screenStateIn = (sessionId: string, held: ScreenState | undefined): ScreenState =>
  held?.sessionId === sessionId ? held : { sessionId, drafts: {}, answered: [] };

export const useScreenState = (sessionId: string) =>
  screenStateIn(sessionId, useAppSelector(stored.select));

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

export const withoutDrafts = ({ drafts }: ScreenState, rows: readonly { id: string }[]) =>
  Object.fromEntries(Object.entries(drafts).filter(([id]) => !rows.some((row) => row.id === id)));
