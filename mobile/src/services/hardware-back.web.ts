/** A browser's Back belongs to its history. */
export function useHardwareBack(_onBack: () => void) {}
