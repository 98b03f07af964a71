export type PushMessage = { id: string; title: string; body: string; link: string | null };

export type PushService = {
  /** Asks for the notification permission. Resolves to the device token, or null when it is denied. */
  register: () => Promise<string | null>;
  /** Returns a function that removes the handler. */
  onReceive: (handler: (message: PushMessage) => void) => () => void;
  unregister: () => Promise<void>;
};
