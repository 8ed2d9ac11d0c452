import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/layout/backdrop';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/controls/touchable';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { TABS } from './tabs';

interface TabProps {
  tab: (typeof TABS)[number];
  selected: boolean;
  onPress: () => void;
}

function Tab({ tab, selected, onPress }: TabProps) {
  const tone = selected ? 'text' : 'caption';
  return (
    <Touchable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Icon name={tab.icon} size={22} tone={tone} />
      <Text variant="tab" tone={tone}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

interface PillBarProps {
  current: string | undefined;
  onSelect: (name: string) => void;
}

/** The web's tab bar. */
export function PillBar({ current, onSelect }: PillBarProps) {
  const { colors, isGlass } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // In Matte the page stops behind the bar, which has the same colour as a passing surface.
  const backgroundColor = isGlass ? undefined : colors.page;
  return (
    <View style={[styles.band, { backgroundColor, paddingBottom: bottom + space.lg }]}>
      <View role="tablist" aria-label="Main" style={styles.bar}>
        <Backdrop fill="surface" radius={size.tabBar / 2} />
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            tab={tab}
            selected={tab.name === current}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.sm,
    paddingHorizontal: size.margin,
  },
  bar: {
    flexDirection: 'row',
    height: size.tabBar,
    paddingHorizontal: space.xs,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs },
});
