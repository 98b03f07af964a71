import type { Notification } from '@/api/generated/api.schemas';

/** What the system shows. `link` is the deep-link path that a tap opens. */
export type PushMessage = { id: string; title: string; body: string; link: string | null };

export type Reminder = PushMessage & { triggerAtMs: number };

export type PushService = {
  /** Starts the background task and resolves to the device token, or to null without the permission. */
  register: (options: { canRequestPermission: boolean }) => Promise<string | null>;
  /** Passes each pushed notification to `handler`. Returns a function that removes the handler. */
  onReceive: (handler: (notification: Notification) => void) => () => void;
  /** Stops the background task and removes the token and all scheduled and presented notifications. */
  unregister: () => Promise<void>;
  present: (message: PushMessage) => Promise<void>;
  /** Replaces a reminder with the same id. The system presents it even when the app is closed. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Lists the reminders that the system has not presented yet. It may present one later than its time. */
  listPendingReminderIds: () => Promise<string[]>;
  /** Reports each tap, including the one that launched the app. Returns a function that removes the handler. */
  onOpen: (handler: (link: string | null) => void) => () => void;
  /** Must be called while the entry point loads, because a background launch mounts no component. */
  defineBackgroundTask: (runTask: () => Promise<void>) => void;
};
