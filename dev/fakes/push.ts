import type { Notification } from '@/api/generated/api.schemas';
import { subscribeToSocketEvent } from '@/api/socket';
import type { PushService, Reminder } from '@/services/pushTypes';
import { showToast } from '@/stores/toastStore';

const PERMISSION_KEY = 'fake:notifications-permission';
const MESSAGES_KEY = 'fake:presented-messages';
const REMINDER_POLL_INTERVAL_MS = 1000;

let openHandler: ((link: string | null) => void) | undefined;
const pendingReminders = new Map<string, Reminder>();

setInterval(function presentDueReminders() {
  for (const reminder of pendingReminders.values()) {
    if (reminder.triggerAtMs > Date.now()) continue;
    pendingReminders.delete(reminder.id);
    void fakePushService.present(reminder);
  }
}, REMINDER_POLL_INTERVAL_MS);

/**
 * Receives the server's pushes, and a scripted notification for each `fake-push` event dispatched on the window.
 * It presents a message as a toast and records it in localStorage, where end-to-end tests read it.
 */
export const fakePushService: PushService = {
  async register({ canRequestPermission }) {
    if (canRequestPermission && !localStorage.getItem(PERMISSION_KEY)) localStorage.setItem(PERMISSION_KEY, 'granted');
    return localStorage.getItem(PERMISSION_KEY) === 'granted' ? 'fake-push-token' : null;
  },

  onReceive(handler) {
    const listener = (event: Event) => handler((event as CustomEvent<Notification>).detail);
    window.addEventListener('fake-push', listener);
    const unsubscribeFromSocket = subscribeToSocketEvent('push:message', handler);
    return () => {
      window.removeEventListener('fake-push', listener);
      unsubscribeFromSocket();
    };
  },

  async unregister() {
    pendingReminders.clear();
    localStorage.removeItem(MESSAGES_KEY);
  },

  async present(message) {
    const earlierMessages = JSON.parse(localStorage.getItem(MESSAGES_KEY) ?? '[]');
    localStorage.setItem(MESSAGES_KEY, JSON.stringify([...earlierMessages, message]));
    const action = { label: 'Open', onPress: () => openHandler?.(message.link) };
    showToast([message.title, message.body].filter(Boolean).join(': '), { kind: 'info', action });
  },

  scheduleReminder: async (reminder) => void pendingReminders.set(reminder.id, reminder),
  cancelReminder: async (id) => void pendingReminders.delete(id),
  listPendingReminderIds: async () => [...pendingReminders.keys()],

  onOpen(handler) {
    openHandler = handler;
    return () => {
      openHandler = undefined;
    };
  },

  // A closed browser tab runs no task.
  defineBackgroundTask: () => undefined,
};
