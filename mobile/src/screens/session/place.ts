import { deviceValue } from '@tracker/client/device-value';
import { useCallback } from 'react';
import { z } from 'zod';
import { useAppDispatch, useAppSelector, useAppStore } from '@/state/store';

const text = z.string().optional();

/** A weight is kept under its unit, so that a change of unit cannot reread it. */
const draft = z.object({ kg: text, lb: text, reps: text });

const place = z.object({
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
/** Where the athlete is in a session. It is stored on this device alone, and survives a kill. */
export type Place = z.infer<typeof place>;
export type Rest = NonNullable<Place['rest']>;

const stored = deviceValue('place', place);

const placeIn = (sessionId: string, held: Place | undefined): Place =>
  held?.sessionId === sessionId ? held : { sessionId, drafts: {}, answered: [] };

export const usePlace = (sessionId: string) => placeIn(sessionId, useAppSelector(stored.select));

export const useRestDeadline = () => useAppSelector((state) => stored.select(state)?.rest?.endsAt);

/** For handlers, which need the place at the tap. What is drawn may be a frame behind it. */
export function useReadPlace(sessionId: string) {
  const store = useAppStore();
  return useCallback(() => placeIn(sessionId, stored.select(store.getState())), [store, sessionId]);
}

/** Changes part of the place, on top of any change made earlier in the same tap. */
export function useMove(sessionId: string) {
  const readPlace = useReadPlace(sessionId);
  const dispatch = useAppDispatch();
  return useCallback(
    (change: Partial<Place>) => {
      const held = readPlace();
      const moved = { ...held, ...change };
      if (JSON.stringify(moved) !== JSON.stringify(held)) dispatch(stored.set(moved));
    },
    [dispatch, readPlace],
  );
}

export const withoutDrafts = ({ drafts }: Place, rows: readonly { id: string }[]) =>
  Object.fromEntries(Object.entries(drafts).filter(([id]) => !rows.some((row) => row.id === id)));
