import { Refused, Unreachable } from './api';
import { faultOf } from './fault';
import type { AppThunk } from './runtime';

export type Outcome = { ok: true } | { ok: false; reason: 'offline' | 'refused'; message: string };

const refusal = (message: string): Outcome => ({ ok: false, reason: 'refused', message });

/** Runs what the athlete asked for, and puts any failure into words. */
export const attempt =
  (work: AppThunk<Promise<unknown>>): AppThunk<Promise<Outcome>> =>
  async (dispatch, _getState, { environment }) => {
    try {
      await dispatch(work);
      return { ok: true };
    } catch (error) {
      if (error instanceof Unreachable)
        return { ok: false, reason: 'offline', message: error.message };
      if (error instanceof Refused) return refusal(error.message);
      environment.reportError(faultOf('Storage could not be changed', error));
      return refusal('Could not save on this device. Free some space and try again.');
    }
  };
