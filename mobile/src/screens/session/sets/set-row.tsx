import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/controls/touchable';
import { RecordStar } from '@/screens/progress/record-star';
import { makeStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Check } from './check';
import { useIsCramped } from '../use-cramped';

export type RowAction = 'edit' | 'check' | 'restore';

interface SetRowProps {
  number: number;
  state: 'open' | 'validated' | 'skipped';
  values: string;
  caption: string | undefined;
  isCurrent: boolean;
  isRecord: boolean;
  onAction: (action: RowAction, number: number) => void;
}

export function SetRow(props: SetRowProps) {
  const { number, state, values, caption, isCurrent, isRecord, onAction } = props;
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { fontScale } = useWindowDimensions();
  const label = (
    <Text variant="aside" style={styles.number}>
      {number}
    </Text>
  );
  const frame = [styles.row, isCramped && styles.cramped, isCurrent && styles.current];

  if (state === 'skipped')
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
          onPress={() => onAction('restore', number)}
        />
      </View>
    );

  const spoken = [`Edit set ${number}`, values, isRecord && 'record', caption];
  return (
    <View style={frame}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onAction('edit', number)}
        style={styles.line}
      >
        {label}
        <Text
          variant={isCramped ? 'intro' : 'reading'}
          tone={isCurrent ? 'text' : state === 'validated' ? 'settled' : 'caption'}
        >
          {values}
        </Text>
        {isRecord && <RecordStar />}
        {caption && (
          <Text
            variant={isCramped ? 'axis' : 'aside'}
            style={[styles.caption, { flexBasis: space.xxxl * fontScale }]}
          >
            {caption}
          </Text>
        )}
      </Touchable>
      <Check
        label={`Set ${number}`}
        checked={state === 'validated'}
        isNext={isCurrent}
        onPress={() => onAction('check', number)}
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
  caption: { flexGrow: 1, textAlign: 'right' },
}));
