import { commit, InvalidChange } from '@tracker/client/commit';
import { reversalOf } from '@tracker/domain/logbook/find';
import type { Change } from '@tracker/domain/schema/records';
import { useCallback } from 'react';
import { showToast } from '@/components/toast';
import { useReadLogbook } from './logbook';
import { useAppDispatch } from './store';

interface CommitOptions {
  /** What happened, for a toast that offers Undo. */
  undo?: string;
}

/** Writes changes and tells whether they were valid. If they were not, a toast says why. */
export function useCommit() {
  const dispatch = useAppDispatch();
  const readLogbook = useReadLogbook();
  return useCallback(
    (changes: readonly Change[], { undo }: CommitOptions = {}) => {
      const before = readLogbook();
      try {
        dispatch(commit(changes));
      } catch (error) {
        if (!(error instanceof InvalidChange)) throw error;
        showToast(error.message, { isError: true });
        return false;
      }
      if (undo) {
        const onPress = () => dispatch(commit(reversalOf(before, changes)));
        showToast(undo, { action: { label: 'Undo', onPress } });
      }
      return true;
    },
    [dispatch, readLogbook],
  );
}
