import type { Change } from '@tracker/domain/schema/records';
import { setLightDay } from '@tracker/domain/session/day';
import { restoreExercise, skipExercise } from '@tracker/domain/session/exercises';
import { pendingRowsOf, rowsOf } from '@tracker/domain/session/rows';
import { addSet, removeSet } from '@tracker/domain/session/sets';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { useSteadyHandler } from '@/components/controls/memo-pressable';
import { Menu, type MenuAction } from '@/components/overlays/menu';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { goBack } from '@/components/layout/top-bar';
import { useCommit } from '@/state/commit';
import { space } from '@/theme/tokens';
import { AddExercise } from './add-exercise';
import { NoteSheet } from './note-sheet';
import { useMove } from '../place';
import { numberOf, type Stage } from '../sets/stage';
import { SwapSheet } from './swap-sheet';
import { TimeSheet } from './time-sheet';
import { useTurns } from './use-turns';

type SheetName = 'more' | 'swap' | 'note' | 'add' | 'time';

interface MoreMenuProps {
  stage: Stage;
  open: (sheet: SheetName) => void;
  onClose: () => void;
}

function MoreMenu({ stage, open, onClose }: MoreMenuProps) {
  const { logbook, logged, performance, current, place } = stage;
  const commit = useCommit();
  const move = useMove(place.sessionId);
  const { goOnFrom } = useTurns(place.sessionId);
  // What is skipped stays on screen, with Restore beside it.
  const skip = (changes: Change[], undo?: string) => {
    commit(changes, { undo });
    goOnFrom(performance.entry.key);
  };
  // The stored row, since the one on stage holds a carried weight.
  const set = rowsOf(performance).find(({ id }) => id === current?.id);
  const isSkippable = set?.kind === 'work' && !set.validated;
  const isLight = logged.session.lightDay === true;
  const toggleLight = () => {
    commit(setLightDay(logbook, logged, !isLight));
    move({ drafts: {} });
  };
  const actions: (MenuAction | false | undefined)[] = [
    set && {
      label: `${isSkippable ? 'Skip' : 'Remove'} set ${numberOf(stage, set)}`,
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
  return <Menu title={stage.exercise.name} actions={shown} onClose={onClose} />;
}

const QUIET = { kind: 'text', tone: 'caption', compact: true } as const;

interface ButtonsProps {
  mayAdd: boolean;
  onAdd: () => void;
  open: (sheet: SheetName) => void;
}

const Buttons = memo(function Buttons({ mayAdd, onAdd, open }: ButtonsProps) {
  return (
    <Inline wrap gap="xl" style={styles.actions}>
      {mayAdd && <Button {...QUIET} icon="add" label="Add set" onPress={onAdd} />}
      <Button {...QUIET} icon="swap-horizontal" label="Swap" onPress={() => open('swap')} />
      <Button {...QUIET} icon="ellipsis-horizontal" label="More" onPress={() => open('more')} />
    </Inline>
  );
});

/** For when the day goes differently. */
export function ExerciseActions({ stage }: { stage: Stage }) {
  const { logged, performance, rows } = stage;
  const commit = useCommit();
  const [sheet, setSheet] = useState<SheetName>();
  const { skipped } = performance.entry;
  const onClose = () => setSheet(undefined);
  const add = useSteadyHandler(() => commit(addSet(performance)));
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
      <Buttons mayAdd={!skipped} onAdd={add} open={setSheet} />
      {sheet === 'more' && <MoreMenu stage={stage} open={setSheet} onClose={onClose} />}
      {sheet === 'swap' && <SwapSheet stage={stage} onClose={onClose} />}
      {sheet === 'note' && <NoteSheet stage={stage} onClose={onClose} />}
      {sheet === 'time' && <TimeSheet stage={stage} onClose={onClose} />}
      {sheet === 'add' && <AddExercise logged={logged} onClose={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } });
