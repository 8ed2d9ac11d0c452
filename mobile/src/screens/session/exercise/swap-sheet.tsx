import { useState } from 'react';
import type { Exercise } from '@tracker/domain/schema/exercise';
import {
  hasSetsToHandOver,
  holderOf,
  replacementFor,
  swapChoices,
  swapForGood,
  swapForToday,
  takenExerciseIds,
} from '@tracker/domain/session/exercises/swap';
import { isPending } from '@tracker/domain/session/sets/rows';
import { plannedFor } from '@tracker/domain/session/targets/targets';
import { wordReplacement } from '@tracker/domain/session/wording/wording';
import { formatSets } from '@tracker/domain/wording/loads';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Rows } from '@/components/layout/surface';
import { Sheet } from '@/components/overlays/sheet';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { useRevise } from '@/screens/session/use-revise';
import type { ExerciseView } from './exercise-view';
import { useTurns } from './use-turns';

const SHOWN = 5;

/** An alternative, with the set that it would start at. */
function optionFor(
  { logbook, logged, performance, exercise: old, unit }: ExerciseView,
  exercise: Exercise,
) {
  const { entry, rows } = replacementFor(logbook, logged, performance, exercise.id);
  return {
    exercise,
    firstSet: formatSets(rows.filter(isPending).slice(0, 1), unit, exercise.loading),
    source: wordReplacement(logbook, old, entry),
  };
}

export function SwapSheet({ view, onClose }: { view: ExerciseView; onClose: () => void }) {
  const { logbook, logged, performance, exercise, screenState } = view;
  const revise = useRevise(screenState.sessionId);
  const { show, readSession } = useTurns(screenState.sessionId);
  const taken = takenExerciseIds(logbook, logged, performance);
  const isFree = ({ id }: Exercise) => !taken.includes(id);
  const [ranked] = useState(() => swapChoices(logbook, logged, performance));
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
    revise(swap(logbook, logged, performance, chosen.id), undo);
    const holder = holderOf(readSession() ?? logged, performance);
    if (holder) show(holder.entry.key);
  };

  const footer = (
    <>
      {hasSetsToHandOver(performance) && (
        <Button label="Swap for today" disabled={!chosen} onPress={swapWith(swapForToday)} />
      )}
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
        accepts={isFree}
        onPick={addOption}
        onClose={() => setSearching(false)}
      />
    </Sheet>
  );
}
