import { Switch, View } from 'react-native';
import { useTheme } from '@/theme/theme';

/** The system's switch as a picture: the row around it takes the tap. */
export function SwitchMark({ on }: { on: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={on} trackColor={{ true: colors.done }} />
    </View>
  );
}
