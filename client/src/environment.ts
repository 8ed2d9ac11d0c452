/** The part of AsyncStorage that is used. Only the write of a single key is taken to be atomic. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Keeps one secret. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Runs `task` later, and returns the way to cancel it. */
  after(delayMs: number, task: () => void): () => void;
}

export type Fetch = (
  url: string,
  request: {
    method: 'GET' | 'POST' | 'DELETE';
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
  },
) => Promise<{ status: number; text(): Promise<string> }>;

/** Everything that the client needs from the platform. */
export interface Environment {
  storage: Storage;
  tokenStore: TokenStore;
  /** Removes the exports and picked files that the app has cached. */
  eraseFiles(): Promise<void>;
  apiUrl: string;
  fetch: Fetch;
  clock: Clock;
  newId(): string;
  random(): number;
  /** Gets faults that the app survives. They hold no addresses and no training data. */
  reportError(error: Error): void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
