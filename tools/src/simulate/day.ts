import type { LocalDate } from '@tracker/domain/calendar';
import type { Body } from './body';
import type { Ledger } from './ledger';
import type { Lifter } from './lifters';

/** `bare` takes every standard suggestion and nothing else. `coach` prefers the alternative. */
export type Policy = 'bare' | 'coach';

/** One day of one simulated athlete. */
export interface Day {
  lifter: Lifter;
  seed: number;
  policy: Policy;
  body: Body;
  ledger: Ledger;
  date: LocalDate;
  /** Days since the start. */
  number: number;
}
