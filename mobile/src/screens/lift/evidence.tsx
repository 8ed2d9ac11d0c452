import type { LiftFinding } from '@tracker/domain/analysis/diagnosis';
import { explainFinding } from '@tracker/domain/coach/wording/findings';
import type { WordingContext } from '@tracker/domain/coach/wording/phrases';
import { LineChart } from '@/components/charts/line-chart';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stack';
import { Text } from '@/components/text';

const CHART_HEIGHT = 96;

/** What the log shows beside a lift that has stopped, in a sentence and a chart. */
export function Evidence({ finding, context }: { finding: LiftFinding; context: WordingContext }) {
  const { text, name, points } = explainFinding(finding, context);
  return (
    <Section title="What the log shows">
      <Column gap="md">
        <Text tone="settled">{text}</Text>
        {points.length > 1 && (
          <Column gap="xs">
            <Text variant="aside">{name}</Text>
            <LineChart
              label={`${name}: ${points.map(({ value }) => value).join(', ')}`}
              points={points}
              height={CHART_HEIGHT}
            />
          </Column>
        )}
      </Column>
    </Section>
  );
}
