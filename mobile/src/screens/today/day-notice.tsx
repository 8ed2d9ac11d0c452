import type { Notice } from '@tracker/domain/coach/targets/day-targets';
import { wordNotice } from '@tracker/domain/coach/wording/day';
import type { DayChoices } from '@tracker/domain/session/start';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';

interface DayNoticeProps extends Pick<DayChoices, 'skipReturn'> {
  notice: Notice;
  onChange: (choice: DayChoices) => void;
}

/** Names a deload or a return. A gap in the log may be no break, so a return can be set aside. */
export function DayNotice({ notice, skipReturn, onChange }: DayNoticeProps) {
  const today = useToday();
  return (
    <Inline spread>
      <Text variant="label" tone={skipReturn ? 'caption' : 'coach'} style={styles.text}>
        {skipReturn ? 'Full loads after a break' : wordNotice(notice, today)}
      </Text>
      {notice.kind === 'return' && (
        <Button
          compact
          kind="secondary"
          label={skipReturn ? 'Ease in' : 'Full loads'}
          onPress={() => onChange({ skipReturn: skipReturn ? undefined : true })}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
