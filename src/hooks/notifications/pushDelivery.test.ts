import type { Notification, NotificationKind } from '@/api/generated/api.schemas';
import { useAuthStore } from '@/stores/authStore';
import { buildPage, fakeServices, mockApi, TEST_USER } from '@/testing';
import { buildDrop, buildNotification } from '@/testing/catalogFixtures';

import {
  defineMissedNotificationTask,
  presentMissedNotifications,
  presentNotification,
  scheduleDropReminders,
} from './pushDelivery';

function listPresentedIds() {
  return jest.mocked(fakeServices.push.present).mock.calls.map(([message]) => message.id);
}

function mockUnreadNotifications(notifications: Notification[], mutedNotificationKinds: NotificationKind[] = []) {
  mockApi.onGet('/me').reply(200, { ...TEST_USER, mutedNotificationKinds });
  mockApi.onGet('/notifications').reply(200, buildPage(notifications));
}

test("a device's first fetch presents none of the earlier notifications", async () => {
  mockUnreadNotifications([buildNotification()]);

  await presentMissedNotifications();

  expect(listPresentedIds()).toEqual([]);
});

describe('after the first fetch', () => {
  beforeEach(async () => {
    mockUnreadNotifications([]);
    await presentMissedNotifications();
  });

  test('a notification that is pushed and fetched at the same time is presented once', async () => {
    mockUnreadNotifications([buildNotification()]);

    await Promise.all([presentNotification(buildNotification()), presentMissedNotifications()]);

    expect(listPresentedIds()).toEqual(['notification-1']);
  });

  test('a missed notification of a muted kind is not presented', async () => {
    mockUnreadNotifications([buildNotification({ id: 'like', kind: 'social' }), buildNotification()], ['social']);

    await presentMissedNotifications();

    expect(listPresentedIds()).toEqual(['notification-1']);
  });

  test('a background launch restores the session and presents missed notifications', async () => {
    mockUnreadNotifications([buildNotification()]);
    useAuthStore.setState({ status: 'loading', token: null, userId: null });
    jest.mocked(fakeServices.secureStorage.getItem).mockResolvedValue('{"token":"test-token","userId":"user-1"}');
    defineMissedNotificationTask(fakeServices);
    const [runTask] = jest.mocked(fakeServices.push.defineBackgroundTask).mock.lastCall!;

    await runTask();

    expect(listPresentedIds()).toEqual(['notification-1']);
  });
});

describe("the server's drop notification", () => {
  beforeEach(() => scheduleDropReminders([buildDrop(3600)]));

  test('replaces a reminder that the device has not presented', async () => {
    await presentNotification(buildNotification({ kind: 'drop' }));

    expect(listPresentedIds()).toEqual(['notification-1']);
    expect(await fakeServices.push.listPendingReminderIds()).toEqual([]);
  });

  test('is not presented after the reminder', async () => {
    jest.mocked(fakeServices.push.listPendingReminderIds).mockResolvedValue([]);
    // The alert has fired, so the refetched list no longer has it.
    await scheduleDropReminders([]);

    await presentNotification(buildNotification({ kind: 'drop' }));

    expect(listPresentedIds()).toEqual([]);
  });
});
