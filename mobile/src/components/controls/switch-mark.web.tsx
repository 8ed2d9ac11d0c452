import { View } from 'react-native';
import { makeStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

/** Drawn, because the web's `Switch` holds an input that would be a control inside a control. */
export function SwitchMark({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: space.xxxl,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.caption,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.done },
  thumb: {
    width: space.xl,
    height: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
}));
