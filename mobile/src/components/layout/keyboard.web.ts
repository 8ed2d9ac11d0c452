// A browser makes room for its own keyboard, and the library would add Reanimated to the launch.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
