import { inAthletesUnit } from '@tracker/domain/reports/in-unit';
import { datedTitleOf, periodOf } from '@tracker/domain/reports/periods';
import { useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useLogbook } from '@/state/logbook';
import { Questions } from './questions';
import { SectionBody } from './section-body';

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const report = logbook.tables.report.get(id);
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
  const {
    place,
    verdict,
    sections,
    questions = [],
    byline,
  } = inAthletesUnit(logbook, report.content);
  const period = periodOf(report);
  const title = datedTitleOf(period, today);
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
      {place && <Text variant="aside">{place}</Text>}
      <Text variant="intro">{verdict}</Text>
      {sections.map((section) => (
        <Section key={section.heading} title={section.heading}>
          <SectionBody section={section} period={period} />
        </Section>
      ))}
      {questions.length > 0 && <Questions questions={questions} period={period} />}
      <Text variant="aside">{byline}</Text>
    </Screen>
  );
}
