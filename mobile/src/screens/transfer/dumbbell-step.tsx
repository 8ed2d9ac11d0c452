import type { DumbbellLift } from '@tracker/domain/transfer/import/pairs';
import { wordDumbbells } from '@tracker/domain/transfer/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { ListScreen } from '@/components/layout/screen';
import { Inline } from '@/components/layout/stack';
import { SwitchRow } from '@/components/controls/switch-row';
import { Text } from '@/components/text';
import { useUnit } from '@/state/logbook';

interface DumbbellStepProps {
  lifts: readonly DumbbellLift[];
  onAnswer: (changed: readonly DumbbellLift[]) => void;
  onBack: () => void;
  footer: ReactNode;
}

export function DumbbellStep({ lifts, onAnswer, onBack, footer }: DumbbellStepProps) {
  const unit = useUnit();
  const answerAll = (isPair: boolean) => onAnswer(lifts.map((lift) => ({ ...lift, isPair })));
  return (
    <ListScreen
      title="Dumbbells"
      fact="Which did you log as the pair’s total?"
      back="Exercises"
      onBack={onBack}
      footer={footer}
      list={{
        data: lifts,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <SwitchRow
            title={item.name}
            subtitle={wordDumbbells(item, unit)}
            value={item.isPair}
            onChange={(isPair) => onAnswer([{ ...item, isPair }])}
          />
        ),
      }}
    >
      <Text tone="settled">This app logs the weight of one dumbbell, so those are halved.</Text>
      <Inline>
        <Button compact kind="secondary" label="All" onPress={() => answerAll(true)} />
        <Button compact kind="secondary" label="None" onPress={() => answerAll(false)} />
      </Inline>
    </ListScreen>
  );
}
