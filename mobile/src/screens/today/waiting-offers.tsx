import { listOf } from '@tracker/domain/wording/text';
import { useState } from 'react';
import { adviceNow } from '@tracker/domain/coach/offers/advice';
import { isRoutine } from '@tracker/domain/coach/offers/decide';
import { deloadAdvice } from '@tracker/domain/coach/remedies/deload';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { plannedOf } from '@tracker/domain/logbook/plan';
import { waitingOffers } from '@tracker/domain/today/preview';
import { countOf } from '@tracker/domain/wording/numbers';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Sheet } from '@/components/overlays/sheet';
import { AdviceCard } from '@/screens/coach/advice-card';
import { DeloadCard } from '@/screens/coach/deload-card';
import { useAnswers } from '@/screens/coach/use-coach';
import { useToday } from '@/state/clock';

type Groups = ReturnType<typeof waitingOffers>;

/** It lists the offers that were waiting when it opened, so that one just answered can be undone. */
function OffersSheet({
  logbook,
  opened,
  onClose,
}: {
  logbook: Logbook;
  opened: Groups;
  onClose: () => void;
}) {
  const today = useToday();
  const { acceptAll } = useAnswers();
  const groups = opened.map(({ workout, advices }) => ({
    workout,
    advices: advices.flatMap(({ planned }) => {
      const current = plannedOf(logbook, planned.id);
      return current ? adviceNow(logbook, current, today) : [];
    }),
  }));
  const all = groups.flatMap(({ advices }) => advices);
  const canAccept = all.some(isRoutine);
  return (
    <Sheet
      title="Suggestions"
      onClose={onClose}
      footer={
        <Button
          label={canAccept ? 'Accept all' : 'Done'}
          onPress={canAccept ? () => acceptAll(all) : onClose}
        />
      }
    >
      {groups.map(({ workout, advices }) => (
        <Section quiet key={workout.id} title={workout.name}>
          {advices.map((advice) => (
            <AdviceCard key={advice.planned.id} advice={advice} onLeave={onClose} />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}

/** Every unanswered offer, of any workout. */
export function WaitingOffers({ logbook }: { logbook: Logbook }) {
  const today = useToday();
  const [opened, setOpened] = useState<Groups>();
  const groups = waitingOffers(logbook, today);
  const deload = deloadAdvice(logbook, today);
  const count = groups.flatMap(({ advices }) => advices).length;
  // The athlete's own deload answers no offer, and the day's notice tells of it.
  const isDeloadNews = deload?.fatigue && (deload.decision?.date ?? today) === today;
  return (
    <>
      {isDeloadNews && <DeloadCard advice={deload} />}
      {count > 0 && (
        <Surface>
          <Row
            tone="coach"
            title={`${countOf(count, 'suggestion')} waiting`}
            chevron
            onPress={() => setOpened(groups)}
            aria-label={`${countOf(count, 'suggestion')} waiting for ${listOf(groups.map(({ workout }) => workout.name))}`}
          />
        </Surface>
      )}
      {opened && (
        <OffersSheet logbook={logbook} opened={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
