import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { compact, lastOf } from '@tracker/domain/collections';
import { liftedSets } from '@tracker/domain/logbook/sets';
import type { Change } from '@tracker/domain/schema/records';
import {
  restoreExercise,
  setHurt,
  skipExercise,
} from '@tracker/domain/session/exercises/exercises';
import { hasSetsToHandOver } from '@tracker/domain/session/exercises/swap';
import { hasTarget, pendingRowsOf, rowsOf } from '@tracker/domain/session/sets/rows';
import { addDropSet, addSet, markDropSet, removeSet } from '@tracker/domain/session/sets/sets';
import { setLightDay } from '@tracker/domain/session/targets/light-day';
import { plannedFor } from '@tracker/domain/session/targets/targets';
import { isUntimed } from '@tracker/domain/session/times';
import { Button } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { goBack } from '@/components/layout/top-bar';
import { Menu, type MenuAction } from '@/components/overlays/menu';
import { Text } from '@/components/text';
import { useRest } from '@/screens/session/rest/use-rest';
import { EffortSheet } from '@/screens/session/sets/effort';
import { useRevise } from '@/screens/session/use-revise';
import { space } from '@/theme/tokens';
import { AddExercise } from './add-exercise';
import { numberOf, type ExerciseView } from './exercise-view';
import { NoteSheet } from './note-sheet';
import { SwapSheet } from './swap-sheet';
import { TimeSheet } from './time-sheet';
import { useTurns } from './use-turns';

type SheetName = 'more' | 'swap' | 'note' | 'effort' | 'add' | 'time';

interface MoreMenuProps {
  view: ExerciseView;
  open: (sheet: SheetName) => void;
  onClose: () => void;
}

/** The lifted set in the fields, or else the exercise's last. */
const ratedSetOf = ({ current, performance }: ExerciseView) =>
  current?.validated ? current : lastOf(liftedSets(performance));

function MoreMenu({ view, open, onClose }: MoreMenuProps) {
  const { logged, performance, current, screenState } = view;
  const { entry } = performance;
  const revise = useRevise(screenState.sessionId);
  const rest = useRest(screenState.sessionId);
  const { show, goOnFrom } = useTurns(screenState.sessionId);
  // What is skipped stays on screen, with Restore beside it.
  const skip = (changes: Change[], undo?: string) => {
    revise(changes, undo);
    goOnFrom(entry.key);
  };
  // The stored row, since the one in view holds a carried weight.
  const set = rowsOf(performance).find(({ id }) => id === current?.id);
  const rated = ratedSetOf(view);
  const hasSetsLeft = pendingRowsOf(performance).length > 0;
  const isLight = logged.session.lightDay === true;
  const drop = () => {
    revise(addDropSet(performance));
    show(entry.key);
    if (!hasSetsLeft) rest.stop();
  };
  const actions = compact<MenuAction>([
    set && {
      label: `${hasTarget(set) && !set.validated ? 'Skip' : 'Remove'} set ${numberOf(view, set)}`,
      icon: 'remove-circle-outline',
      onPress: () => skip(removeSet(set), set.validated ? 'Set removed' : undefined),
    },
    rated && {
      label: `Effort of set ${numberOf(view, rated)}`,
      icon: 'speedometer-outline',
      onPress: () => open('effort'),
    },
    set && !hasTarget(set)
      ? {
          label: 'Drop set',
          icon: 'trending-down',
          selected: set.kind === 'drop',
          onPress: () => revise(markDropSet(set, set.kind !== 'drop')),
        }
      : !entry.skipped && { label: 'Add drop set', icon: 'trending-down', onPress: drop },
    hasSetsLeft && {
      label: 'Skip exercise',
      icon: 'play-skip-forward-outline',
      onPress: () => skip(skipExercise(performance)),
    },
    {
      label: 'It hurt',
      icon: 'bandage-outline',
      selected: entry.hurt,
      onPress: () => revise(setHurt(performance, !entry.hurt)),
    },
    { label: 'Note', icon: 'create-outline', onPress: () => open('note') },
    { label: 'Add exercise', icon: 'add-circle-outline', onPress: () => open('add') },
    {
      label: 'Light day',
      subtitle: 'Lighter today, and the plan stays',
      icon: 'leaf-outline',
      selected: isLight,
      onPress: () => revise(setLightDay(logged, !isLight)),
    },
    !isUntimed(logged.session) && {
      label: 'Short of time',
      icon: 'time-outline',
      onPress: () => open('time'),
    },
    {
      label: 'Back to Today',
      subtitle: 'The session stays open',
      icon: 'chevron-back',
      onPress: goBack,
    },
  ]);
  return <Menu title={view.exercise.name} actions={actions} onClose={onClose} />;
}

const QUIET = { kind: 'text', tone: 'caption', compact: true } as const;

/** For when the day goes differently. */
export function ExerciseActions({ view }: { view: ExerciseView }) {
  const { logbook, logged, performance, rows } = view;
  const revise = useRevise(logged.session.id);
  const rated = ratedSetOf(view);
  const maySwap = hasSetsToHandOver(performance) || plannedFor(logbook, performance.entry);
  const [sheet, setSheet] = useState<SheetName>();
  const { skipped } = performance.entry;
  const onClose = () => setSheet(undefined);
  const add = () => revise(addSet(performance));
  return (
    <>
      {skipped && (
        <Inline spread>
          <Text tone="caption">{rows.length ? 'Ended early' : 'Skipped'}</Text>
          <Button
            kind="text"
            label="Restore"
            onPress={() => revise(restoreExercise(performance))}
          />
        </Inline>
      )}
      <Inline wrap gap="xl" style={styles.actions}>
        {!skipped && <Button {...QUIET} icon="add" label="Add set" onPress={add} />}
        {maySwap && (
          <Button {...QUIET} icon="swap-horizontal" label="Swap" onPress={() => setSheet('swap')} />
        )}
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
      {sheet === 'effort' && rated && <EffortSheet view={view} set={rated} onClose={onClose} />}
      {sheet === 'time' && <TimeSheet view={view} onClose={onClose} />}
      {sheet === 'add' && <AddExercise logged={logged} onClose={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } });
