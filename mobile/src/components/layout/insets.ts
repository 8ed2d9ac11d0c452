import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of a tab bar that floats over the screen and is not part of its safe area. */
export const TabBarHeightContext = createContext(0);

/** The room at the bottom that the home bar and the tab bar take. */
export const useBottomInset = () => useSafeAreaInsets().bottom + use(TabBarHeightContext);
