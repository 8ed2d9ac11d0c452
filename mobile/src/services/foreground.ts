import { AppState } from 'react-native';

/** Calls `listener` on each return to the app, until the returned function is called. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
