import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { EFFORT_SCALES, type EffortScale } from '@tracker/domain/schema/athlete';
import type { SetLog } from '@tracker/domain/schema/session';
import {
  EFFORT_CHOICES,
  effortFigure,
  effortScaleFor,
  effortScaleOf,
  setEffortScale,
} from '@tracker/domain/session/sets/effort';
import { performanceOf } from '@tracker/domain/session/sets/rows';
import { setRepsLeft } from '@tracker/domain/session/sets/sets';
import { formatSet } from '@tracker/domain/wording/loads';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Chips } from '@/components/controls/chips';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/text';
import { numberOf, type ExerciseView } from '../exercise/exercise-view';
import { useSetScreenState } from '../screen-state';
import { useRevise } from '../use-revise';

const SCALE_NAMES: Record<EffortScale, string> = { repsLeft: 'Reps left', rpe: 'RPE' };
const SCALES = EFFORT_SCALES.map((value) => ({ value, label: SCALE_NAMES[value] }));

const optionsOn = (scale: EffortScale) =>
  EFFORT_CHOICES[scale].map((value) => ({ value, label: effortFigure(value, scale) }));

interface EffortProps {
  view: ExerciseView;
  set: SetLog;
}

/** A new rating may call for another offer, so the set's last one no longer counts as answered. */
function useRate({ view: { screenState }, set }: EffortProps) {
  const revise = useRevise(screenState.sessionId);
  const setScreenState = useSetScreenState(screenState.sessionId);
  return (repsLeft?: number) => {
    revise(setRepsLeft(set, repsLeft));
    setScreenState({ answered: screenState.answered.filter((id) => id !== set.id) });
  };
}

/** One optional tap. */
export function EffortPrompt({ view, set }: EffortProps) {
  const { logbook, logged } = view;
  const rate = useRate({ view, set });
  const scale = effortScaleFor(logbook, performanceOf(logged, set.entryKey), set);
  return (
    <View>
      <Text variant="aside" numberOfLines={1}>
        {SCALE_NAMES[scale]}, {exerciseOf(logbook, set.exerciseId).name}
      </Text>
      <Chips
        scroll={scale === 'rpe'}
        label={SCALE_NAMES[scale]}
        options={optionsOn(scale)}
        value={set.repsLeft}
        onChange={rate}
      />
    </View>
  );
}

/** Rates any lifted set. The scale that is chosen here stays. */
export function EffortSheet({ view, set, onClose }: EffortProps & { onClose: () => void }) {
  const { logbook, logged, exercise, unit } = view;
  const revise = useRevise(logged.session.id);
  const rate = useRate({ view, set });
  const scale = effortScaleOf(logbook);
  const choose = (repsLeft?: number) => {
    rate(repsLeft);
    onClose();
  };
  return (
    <Sheet
      title={`Effort of set ${numberOf(view, set)}`}
      fact={formatSet(set, unit, exercise.loading)}
      onClose={onClose}
      footer={
        set.repsLeft !== undefined && (
          <Button kind="secondary" label="Clear" onPress={() => choose()} />
        )
      }
    >
      <Chips
        tabs
        fill
        label="Scale"
        options={SCALES}
        value={scale}
        onChange={(chosen) => revise(setEffortScale(logbook, chosen))}
      />
      <Chips
        label={SCALE_NAMES[scale]}
        options={optionsOn(scale)}
        value={set.repsLeft}
        onChange={choose}
      />
    </Sheet>
  );
}
