import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailedScreen } from './failures';
import { Scene } from './scene';

export const Route = Navigator.Screen;

function Scenes() {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, place) => (
        <Scene key={key} isShown={place === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </NavigationContent>
  );
}

const FILL = { flex: 1 };

/** The router's own stack hides a covered screen with `display: none`, which a list cannot bear. */
export function ScreenStack({ children }: { children: ReactNode }) {
  return (
    <View style={FILL}>
      <Navigator unstable_screenErrorBoundary={FailedScreen}>
        {children}
        <Scenes />
      </Navigator>
    </View>
  );
}
