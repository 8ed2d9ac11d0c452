import { Dimensions, useWindowDimensions } from 'react-native';

const ROOMY = { width: 360, height: 700 };

// Read once, because in a browser the keyboard shortens the window.
const IS_SHORT = Dimensions.get('window').height < ROOMY.height;

/** On small phones, and with large text on the others, the session gives up some air. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return IS_SHORT || width / fontScale < ROOMY.width;
}
