import { useKeepAwake as useLibraryKeepAwake } from 'expo-keep-awake';

// Android refuses to let go once its activity is gone, by when there is nothing to let go of.
export const useKeepAwake = () =>
  useLibraryKeepAwake(undefined, { suppressDeactivateWarnings: true });
