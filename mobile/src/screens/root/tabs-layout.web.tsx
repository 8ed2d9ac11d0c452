import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/backdrop';
import { Icon } from '@/components/icon';
import { TabBarHeightContext } from '@/components/insets';
import { memoPressable } from '@/components/memo-pressable';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { FailedScreen } from './failures';
import { sceneLayout } from './scene';
import { TABS } from './tabs';

interface TabProps {
  tab: (typeof TABS)[number];
  selected: boolean;
  onPress: () => void;
}

const Tab = memoPressable(function Tab({ tab, selected, onPress }: TabProps) {
  const tone = selected ? 'text' : 'caption';
  return (
    <Touchable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Icon name={tab.icon} size={22} tone={tone} />
      <Text variant="tab" tone={tone}>
        {tab.label}
      </Text>
    </Touchable>
  );
});

function PillBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, isGlass } = useTheme();
  const current = state.routes[state.index]?.name;
  // In Matte the page stops behind the bar, which has the same colour as a passing surface.
  const backgroundColor = isGlass ? undefined : colors.page;
  return (
    <View style={[styles.band, { backgroundColor, paddingBottom: insets.bottom + space.lg }]}>
      <View role="tablist" aria-label="Main" style={styles.bar}>
        <Backdrop fill="surface" radius={size.tabBar / 2} />
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            tab={tab}
            selected={tab.name === current}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

export function TabsLayout() {
  return (
    <TabBarHeightContext value={size.tabBar + space.lg}>
      <Tabs
        unstable_screenErrorBoundary={FailedScreen}
        screenOptions={{ headerShown: false }}
        screenLayout={sceneLayout}
        tabBar={(props) => <PillBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarHeightContext>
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
