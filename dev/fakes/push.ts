import type { PushMessage, PushService } from '@/services/pushTypes';

/** Emits a scripted notification for each `fake-push` event dispatched on the window. */
export const fakePushService: PushService = {
  register: async () => (localStorage.getItem('fake:notifications-permission') === 'denied' ? null : 'fake-push-token'),

  onReceive(handler) {
    const listener = (event: Event) => handler((event as CustomEvent<PushMessage>).detail);
    window.addEventListener('fake-push', listener);
    return () => window.removeEventListener('fake-push', listener);
  },

  unregister: async () => undefined,
};
