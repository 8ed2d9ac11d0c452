import type { Advice } from '@tracker/domain/coach/offers/advice';
import { awaitsAnswer } from '@tracker/domain/coach/offers/answers';
import { advisedOffer } from '@tracker/domain/coach/offers/decide';
import { editsPlan } from '@tracker/domain/coach/offers/plan-edit';
import { wordNext, wordOutlook } from '@tracker/domain/coach/wording/advice';
import { declineLabel, offerLabel } from '@tracker/domain/coach/wording/offers';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import { formatLoad } from '@tracker/domain/wording/loads';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';
import { Answered } from './answered';
import { MarkedLoad } from './marked-load';
import { useAnswers, useWordingContext } from './use-coach';

/** The standard suggestion first, then the coach's one alternative. */
function Choices({ advice, onWhy }: { advice: Advice; onWhy: () => void }) {
  const { suggestion, alternative, alternativeReason, loadableKg } = advice;
  const context = useWordingContext(advice.exercise);
  const { accept, decline } = useAnswers();
  // An alternative that leaves the plan alone is already the way to decline.
  const keepsPlan = alternative && !editsPlan(alternative);
  const advised = advisedOffer(advice);
  return (
    <>
      {loadableKg !== undefined && (
        <Text variant="aside">{`Nearest loadable ${formatLoad(loadableKg, context.unit, context.loading)}`}</Text>
      )}
      {alternativeReason && (
        <Text variant="aside" tone="coach">
          {wordReason(alternativeReason, context)}
        </Text>
      )}
      <Inline wrap>
        {suggestion && (
          <Button
            compact
            kind={advised === suggestion ? 'primary' : 'secondary'}
            label={offerLabel(suggestion, context)}
            onPress={() => accept(suggestion)}
          />
        )}
        {alternative && (
          <Button
            compact
            kind={advised === alternative ? 'primary' : 'secondary'}
            label={offerLabel(alternative, context)}
            onPress={() => accept(alternative)}
          />
        )}
        {suggestion && !keepsPlan && (
          <Button
            compact
            kind="secondary"
            label={declineLabel(suggestion, context)}
            onPress={() => decline(suggestion)}
          />
        )}
        {!suggestion && <Button compact kind="secondary" label="Why" onPress={onWhy} />}
      </Inline>
    </>
  );
}

interface AdviceProps {
  advice: Advice;
  onLeave?: () => void;
}

function openLift({ advice, onLeave }: AdviceProps) {
  onLeave?.();
  router.push(`/lift/${advice.planned.id}`);
}

/** What to lift next time, and why. */
export function AdviceRow(props: AdviceProps) {
  const { advice } = props;
  const { exercise, reason } = advice;
  const context = useWordingContext(exercise);
  return (
    <Row
      title={exercise.name}
      value={<MarkedLoad text={wordNext(advice, context)} change={advice.change} />}
      subtitle={wordReason(reason, context)}
      subtitleTone={reason.kind === 'slip' ? 'coach' : undefined}
      detail={wordOutlook(advice, context)}
      onPress={() => openLift(props)}
    />
  );
}

/** The same with the choice that there is to make. */
export function AdviceCard(props: AdviceProps) {
  const { advice } = props;
  const { exercise, state, decision } = advice;
  const foot = decision ? (
    <Answered decision={decision} subject={exercise.name} />
  ) : (
    awaitsAnswer(state) && <Choices advice={advice} onWhy={() => openLift(props)} />
  );
  return (
    <Surface role="group" aria-label={exercise.name}>
      <View>
        <AdviceRow {...props} />
        {foot && <View style={styles.foot}>{foot}</View>}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({ foot: { paddingBottom: space.md, gap: space.xxs } });
