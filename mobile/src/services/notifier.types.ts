/** `askable` means that the system would still show its own prompt. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Notifier {
  /** Replaces the weekly reminders. Monday is 0, and `time` is `HH:mm`. */
  schedule(days: readonly number[], time: string): Promise<void>;
  cancel(): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}
