import { groupBy } from '@tracker/domain/collections';
import type { Change } from '@tracker/domain/schema/records';
import { nextTurn } from './next-turn';
import { afterEdit } from './replica/reconcile';
import { shardNameOf } from './replica/shard-names';
import { nextStamp } from './replica/stamps';
import { requireData, type AppThunk } from './runtime';
import { update } from './update';
import { validate } from './validate';

export { InvalidChange } from './validate';

const STEP_SIZE = 1_000;

const write =
  (changes: readonly Change[]): AppThunk =>
  (dispatch, getState, runtime) => {
    const { replica } = requireData(runtime);
    const { stamps } = getState().head;
    const issued = nextStamp(stamps, runtime.environment.clock.now());
    const entries = changes.flatMap(
      (change) => afterEdit(replica.find(change), change, issued) ?? [],
    );
    dispatch(update(entries, { stamps: { ...stamps, issued } }));
  };

/** Shows the changes at once and saves them together. If one is invalid, it throws and writes none. */
export const commit =
  (changes: readonly Change[]): AppThunk =>
  (dispatch) => {
    changes.forEach(validate);
    if (changes.length) dispatch(write(changes));
  };

/** Resolves to whether everything committed so far is stored. If not, saving is tried again. */
export const whenSaved = (): AppThunk<Promise<boolean>> => (_dispatch, _getState, runtime) =>
  requireData(runtime).saver.flush();

/** Whole shards only, so that a kill between two steps never leaves half a session. */
export function inSteps<Item extends Change>(changes: readonly Item[]) {
  const steps: Item[][] = [];
  let step: Item[] | undefined;
  for (const shard of groupBy(changes, shardNameOf).values()) {
    if (!step || step.length >= STEP_SIZE) steps.push((step = []));
    step.push(...shard);
  }
  return steps;
}

/** Commits a great many changes without freezing the screen, and resolves as `whenSaved` does. */
export const commitInSteps =
  (
    changes: readonly Change[],
    onProgress?: (fraction: number) => void,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, runtime) => {
    const { account } = runtime;
    const { saver } = requireData(runtime);
    const steps = inSteps(changes);
    let done = 0;
    const finishStep = () => {
      onProgress?.(++done / (2 * steps.length));
      return nextTurn(runtime.environment.clock);
    };

    for (const step of steps) {
      step.forEach(validate);
      await finishStep();
    }
    for (const step of steps) {
      if (runtime.account !== account) return false;
      dispatch(write(step));
      await saver.flush();
      await finishStep();
    }
    return saver.flush();
  };
