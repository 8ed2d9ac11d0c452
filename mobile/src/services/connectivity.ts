import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// By default the library polls a Google address. Whether our own server answers is what matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useIsConnected = () => useNetInfo().isConnected !== false;
