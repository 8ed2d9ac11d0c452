import { sessionAdvice, type Advice } from '@tracker/domain/coach/offers/advice';
import { isRoutine } from '@tracker/domain/coach/offers/decide';
import { deloadAdvice } from '@tracker/domain/coach/remedies/deload';
import { work } from '@tracker/domain/coach/wording/phrases';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { AdviceCard } from '@/screens/coach/advice-card';
import { DeloadCard } from '@/screens/coach/deload-card';
import { useAnswers, useWordingContext } from '@/screens/coach/use-coach';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { size } from '@/theme/tokens';

interface NextTimeProps {
  logbook: Logbook;
  sessionId: string;
}

function StandingRow({ advice: { exercise, next } }: { advice: Advice }) {
  const context = useWordingContext(exercise);
  return (
    <View role="group" aria-label={exercise.name}>
      <Row title={exercise.name} value={work(next, context)} />
    </View>
  );
}

function Suggestions({ logbook, sessionId }: NextTimeProps) {
  const today = useToday();
  const { acceptAll } = useAnswers();
  const advices = sessionAdvice(logbook, sessionId, today);
  const deload = deloadAdvice(logbook, today);
  if (!advices.length) return null;

  const isAllReduced = advices.every(
    ({ reason, state }) => reason.kind === 'reducedDay' && state === 'none',
  );
  const action = (
    <View style={styles.action}>
      {advices.filter(isRoutine).length > 1 && (
        <Button compact kind="secondary" label="Accept all" onPress={() => acceptAll(advices)} />
      )}
    </View>
  );
  return (
    <Section quiet title="Next time" trailing={action}>
      {deload?.offer.source.id === sessionId && <DeloadCard advice={deload} />}
      {isAllReduced ? (
        <>
          <Text variant="aside">After a reduced day the plan stays.</Text>
          <Surface>
            {advices.map((advice) => (
              <StandingRow key={advice.planned.id} advice={advice} />
            ))}
          </Surface>
        </>
      ) : (
        advices.map((advice) => <AdviceCard key={advice.planned.id} advice={advice} />)
      )}
    </Section>
  );
}

export function NextTime(props: NextTimeProps) {
  const { allowed, openPaywall } = useFeature('progression');
  if (allowed) return <Suggestions {...props} />;
  return (
    <Section quiet title="Next time">
      <Surface>
        <Row title="What to lift next" subtitle="With Pro and Elite" locked onPress={openPaywall} />
      </Surface>
    </Section>
  );
}

// The cards stay put when the button goes.
const styles = StyleSheet.create({ action: { minHeight: size.target } });
