import { sessionAdvice, type Advice } from '@tracker/domain/coach/offers/advice';
import { hasChoice } from '@tracker/domain/coach/offers/decide';
import { deloadAdvice } from '@tracker/domain/coach/remedies/deload';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { AdviceCard } from '@/screens/coach/advice-card';
import { DeloadCard } from '@/screens/coach/deload-card';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { AfterReducedDay } from './after-reduced-day';
import { OrdinarySteps } from './ordinary-steps';

interface NextTimeProps {
  logbook: Logbook;
  sessionId: string;
}

/** The usual steps, then the real choices, then what stays. */
function Steps({ advices }: { advices: readonly Advice[] }) {
  const others = advices.filter(({ isOrdinary }) => !isOrdinary);
  return (
    <>
      <OrdinarySteps advices={advices.filter(({ isOrdinary }) => isOrdinary)} />
      {others.filter(hasChoice).map((advice) => (
        <AdviceCard key={advice.planned.id} advice={advice} />
      ))}
      <OrdinarySteps advices={others.filter((advice) => !hasChoice(advice))} />
    </>
  );
}

function Suggestions({ logbook, sessionId }: NextTimeProps) {
  const today = useToday();
  const advices = sessionAdvice(logbook, sessionId, today);
  const deload = deloadAdvice(logbook, today);
  if (!advices.length) return null;
  const wasReduced = advices.every(
    ({ reason, state }) => reason.kind === 'reducedDay' && state === 'none',
  );
  return (
    <Section quiet title="Next time">
      {deload?.offer.source.id === sessionId && <DeloadCard advice={deload} />}
      {wasReduced ? <AfterReducedDay advices={advices} /> : <Steps advices={advices} />}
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
