import { MINUTE_MS } from '@tracker/domain/calendar';

export interface ReportTiming {
  /** How often an idle server looks for work. */
  pollMs: number;
  /** How long one attempt at a report may take. */
  timeoutMs: number;
  /** The pause before each further attempt. When they are used up, the report has failed. */
  retryPausesMs: readonly number[];
}

export const REPORT_TIMING: ReportTiming = {
  pollMs: 500,
  timeoutMs: 5 * MINUTE_MS,
  retryPausesMs: [MINUTE_MS, 10 * MINUTE_MS],
};

/** A lease outlasts an attempt, so only a server that has died loses one. */
export const leaseMsOf = ({ timeoutMs }: ReportTiming) => timeoutMs + MINUTE_MS;
