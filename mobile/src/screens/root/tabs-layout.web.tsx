import { Navigator, TabRouter } from 'expo-router';
import { useState } from 'react';
import { TabBarHeightContext } from '@/components/layout/insets';
import { size, space } from '@/theme/tokens';
import { FailedScreen } from './failures';
import { PillBar } from './pill-bar';
import { Scene } from './scene';
import { TABS } from './tabs';

type TabsProps = Pick<
  ReturnType<typeof Navigator.useContext>,
  'state' | 'descriptors' | 'navigation'
>;

/** A tab is drawn on its first visit, and kept. */
function Tabs({ state, descriptors, navigation }: TabsProps) {
  const current = state.routes[state.index]?.name;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  return (
    <>
      {state.routes.map(({ key, name }) => (
        <Scene key={key} isShown={name === current}>
          {visited.includes(name) && descriptors[key]?.render()}
        </Scene>
      ))}
      <PillBar current={current} onSelect={(name) => navigation.navigate(name)} />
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
