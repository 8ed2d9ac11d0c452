import type { Client } from '@tracker/client/store';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { Announcements } from '@/components/overlays/toast';
import { Themed } from './themed';

export function Providers({ store, children }: { store: Client['store']; children: ReactNode }) {
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <Themed>
            {children}
            <Announcements />
          </Themed>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
