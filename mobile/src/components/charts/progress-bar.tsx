import { clamp } from '@tracker/domain/arithmetic';
import { View } from 'react-native';
import { makeStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = clamp(share, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.hairline },
  filled: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.text },
}));
