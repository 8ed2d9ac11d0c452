export interface CardContent {
  title: string;
  detail: string;
  /** The system counts it down, since the app sleeps while the phone is locked. */
  rest: { startedAt: number; endsAt: number } | undefined;
}

/** The session on the lock screen. Without its native module, as in Expo Go, it does nothing. */
export interface SessionCard {
  show(content: CardContent): Promise<void>;
  hide(): Promise<void>;
  /** Calls `listener` on a tap, until the returned function is called. */
  onPress(listener: () => void): (() => void) | undefined;
}
