import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from '@/theme/theme';

export function Spinner(props: ActivityIndicatorProps) {
  return <ActivityIndicator color={useTheme().colors.caption} {...props} />;
}
