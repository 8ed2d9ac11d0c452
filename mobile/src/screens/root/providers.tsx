import type { Client } from '@tracker/client/store';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import { TapShield } from '@/components/controls/double-tap';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { Overlays } from '@/components/overlays/overlays';
import { Announcements } from '@/components/overlays/toast';
import { size, space } from '@/theme/tokens';
import { Themed } from './themed';

function OverEverything() {
  // The session has its strip of exercises under the top bar.
  const barsHeight = usePathname() === '/session' ? 2 * size.target + space.xs : size.target;
  return (
    <>
      <Announcements barsHeight={barsHeight} />
      <TapShield />
    </>
  );
}

export function Providers({ store, children }: { store: Client['store']; children: ReactNode }) {
  return (
    <Provider store={store}>
      <KeyboardProvider>
        <Themed>
          <Overlays top={<OverEverything />}>
            <View role="main" style={styles.column}>
              {children}
            </View>
          </Overlays>
        </Themed>
      </KeyboardProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
});
