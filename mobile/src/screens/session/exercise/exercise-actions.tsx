import type { Change } from '@tracker/domain/schema/records';
import { setLightDay } from '@tracker/domain/session/day';
import { restoreExercise, skipExercise } from '@tracker/domain/session/exercises';
import { pendingRowsOf, rowsOf } from '@tracker/domain/session/rows';
import { addSet, removeSet } from '@tracker/domain/session/sets';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Menu, type MenuAction } from '@/components/overlays/menu';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { goBack } from '@/components/layout/top-bar';
import { useCommit } from '@/state/commit';
import { space } from '@/theme/tokens';
import { AddExercise } from './add-exercise';
import { NoteSheet } from './note-sheet';
import { useSetScreenState } from '../screen-state';
import { numberOf, type ExerciseView } from './exercise-view';
import { SwapSheet } from './swap-sheet';
import { TimeSheet } from './time-sheet';
import { useTurns } from './use-turns';

type SheetName = 'more' | 'swap' | 'note' | 'add' | 'time';

interface MoreMenuProps {
  view: ExerciseView;
  open: (sheet: SheetName) => void;
  onClose: () => void;
}

function MoreMenu({ view, open, onClose }: MoreMenuProps) {
  const { logbook, logged, performance, current, screenState } = view;
  const commit = useCommit();
  const setScreenState = useSetScreenState(screenState.sessionId);
  const { goOnFrom } = useTurns(screenState.sessionId);
  // What is skipped stays on screen, with Restore beside it.
  const skip = (changes: Change[], undo?: string) => {
    commit(changes, { undo });
    goOnFrom(performance.entry.key);
  };
  // The stored row, since the one in view holds a carried weight.
  const set = rowsOf(performance).find(({ id }) => id === current?.id);
  const isSkippable = set?.kind === 'work' && !set.validated;
  const isLight = logged.session.lightDay === true;
  const toggleLight = () => {
    commit(setLightDay(logbook, logged, !isLight));
    setScreenState({ drafts: {} });
  };
  const actions: (MenuAction | false | undefined)[] = [
    set && {
      label: `${isSkippable ? 'Skip' : 'Remove'} set ${numberOf(view, set)}`,
      icon: 'remove-circle-outline',
      onPress: () => skip(removeSet(set), set.validated ? 'Set removed' : undefined),
    },
    pendingRowsOf(performance).length > 0 && {
      label: 'Skip exercise',
      icon: 'play-skip-forward-outline',
      onPress: () => skip(skipExercise(performance)),
    },
    { label: 'Note', icon: 'create-outline', onPress: () => open('note') },
    { label: 'Add exercise', icon: 'add-circle-outline', onPress: () => open('add') },
    {
      label: 'Light day',
      subtitle: 'Lighter today, and the plan stays',
      icon: 'leaf-outline',
      selected: isLight,
      onPress: toggleLight,
    },
    { label: 'Short of time', icon: 'time-outline', onPress: () => open('time') },
    {
      label: 'Back to Today',
      subtitle: 'The session stays open',
      icon: 'chevron-back',
      onPress: goBack,
    },
  ];
  const shown = actions.flatMap((action) => action || []);
  return <Menu title={view.exercise.name} actions={shown} onClose={onClose} />;
}

const QUIET = { kind: 'text', tone: 'caption', compact: true } as const;

/** For when the day goes differently. */
export function ExerciseActions({ view }: { view: ExerciseView }) {
  const { logged, performance, rows } = view;
  const commit = useCommit();
  const [sheet, setSheet] = useState<SheetName>();
  const { skipped } = performance.entry;
  const onClose = () => setSheet(undefined);
  const add = () => commit(addSet(performance));
  return (
    <>
      {skipped && (
        <Inline spread>
          <Text tone="caption">{rows.length ? 'Ended early' : 'Skipped'}</Text>
          <Button
            kind="text"
            label="Restore"
            onPress={() => commit(restoreExercise(performance))}
          />
        </Inline>
      )}
      <Inline wrap gap="xl" style={styles.actions}>
        {!skipped && <Button {...QUIET} icon="add" label="Add set" onPress={add} />}
        <Button {...QUIET} icon="swap-horizontal" label="Swap" onPress={() => setSheet('swap')} />
        <Button
          {...QUIET}
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => setSheet('more')}
        />
      </Inline>
      {sheet === 'more' && <MoreMenu view={view} open={setSheet} onClose={onClose} />}
      {sheet === 'swap' && <SwapSheet view={view} onClose={onClose} />}
      {sheet === 'note' && <NoteSheet view={view} onClose={onClose} />}
      {sheet === 'time' && <TimeSheet view={view} onClose={onClose} />}
      {sheet === 'add' && <AddExercise logged={logged} onClose={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } });
