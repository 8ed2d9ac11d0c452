import { selectSyncStatus } from '@tracker/client/selectors';
import { countOf } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/text';
import { announce } from '@/services/announce';
import { useOnline } from '@/state/online';
import { useAppSelector } from '@/state/store';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

const REVIEW = { label: 'Review', onPress: () => router.navigate('/settings/sync') };

function useSyncToasts() {
  const isOnline = useOnline();
  const refused = useAppSelector((state) => selectSyncStatus(state).refused.length);
  useEffect(() => {
    if (!isOnline) announce('Offline');
  }, [isOnline]);
  useEffect(() => {
    if (refused)
      announce(`The server refused ${countOf(refused, 'change')}`, {
        action: REVIEW,
        isError: true,
      });
  }, [refused]);
}

/** Tells of trouble with syncing in passing, and of a failing save for as long as it lasts. */
export function Notices() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const saveFailed = useAppSelector((state) => selectSyncStatus(state).saveFailed);
  useSyncToasts();
  if (!saveFailed) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      style={{
        backgroundColor: colors.danger,
        paddingTop: top + space.sm,
        paddingBottom: space.sm,
        paddingHorizontal: size.margin,
      }}
    >
      <Text variant="label" tone="page">
        Could not save on this device. Keep the app open and free some space.
      </Text>
    </View>
  );
}
