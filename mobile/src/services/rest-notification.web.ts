// A browser cannot schedule a notification. Its tab keeps running, so the sound ends the rest.
export const restNotification = {
  schedule: (_endsAt: number, _body: string, _title?: string) => undefined,
  cancel: () => undefined,
  onPress: (_listener: () => void) => undefined,
};
