import { createSelector } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { AppThunk } from './runtime';
import type { RootState } from './state/root';
import { update } from './update';

/** A small value that is kept for the account on this device only, such as the rest's deadline. */
export function deviceValue<Value>(name: string, schema: z.ZodType<Value>) {
  const select = createSelector(
    (state: RootState) => state.head.values[name],
    (stored): Value | undefined => schema.safeParse(stored).data,
  );
  const set =
    (value: Value | undefined): AppThunk =>
    (dispatch, getState, { account }) => {
      // A screen may clear its value as it closes, after the account has gone.
      if (account) dispatch(update([], { values: { ...getState().head.values, [name]: value } }));
    };
  return { select, set };
}
