import { datedTitleOf, periodOf } from '@tracker/domain/reports/periods';
import type { ReportLift, ReportSection } from '@tracker/domain/schema/report';
import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/controls/button';
import { Sparkline } from '@/components/charts/sparkline';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Rows, Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useLogbookSelector } from '@/state/logbook';
import { ActionRow } from './action-row';
import { Prose } from './prose';

function LiftLine({ exerciseId, name, lines, sparkline }: ReportLift) {
  return (
    <Row
      title={name}
      subtitle={lines.join('\n')}
      accessory={sparkline.length > 1 && <Sparkline values={sparkline} />}
      onPress={() => router.push(`/records/${exerciseId}`)}
    />
  );
}

function Part({ heading, actions = [], lifts = [], body }: ReportSection) {
  return (
    <Section title={heading}>
      {actions.length > 0 && (
        <Surface>
          {actions.map((action) => (
            <ActionRow key={action.title} action={action} />
          ))}
        </Surface>
      )}
      {lifts.length > 0 && (
        <Rows>
          {lifts.map((lift, place) => (
            <LiftLine key={place} {...lift} />
          ))}
        </Rows>
      )}
      {body !== '' && <Prose markdown={body} />}
    </Section>
  );
}

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useLogbookSelector(({ tables }) => tables.report.get(id));
  const { allowed, openPaywall } = useFeature('monthlyReport');
  const today = useToday();

  if (!report?.content)
    return (
      <Screen title="Report" back="Reports">
        <Empty
          title="This report is not here"
          message="The Reports tab shows those that are ready."
        />
      </Screen>
    );
  const { verdict, sections, byline } = report.content;
  const title = datedTitleOf(periodOf(report), today);
  if (!allowed)
    return (
      <Screen title={title} back="Reports">
        <Empty
          title="Reports come with Pro"
          message="This one is kept for when you subscribe again."
        >
          <Button label="See plans" locked onPress={openPaywall} />
        </Empty>
      </Screen>
    );
  return (
    <Screen title={title} back="Reports">
      <Text variant="intro">{verdict}</Text>
      {sections.map((section) => (
        <Part key={section.heading} {...section} />
      ))}
      <Text variant="aside">{byline}</Text>
    </Screen>
  );
}
