import { listOf } from '@tracker/domain/wording/text';
import { StyleSheet, View } from 'react-native';
import type { Advice } from '@tracker/domain/coach/offers/advice';
import { offerLabel } from '@tracker/domain/coach/wording/offers';
import { Button } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { Rows, Surface } from '@/components/layout/surface';
import { AdviceRow } from '@/screens/coach/advice-card';
import { Answered } from '@/screens/coach/answered';
import { useAnswers, useWordingContext } from '@/screens/coach/use-coach';
import { space } from '@/theme/tokens';

/** One button for every step in the list, and then the way back from it. */
function Answer({ advices }: { advices: readonly Advice[] }) {
  const { acceptAll, undoAll } = useAnswers();
  const waiting = advices.filter(({ state }) => state === 'waiting');
  const accepted = advices.flatMap(
    ({ state, decision }) => (state === 'accepted' && decision) || [],
  );
  const [first] = waiting;
  const context = useWordingContext((first ?? (advices[0] as Advice)).exercise);
  if (first?.suggestion)
    return (
      <Inline style={styles.answer}>
        <Button
          compact
          label={waiting.length > 1 ? 'Accept all' : offerLabel(first.suggestion, context)}
          onPress={() => acceptAll(waiting)}
        />
      </Inline>
    );
  const [decision] = accepted;
  const subject = listOf(
    advices.filter(({ state }) => state === 'accepted').map(({ exercise }) => exercise.name),
  );
  return (
    decision && (
      <View style={styles.answer}>
        <Answered decision={decision} subject={subject} onUndo={() => undoAll(accepted)} />
      </View>
    )
  );
}

/** Lifts with nothing to choose, in one list. Those that earned their usual step share one button. */
export function OrdinarySteps({ advices }: { advices: readonly Advice[] }) {
  if (!advices.length) return null;
  const steps = advices.filter(({ isOrdinary }) => isOrdinary);
  return (
    <Surface>
      <View>
        <Rows>
          {advices.map((advice) => (
            <View key={advice.planned.id} role="group" aria-label={advice.exercise.name}>
              <AdviceRow advice={advice} />
            </View>
          ))}
        </Rows>
        {steps.length > 0 && <Answer advices={steps} />}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({ answer: { paddingBottom: space.md } });
