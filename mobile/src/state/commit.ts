import { commit, InvalidChange } from '@tracker/client/commit';
import { selectLogbook, selectUser } from '@tracker/client/selectors';
import { areUntouched, reversalOf } from '@tracker/domain/logbook/find';
import type { Change } from '@tracker/domain/schema/records';
import { announce } from '@/services/announce';
import { useAppDispatch, useAppStore } from './store';

interface CommitOptions {
  /** What happened, for a toast that offers Undo. */
  undo?: string;
}

/** Writes changes and tells whether they were valid. If they were not, a toast says why. */
export function useCommit() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  return (changes: readonly Change[], { undo }: CommitOptions = {}) => {
    const before = store.getState();
    try {
      dispatch(commit(changes));
    } catch (error) {
      if (!(error instanceof InvalidChange)) throw error;
      announce(error.message, { isError: true });
      return false;
    }
    if (undo) {
      const after = selectLogbook(store.getState());
      const onPress = () => {
        const current = store.getState();
        // The toast can outlast a sign-out, or the next edit.
        if (
          selectUser(current) === selectUser(before) &&
          areUntouched(after, selectLogbook(current), changes)
        )
          dispatch(commit(reversalOf(selectLogbook(before), changes)));
        else announce('Not undone, because it has changed since');
      };
      announce(undo, { action: { label: 'Undo', onPress } });
    }
    return true;
  };
}
