import { screen, waitFor } from '@testing-library/react-native';

import { InboxButton } from '@/components/alerts/InboxButton';
import { endSession } from '@/stores/authStore';
import { emitSocketEvent, fakeServices, listRequestBodies, mockApi, renderScreen } from '@/testing';
import { buildAlert, buildDrop, buildNotification, mockAlertApi } from '@/testing/catalogFixtures';

import { scheduleDropReminders } from './pushDelivery';
import { useNotificationSession } from './useNotificationSession';

function Session() {
  useNotificationSession();
  return <InboxButton />;
}

beforeEach(() => void mockApi.onPut('/notifications/push-token').reply(204));

test('a session registers the device without a permission prompt', async () => {
  renderScreen(Session);

  await waitFor(() => expect(listRequestBodies('put', '/notifications/push-token')).toEqual([{ token: 'push-token' }]));
  expect(fakeServices.push.register).toHaveBeenCalledWith({ canRequestPermission: false });
});

test("a new notification updates the bell's badge", async () => {
  mockApi.onGet('/notifications/unread-count').replyOnce(200, { unreadCount: 1 });
  mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 2 });
  renderScreen(Session);
  await screen.findByRole('button', { name: 'Alerts, 1' });

  emitSocketEvent('notification:new', buildNotification());

  expect(await screen.findByRole('button', { name: 'Alerts, 2' })).toBeOnTheScreen();
});

test('a drop alert is scheduled on the device 15 minutes before the start', async () => {
  const product = { ...buildDrop(0), dropStartsAt: '2099-03-01T18:00:00Z' };
  mockAlertApi(buildAlert({ kind: 'drop', product }));

  renderScreen(Session);

  const expected = expect.objectContaining({ link: '/products/coat', triggerAtMs: Date.parse('2099-03-01T17:45:00Z') });
  await waitFor(() => expect(fakeServices.push.scheduleReminder).toHaveBeenCalledWith(expected));
});

test('muting drop reminders cancels the scheduled ones', async () => {
  const product = buildDrop(3600);
  await scheduleDropReminders([product]);
  mockAlertApi(buildAlert({ kind: 'drop', product }));

  renderScreen(Session, { me: { mutedNotificationKinds: ['drop'] } });

  await waitFor(async () => expect(await fakeServices.push.listPendingReminderIds()).toEqual([]));
});

test('signing out unregisters the device', async () => {
  await endSession();

  expect(fakeServices.push.unregister).toHaveBeenCalledTimes(1);
});
