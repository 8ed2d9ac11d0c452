import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SetLog } from '@tracker/domain/schema/session';
import { storeSet } from '@tracker/domain/session/revise';
import { undoValidation } from '@tracker/domain/session/sets/sets';
import { steadyRamp } from '@tracker/domain/session/sets/warm-ups';
import { wordPlates } from '@tracker/domain/session/wording/wording';
import { formatAmount, formatSet } from '@tracker/domain/wording/loads';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Rows } from '@/components/layout/surface';
import { Sheet } from '@/components/overlays/sheet';
import { Span, Text } from '@/components/text';
import type { ExerciseView } from '@/screens/session/exercise/exercise-view';
import { useTurns } from '@/screens/session/exercise/use-turns';
import { useRevise } from '@/screens/session/use-revise';
import { haptics } from '@/services/haptics';
import { now } from '@/state/clock';
import { space } from '@/theme/tokens';
import { Check } from './check';

interface RampProps {
  view: ExerciseView;
  ramp: readonly SetLog[];
  onClose: () => void;
}

function RampSheet({ view, ramp, onClose }: RampProps) {
  const { logbook, logged, performance, exercise, screenState, unit } = view;
  const revise = useRevise(screenState.sessionId);
  const { show } = useTurns(screenState.sessionId);
  const open = ramp.filter(({ validated }) => !validated);
  const toggle = (set: SetLog) => {
    show(set.entryKey);
    if (set.validated) return revise(undoValidation(logbook, performance, set));
    revise(storeSet(logged, set, now()));
    haptics.tap();
    if (open.length === 1) onClose();
  };
  return (
    <Sheet title="Warm-up" fact={exercise.name} onClose={onClose}>
      <Rows>
        {ramp.map((set, position) => (
          <Row
            key={set.id}
            title={formatSet(set, unit, exercise.loading)}
            subtitle={wordPlates(logbook, exercise, set.weightKg)}
            trailing={
              <Check
                label={`Warm-up ${position + 1}`}
                checked={set.validated}
                isNext={set === open[0]}
                onPress={() => toggle(set)}
              />
            }
          />
        ))}
      </Rows>
    </Sheet>
  );
}

/** The ramp as one line, which is enough to follow it. Its sheet has the reps, plates and checks. */
export function WarmUp({ view }: { view: ExerciseView }) {
  const { logbook, performance, rows, unit } = view;
  const [isOpen, setOpen] = useState(false);
  const ramp = rows[0] ? steadyRamp(logbook, performance, rows[0]) : [];
  if (!ramp.length) return <View style={styles.none} />;
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.line}>
        <Text variant="aside" numberOfLines={1} style={styles.weights}>
          <Span tone="settled">Warm-up </Span>
          {ramp.map(({ weightKg }) => formatAmount(weightKg, unit)).join(', ')}
        </Text>
        {ramp.every(({ validated }) => validated) ? (
          <Icon name="checkmark" size={16} tone="done" label="Done" />
        ) : (
          <Icon name="chevron-forward" size={14} tone="caption" />
        )}
      </Touchable>
      {isOpen && <RampSheet view={view} ramp={ramp} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
  none: { height: space.sm },
  weights: { flexShrink: 1 },
});
