import { Navigator, TabRouter, useNavigation } from 'expo-router';
import { startTransition, useEffect, useOptimistic, useState } from 'react';
import { TabBarHeightContext } from '@/components/layout/insets';
import { afterPaint } from '@/services/after-paint';
import { size, space } from '@/theme/tokens';
import { FailedScreen } from './failures';
import { PillBar } from './pill-bar';
import { Scene } from './scene';
import { TABS } from './tabs';

/** Between two tabs drawn ahead, so that a tap never waits for more than one. */
const BREATHER_MS = 200;

/** The tabs to draw: those visited, and in time the rest, so that a first visit is no slower. */
function useDrawnTabs(current: string | undefined) {
  const navigation = useNavigation();
  const [drawn, setDrawn] = useState([current]);
  if (!drawn.includes(current)) setDrawn([...drawn, current]);
  const next = TABS.find(({ name }) => !drawn.includes(name))?.name;
  useEffect(() => {
    if (!next) return;
    const timer = setInterval(() => {
      if (!navigation.isFocused()) return;
      clearInterval(timer);
      startTransition(() => setDrawn((names) => [...names, next]));
    }, BREATHER_MS);
    return () => clearInterval(timer);
  }, [next, navigation]);
  return drawn;
}

type TabsProps = Pick<
  ReturnType<typeof Navigator.useContext>,
  'state' | 'descriptors' | 'navigation'
>;

/** A tapped tab shows at once. The router and the address follow, since they take longer than it. */
function useCurrentTab({ state, navigation }: TabsProps) {
  const [current, show] = useOptimistic(state.routes[state.index]?.name);
  const select = (name: string) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target });
    startTransition(async () => {
      show(name);
      await afterPaint();
      navigation.navigate(name);
    });
  };
  return [current, select] as const;
}

function Tabs(props: TabsProps) {
  const { state, descriptors } = props;
  const [current, select] = useCurrentTab(props);
  const drawn = useDrawnTabs(current);
  return (
    <>
      {state.routes.map(({ key, name }) => (
        <Scene key={key} isShown={name === current}>
          {drawn.includes(name) && descriptors[key]?.render()}
        </Scene>
      ))}
      <PillBar current={current} onSelect={select} />
    </>
  );
}

/** It holds no state, because `NavigationContent` throws if it is drawn without its navigator. */
function TabsContent() {
  const { NavigationContent, ...navigator } = Navigator.useContext();
  return (
    <NavigationContent>
      <Tabs {...navigator} />
    </NavigationContent>
  );
}

export function TabsLayout() {
  return (
    <TabBarHeightContext value={size.tabBar + space.lg}>
      <Navigator router={TabRouter} unstable_screenErrorBoundary={FailedScreen}>
        {TABS.map(({ name }) => (
          <Navigator.Screen key={name} name={name} />
        ))}
        <TabsContent />
      </Navigator>
    </TabBarHeightContext>
  );
}
