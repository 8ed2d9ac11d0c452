import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '@tracker/client/environment';

export const storage: Storage = AsyncStorage;
