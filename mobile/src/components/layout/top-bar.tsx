import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/services/hardware-back';
import { size, space } from '@/theme/tokens';
import { Backdrop } from './backdrop';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../controls/touchable';

/** A link opened directly has nothing beneath it, and goes to Today. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface BackLinkProps {
  label: string;
  /** Only the chevron, which leaves room for a title. */
  isBare?: boolean;
  onPress?: () => void;
}

export function BackLink({ label, isBare, onPress = goBack }: BackLinkProps) {
  return (
    <Touchable
      aria-label={label === 'Back' ? label : `Back to ${label}`}
      onPress={onPress}
      style={styles.back}
    >
      <Icon name="chevron-back" size={16} tone="caption" />
      {!isBare && (
        <Text tone="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Back to an earlier step of the same route, which the navigator knows nothing of. */
export function StepBackLink({ label, onPress }: { label: string; onPress: () => void }) {
  useHardwareBack(onPress);
  return <BackLink label={label} onPress={onPress} />;
}

interface TopBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The large title in small, once that has scrolled away. */
  title?: string;
  /** Content is passing beneath. */
  covering: boolean;
}

export function TopBar({ leading, trailing, title, covering }: TopBarProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {covering && <Backdrop />}
      {(leading || trailing || title) && (
        <View style={styles.items}>
          <View style={styles.side}>{leading}</View>
          {title && (
            <Text
              aria-hidden
              variant="action"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
          )}
          <View style={[styles.side, styles.end]}>{trailing}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  items: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: size.target,
    paddingHorizontal: size.margin,
  },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  title: { maxWidth: '45%' },
  back: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    marginLeft: -space.xs,
  },
});
