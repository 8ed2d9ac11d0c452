import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back from the navigator, while the screen is in front. The newest taker wins. */
export function useHardwareBack(onBack: () => void) {
  const isFocused = useIsFocused();
  // Listening anew for each handler would take Back from a sheet that has opened since.
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
