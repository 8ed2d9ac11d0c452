import { router, useLocalSearchParams } from 'expo-router';
import { liftPage, type LiftPage } from '@tracker/domain/coach/offers/lift-page';
import { wordStatus } from '@tracker/domain/coach/wording/advice';
import { explain } from '@tracker/domain/coach/wording/lift-page';
import { wordOutcome, wordPastOffer } from '@tracker/domain/coach/wording/offers';
import { wordPath } from '@tracker/domain/coach/wording/path';
import { plannedOf } from '@tracker/domain/logbook/plan';
import { formatDay } from '@tracker/domain/wording/dates';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stack';
import { Rows, Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useWordingContext } from '@/screens/coach/use-coach';
import { Goal } from '@/screens/goal/goal';
import { PerformanceRow } from '@/screens/progress/performance-row';
import { Slips } from '@/screens/history/slips';
import { useWishesFor } from '@/screens/today/use-day';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useLogbook } from '@/state/logbook';
import { Evidence } from './evidence';
import { hasChoices, LiftChoices } from './lift-choices';

function Lift({ page }: { page: LiftPage }) {
  const { advice, evidence, past } = page;
  const { exercise, planned, status } = advice;
  const context = useWordingContext(exercise);
  const { heading, text } = explain(page, context);
  const needsAction = status.kind === 'stalled' || status.kind === 'plateau';
  return (
    <Screen
      title={exercise.name}
      back="Back"
      fact={wordStatus(status, context)}
      factTone={needsAction ? 'coach' : undefined}
      footer={hasChoices(page) && <LiftChoices page={page} />}
    >
      <Slips days={page.slips} />
      {evidence.length > 0 && (
        <Rows>
          {evidence.map(({ performance }) => (
            <PerformanceRow
              key={`${performance.session.id}/${performance.entry.key}`}
              performance={performance}
              context={context}
            />
          ))}
        </Rows>
      )}
      {page.finding && <Evidence finding={page.finding} context={context} />}
      <Section title={heading}>
        <Column gap="md">
          <Text tone="settled">{text}</Text>
          <Surface>
            {wordPath(page, context).map(({ when, what, how, note }, place) => (
              <Row key={place} title={when} value={what} subtitle={note} detail={how} />
            ))}
          </Surface>
        </Column>
      </Section>
      <Goal exercise={exercise} />
      {past.length > 0 && (
        <Section title="Past suggestions">
          <Rows>
            {past.map((each) => (
              <Row
                key={each.decision.id}
                title={wordPastOffer(each.decision.offer, context)}
                subtitle={wordOutcome(each, context)}
                detail={formatDay(each.decision.date, context.today)}
              />
            ))}
          </Rows>
        </Section>
      )}
      <Rows>
        <Row
          title="Curve and records"
          chevron
          onPress={() => router.push(`/records/${exercise.id}`)}
        />
        <Row
          title="Edit the workout"
          chevron
          onPress={() => router.push(`/workout/${planned.workoutId}`)}
        />
      </Rows>
    </Screen>
  );
}

export function LiftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const today = useToday();
  const { allowed, openPaywall } = useFeature('progression');
  const planned = plannedOf(logbook, id);
  const wishes = useWishesFor(logbook, planned?.workoutId);
  const page = planned && liftPage(logbook, planned, today, wishes);

  if (!page) return <Screen title="Not in the plan" back="Back" />;
  if (allowed) return <Lift page={page} />;
  return (
    <Screen title={page.advice.exercise.name} back="Back">
      <Surface>
        <Row title="Status and suggestions" locked onPress={openPaywall} />
      </Surface>
    </Screen>
  );
}
