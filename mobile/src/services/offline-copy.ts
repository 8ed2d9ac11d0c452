export interface Update {
  /** Reloads into the new version. Left alone, it takes over once the app has been closed. */
  apply: () => void;
}

export interface UpdateHandlers {
  onUpdate: (update: Update) => void;
  /** Finishes the last write. */
  beforeReload: () => Promise<void>;
}

// An installed app holds its own code and storage.
export const keepOfflineCopy = (_handlers: UpdateHandlers): (() => void) | undefined => undefined;
export const keepStorage = () => undefined;
