import type { Written } from '@tracker/domain/reports/compose';
import type { Period } from '@tracker/domain/reports/periods';
import type { ModelSettings } from '../../context';

export interface Assignment {
  period: Period;
  now: number;
  timeoutMs: number;
  model?: ModelSettings;
}

export interface Outcome {
  /** Nothing for a period without a session. */
  written?: Written;
  sessionIds: string[];
  /** Of a model's answers that could not be used. */
  warnings: string[];
}

/** Pages of records as they are stored, and then what to make of them. Each gets one reply. */
export type Request = { bodies: string[] } | { assignment: Assignment };

export interface Reply {
  outcome?: Outcome;
  failure?: Pick<NodeJS.ErrnoException, 'name' | 'message' | 'stack' | 'code'>;
}
