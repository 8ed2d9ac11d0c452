import type { Period } from '@tracker/domain/reports/periods';
import type { ReportSection } from '@tracker/domain/schema/report';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Section } from '@/components/layout/section';
import { Inline } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { SectionBody } from './section-body';

interface QuestionsProps {
  questions: readonly ReportSection[];
  period: Period;
}

/** Their answers came with the report, so they need no connection. */
export function Questions({ questions, period }: QuestionsProps) {
  const [asked, setAsked] = useState<string>();
  const answer = questions.find(({ heading }) => heading === asked);
  return (
    <Section title="Questions">
      <Inline wrap>
        {questions.map(({ heading }) => (
          <Button
            key={heading}
            compact
            kind="secondary"
            label={heading}
            style={styles.chip}
            onPress={() => setAsked(heading)}
          />
        ))}
      </Inline>
      {answer && (
        <Sheet title={answer.heading} onClose={() => setAsked(undefined)}>
          <SectionBody section={answer} period={period} isInSheet />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });
