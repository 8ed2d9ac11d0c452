import { recordsSetIn } from '@tracker/domain/analysis/records';
import { completesWeek, streakOf } from '@tracker/domain/program/schedule/streak';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import { formatSet } from '@tracker/domain/wording/loads';
import { countOf } from '@tracker/domain/wording/numbers';
import { wordNewRecord, wordStreak } from '@tracker/domain/wording/records';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { RecordStar } from '@/screens/progress/record-star';
import { Pop } from '@/components/pop';

/** More would push the decisions off the first screen. */
const MOST_RECORDS = 3;

/** The two things that celebrate: records, and a week done as planned. */
export function Achievements({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const unit = unitOf(logbook);
  const records = recordsSetIn(logbook, logged);
  const isWeekDone = completesWeek(logbook, logged.session);
  const [isUnfolded, setUnfolded] = useState(false);
  const shown =
    isUnfolded || records.length <= MOST_RECORDS ? records : records.slice(0, MOST_RECORDS - 1);
  if (!records.length && !isWeekDone) return null;
  return (
    <View>
      {shown.map(({ exercise, ...record }) => (
        <Row
          key={exercise.id}
          leading={
            <Pop>
              <RecordStar />
            </Pop>
          }
          title={`${exercise.name} record`}
          value={formatSet(record.set, unit, exercise.loading)}
          subtitle={wordNewRecord(record, unit)}
        />
      ))}
      {shown.length < records.length && (
        <Row
          leading={<RecordStar />}
          title={countOf(records.length - shown.length, 'more record')}
          accessory={<Icon name="chevron-down" size={16} tone="caption" />}
          onPress={() => setUnfolded(true)}
        />
      )}
      {isWeekDone && (
        <Row
          leading={
            <Pop>
              <Icon name="checkmark" size={15} tone="done" />
            </Pop>
          }
          title="Week complete"
          value={wordStreak(streakOf(logbook, logged.session.date))}
        />
      )}
    </View>
  );
}
