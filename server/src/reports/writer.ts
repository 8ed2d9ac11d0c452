import { composeReport, type Written } from '@tracker/domain/reports/compose';
import type { Draft } from '@tracker/domain/reports/prose/outline';

/** Puts a draft into words. The figures and the actions are the draft's, whoever writes. */
export interface Writer {
  /** Whether writing takes long enough for the athlete to be shown that it is under way. */
  isSlow: boolean;
  write(draft: Draft, signal: AbortSignal): Promise<Written>;
}

export const builtInWriter: Writer = {
  isSlow: false,
  write: async (draft) => composeReport(draft),
};
