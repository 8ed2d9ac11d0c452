import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Notice } from '@/services/announce';
import { MOTION_MS } from '@/theme/motion';
import { makeStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Button } from '../controls/button';
import { Text } from '../text';

function ToastBody({ text1, isVisible, props }: ToastConfigParams<Notice>) {
  const styles = useStyles();
  if (!isVisible) return null;
  const { action, isError } = props;
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
      <Text variant="label" tone="page" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          kind="text"
          tone="page"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const CONFIG = { notice: (params: ToastConfigParams<Notice>) => <ToastBody {...params} /> };
const ANIMATION = { type: 'timing', duration: MOTION_MS } as const;

/** Under the bars at the top of the screen, where it covers no control that a workout needs. */
export function Announcements({ barsHeight }: { barsHeight: number }) {
  const { top } = useSafeAreaInsets();
  return (
    <Toast type="notice" config={CONFIG} topOffset={top + barsHeight} animationConfig={ANIMATION} />
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: size.target,
    maxWidth: '90%',
    paddingHorizontal: size.margin,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1, paddingVertical: space.md },
}));
