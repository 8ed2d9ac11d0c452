import { MINUTE_MS } from '@tracker/domain/calendar';
import type { JobRow } from '../db/tables';

export interface ReportTiming {
  /** How often an idle server looks for work. */
  pollMs: number;
  /** How long the built-in writer may take. Fifty years of training take it some seconds. */
  builtInTimeoutMs: number;
  /** How long one attempt with a model may take. */
  timeoutMs: number;
  /** The pause before each further attempt, by either writer. */
  retryPausesMs: readonly number[];
}

export const REPORT_TIMING: ReportTiming = {
  pollMs: 500,
  builtInTimeoutMs: MINUTE_MS,
  timeoutMs: 5 * MINUTE_MS,
  retryPausesMs: [MINUTE_MS, 10 * MINUTE_MS],
};

export const timeoutMsOf = (timing: ReportTiming, writer: JobRow['writer']) =>
  writer === 'model' ? timing.timeoutMs : timing.builtInTimeoutMs;

/** A lease outlasts an attempt, so only a server that has died loses one. */
export const leaseMsOf = (timing: ReportTiming, writer: JobRow['writer']) =>
  timeoutMsOf(timing, writer) + MINUTE_MS;
