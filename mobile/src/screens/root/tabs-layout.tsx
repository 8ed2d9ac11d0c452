import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';
import { TabBarHeightContext } from '@/components/layout/insets';
import { useTheme } from '@/theme/theme';
import { FailedScreen } from './failures';
import { TABS } from './tabs';

// iOS counts its tab bar into the safe area. Material's navigation bar is 80 high.
const BAR_HEIGHT = Platform.select({ android: 80, default: 0 });

export function TabsLayout() {
  const { colors, isGlass } = useTheme();
  const glassFill = Platform.select({ android: colors.glassBar });
  return (
    <TabBarHeightContext value={BAR_HEIGHT}>
      <NativeTabs
        backgroundColor={isGlass ? glassFill : colors.surface}
        blurEffect={isGlass ? 'systemThinMaterial' : 'none'}
        disableTransparentOnScrollEdge
        tintColor={colors.text}
        iconColor={{ default: colors.caption, selected: colors.text }}
        labelStyle={{ default: { color: colors.caption }, selected: { color: colors.text } }}
        indicatorColor={colors.hairline}
        rippleColor={colors.hairline}
        labelVisibilityMode="labeled"
        unstable_screenErrorBoundary={FailedScreen}
      >
        {TABS.map(({ name, label, icon }) => (
          <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets>
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon
              src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />}
            />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </TabBarHeightContext>
  );
}
