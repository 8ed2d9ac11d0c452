import { testIn } from '@tracker/domain/analysis/test-day';
import { minutesOf } from '@tracker/domain/logbook/sessions';
import { unloadedWorkOf, volumeChangeOf, volumeOf } from '@tracker/domain/analysis/volume';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { programOf } from '@tracker/domain/logbook/plan';
import { unitOf } from '@tracker/domain/logbook/settings';
import { formatMinutes } from '@tracker/domain/wording/dates';
import { formatWeight } from '@tracker/domain/wording/loads';
import { formatChange, formatNumber } from '@tracker/domain/wording/numbers';
import { View } from 'react-native';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';

function Tally({ value, caption }: { value: string; caption: string }) {
  return (
    <View accessible>
      <Text variant="reading">{value}</Text>
      <Text variant="aside">{caption}</Text>
    </View>
  );
}

/** Duration and volume, or on a test day the total. */
export function SessionFigures({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const minutes = minutesOf(logged.session);
  const volumeKg = volumeOf(logbook, logged);
  const work = unloadedWorkOf(logged);
  const change = volumeChangeOf(logbook, logged);
  const { round } = logged.session;
  const since =
    round && programOf(logbook, round.programId).weeks.length > 1 ? ' on last cycle' : '';
  const totalKg = testIn(logbook, logged)?.totalKg;
  return (
    <Inline gap="xxl" wrap>
      {minutes !== undefined && (
        <Tally value={formatMinutes(Math.max(1, minutes))} caption="Duration" />
      )}
      {totalKg ? (
        <Tally value={formatWeight(totalKg, unitOf(logbook), 1)} caption="Total" />
      ) : volumeKg > 0 ? (
        <Tally
          value={formatWeight(volumeKg, unitOf(logbook), 0)}
          caption={
            change === undefined
              ? 'Volume'
              : `Volume, ${formatChange(100 * change, 0, '%')}${since}`
          }
        />
      ) : (
        <Tally value={formatNumber(work.count)} caption={work.of === 'rep' ? 'Reps' : 'Sets'} />
      )}
    </Inline>
  );
}
