import { rankSwaps } from '@tracker/domain/program/edit/swaps';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { freeKey } from '@tracker/domain/session/exercises';
import {
  plannedFor,
  replacementFor,
  swapForGood,
  swapForToday,
} from '@tracker/domain/session/swap';
import { wordReplacement } from '@tracker/domain/session/wording';
import { formatSets } from '@tracker/domain/wording/loads';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/overlays/sheet';
import { Rows } from '@/components/layout/surface';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { useCommit } from '@/state/commit';
import type { ExerciseView } from './exercise-view';
import { useTurns } from './use-turns';

const SHOWN = 5;

/** An alternative, with the set that it would start at. */
function optionFor(
  { logbook, performance, exercise: old, unit }: ExerciseView,
  exercise: Exercise,
) {
  const { entry, rows } = replacementFor(logbook, performance, exercise.id);
  return {
    exercise,
    firstSet: formatSets(rows.slice(0, 1), unit, exercise.loading),
    source: wordReplacement(logbook, old, entry),
  };
}

export function SwapSheet({ view, onClose }: { view: ExerciseView; onClose: () => void }) {
  const { logbook, logged, performance, exercise, screenState } = view;
  const commit = useCommit();
  const { show } = useTurns(screenState.sessionId);
  const [ranked] = useState(() => rankSwaps(logbook, exercise));
  const [options, setOptions] = useState(() =>
    ranked.slice(0, SHOWN).map((other) => optionFor(view, other)),
  );
  const [chosen, setChosen] = useState(ranked[0]);
  const [isSearching, setSearching] = useState(false);

  const addOption = (found: Exercise) => {
    const others = options.filter((option) => option.exercise.id !== found.id);
    setOptions([optionFor(view, found), ...others]);
    setChosen(found);
  };
  const swapWith = (swap: typeof swapForToday) => () => {
    if (!chosen) return;
    onClose();
    const undo = swap === swapForGood ? 'Program changed' : undefined;
    commit(swap(logbook, performance, chosen.id), { undo });
    show(freeKey(logged.session));
  };

  const footer = (
    <>
      <Button label="Swap for today" disabled={!chosen} onPress={swapWith(swapForToday)} />
      {plannedFor(logbook, performance.entry) && (
        <Button
          kind="secondary"
          label="Swap for good"
          disabled={!chosen}
          onPress={swapWith(swapForGood)}
        />
      )}
    </>
  );
  return (
    <Sheet title="Swap" fact={exercise.name} onClose={onClose} footer={footer}>
      <Rows>
        {options.map((option) => {
          const isChosen = option.exercise.id === chosen?.id;
          return (
            <Row
              key={option.exercise.id}
              role="radio"
              aria-checked={isChosen}
              title={option.exercise.name}
              subtitle={option.source}
              value={option.firstSet}
              leading={
                <Icon
                  name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                  tone={isChosen ? 'text' : 'caption'}
                />
              }
              onPress={() => setChosen(option.exercise)}
            />
          );
        })}
        <Row
          title="All exercises"
          leading={<Icon name="search" />}
          onPress={() => setSearching(true)}
        />
      </Rows>
      <ExercisePicker
        visible={isSearching}
        title="Swap for"
        suggested={ranked}
        onPick={addOption}
        onClose={() => setSearching(false)}
      />
    </Sheet>
  );
}
