import type { Backend } from './backend';
import type { Dice } from './dice';
import type { Timeline } from './timeline';

/** How often each thing happened, which shows that a run tried what it claims to. */
export const emptyTally = () => ({
  'saved writes': 0,
  'requests lost': 0,
  'answers lost': 0,
  'requests repeated': 0,
  'requests late': 0,
  kills: 0,
  'kills between two storage writes': 0,
  'writes refused by a full disk': 0,
  'clock jumps': 0,
  'answers of 401': 0,
  'values corrupted': 0,
  'backups restored': 0,
  'copies carried into a new account': 0,
  'accounts deleted': 0,
  'weekdays and settings set': 0,
  'sessions deleted': 0,
  'sets that outlived a deletion': 0,
});

export type Tally = ReturnType<typeof emptyTally>;

export interface World {
  dice: Dice;
  timeline: Timeline;
  backend: Backend;
  tally: Tally;
  /** Once it is calm, nothing goes wrong any more. */
  isCalm: boolean;
}
