export interface StoreClaim {
  onGranted: () => void;
  /** Another tab has the store. `takeOver` asks it to let go. */
  onTaken: (takeOver: () => void) => void;
  /** Finishes the last write before another tab gets the store. */
  release: () => Promise<void>;
}

/** A phone runs one copy of the app, so the store is always its own. */
export const claimStore = ({ onGranted }: StoreClaim) => onGranted();
