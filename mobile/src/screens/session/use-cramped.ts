import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** On the smallest phones, and with large text on the others, the session gives up some air. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
