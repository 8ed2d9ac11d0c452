import { router } from 'expo-router';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { isJustAfterTest } from '@tracker/domain/program/schedule/place';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { useToday } from '@/state/clock';

/** A peak would start again after its test, which is seldom what the athlete wants. */
export function AfterTest({ logbook }: { logbook: Logbook }) {
  if (!isJustAfterTest(logbook, useToday())) return null;
  return (
    <Surface>
      <Row
        tone="coach"
        title="The test is behind you"
        subtitle="Go back to a saved program"
        chevron
        onPress={() => router.push('/programs')}
      />
    </Surface>
  );
}
