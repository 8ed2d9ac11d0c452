import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/controls/touchable';
import { makeStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

interface CheckProps {
  label: string;
  checked: boolean;
  /** The one to tap next. */
  isNext: boolean;
  onPress: () => void;
}

/** The round check that validates a set, or takes the validation back. */
export function Check({ label, checked, isNext, onPress }: CheckProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, isNext && styles.next, checked && styles.checked]}>
        {(checked || isNext) && (
          <Icon name="checkmark" size={18} tone={checked ? 'page' : 'text'} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { alignItems: 'flex-end' },
  circle: {
    width: size.chip,
    height: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: space.xxs,
    borderColor: colors.hairline,
  },
  next: { borderColor: colors.text },
  checked: { borderColor: colors.done, backgroundColor: colors.done },
}));
