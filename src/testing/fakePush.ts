import { subscribeToSocketEvent } from '@/api/socket';
import type { PushService } from '@/services/pushTypes';

export function createFakePushService(): PushService {
  const pendingReminderIds = new Set<string>();
  return {
    register: jest.fn(async () => 'push-token'),
    onReceive: (handler) => subscribeToSocketEvent('push:message', handler),
    unregister: jest.fn(async () => undefined),
    present: jest.fn(async () => undefined),
    scheduleReminder: jest.fn(async ({ id }) => void pendingReminderIds.add(id)),
    cancelReminder: jest.fn(async (id) => void pendingReminderIds.delete(id)),
    listPendingReminderIds: jest.fn(async () => [...pendingReminderIds]),
    onOpen: jest.fn(() => jest.fn()),
    defineBackgroundTask: jest.fn(),
  };
}
