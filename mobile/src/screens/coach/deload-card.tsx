import { View } from 'react-native';
import type { DeloadAdvice } from '@tracker/domain/coach/remedies/deload';
import { wordFatigue } from '@tracker/domain/coach/wording/day';
import { DELOAD_WORDS } from '@tracker/domain/coach/wording/offers';
import { Button } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { Answered } from './answered';
import { useAnswers } from './use-coach';

export function DeloadCard({ advice: { offer, fatigue, decision } }: { advice: DeloadAdvice }) {
  const { accept, decline } = useAnswers();
  return (
    <Surface padded role="group" aria-label="Deload">
      <View>
        <Text variant="item">Deload</Text>
        {fatigue && (
          <Text variant="aside" tone={decision ? 'caption' : 'coach'}>
            {wordFatigue(fatigue)}
          </Text>
        )}
        <Text variant="aside">{DELOAD_WORDS.detail}</Text>
      </View>
      {decision ? (
        <Answered decision={decision} subject="the deload" />
      ) : (
        <Inline wrap>
          <Button compact label={DELOAD_WORDS.accept} onPress={() => accept(offer)} />
          <Button compact kind="secondary" label="Not now" onPress={() => decline(offer)} />
        </Inline>
      )}
    </Surface>
  );
}
