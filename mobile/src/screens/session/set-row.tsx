import type { SetLog } from '@tracker/domain/schema/session';
import { restoreSet } from '@tracker/domain/session/sets';
import { wordAgainstLastTime } from '@tracker/domain/session/wording';
import { formatSet } from '@tracker/domain/wording/loads';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RecordStar } from '@/screens/progress/record-star';
import { useCommit } from '@/state/commit';
import { makeStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Check } from './check';
import { numberOf, type Stage } from './stage';
import { useIsCramped } from './use-cramped';
import type { Logging } from './use-logging';
import { useTurns } from './use-turns';

interface SetRowProps {
  stage: Stage;
  row: SetLog;
  lastTime: SetLog | undefined;
  isRecord: boolean;
  logging: Logging;
}

export function SetRow({ stage, row, lastTime, isRecord, logging }: SetRowProps) {
  const { unit, exercise, current, place } = stage;
  const styles = useStyles();
  const commit = useCommit();
  const { show } = useTurns(place);
  const isCramped = useIsCramped();
  const { fontScale } = useWindowDimensions();
  const number = numberOf(stage, row);
  const isCurrent = row.id === current?.id;
  const label = (
    <Text variant="caption" style={styles.number}>
      {number}
    </Text>
  );
  const frame = [styles.row, isCramped && styles.cramped, isCurrent && styles.current];

  if (row.skipped)
    return (
      <View style={frame}>
        <View style={styles.line}>
          {label}
          <Text tone="caption">Skipped</Text>
        </View>
        <Button
          kind="text"
          label="Restore"
          aria-label={`Restore set ${number}`}
          onPress={() => commit(restoreSet(row))}
        />
      </View>
    );

  const values = formatSet(row, unit, exercise.loading);
  const comparison = lastTime && wordAgainstLastTime(row, lastTime, unit);
  const spoken = [`Edit set ${number}`, values, isRecord && 'record', comparison];
  return (
    <View style={frame}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => show(row.entryKey, row.id)}
        style={styles.line}
      >
        {label}
        <Text
          variant={isCramped ? 'lede' : 'value'}
          tone={isCurrent ? 'text' : row.validated ? 'settled' : 'caption'}
        >
          {values}
        </Text>
        {isRecord && <RecordStar />}
        {comparison && (
          <Text
            variant={isCramped ? 'axis' : 'caption'}
            style={[styles.comparison, { flexBasis: space.xxxl * fontScale }]}
          >
            {comparison}
          </Text>
        )}
      </Touchable>
      <Check
        label={`Set ${number}`}
        checked={row.validated}
        isNext={isCurrent}
        onPress={() => (row.validated ? logging.undo(row) : logging.submit(row))}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.surface,
  },
  cramped: { minHeight: size.target + space.xxs },
  current: { backgroundColor: colors.surface },
  line: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
  },
  number: { minWidth: space.md },
  // Where it has no room beside the figures, it goes under them.
  comparison: { flexGrow: 1, textAlign: 'right' },
}));
