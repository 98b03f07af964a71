import { BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { emitSocketEvent } from '@/testing';

import { pushService } from './push';

jest.mock('expo-background-task', () => ({
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => 'stored-token',
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => ({ notification: { request: { content: { data: { link: '/orders' } } } } }),
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('registering without the permission yields no token', async () => {
  expect(await pushService.register({ canRequestPermission: false })).toBeNull();
});

test('a granted permission starts the background task', async () => {
  await pushService.register({ canRequestPermission: true });

  expect(registerTaskAsync).toHaveBeenCalledWith('fetch-missed-notifications', { minimumInterval: 15 });
});

test('no background task is registered where tasks are restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValueOnce(BackgroundTaskStatus.Restricted);

  await pushService.register({ canRequestPermission: true });

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

test('a push:message event reaches the handler', () => {
  const handler = jest.fn();
  pushService.onReceive(handler);

  emitSocketEvent('push:message', { id: 'notification-1' });

  expect(handler).toHaveBeenCalledWith({ id: 'notification-1' });
});

test("a message is presented at once, on Android in the app's channel", async () => {
  await pushService.present({ id: 'notification-1', title: 'Shipped', body: '', link: '/orders' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'notification-1',
    content: { title: 'Shipped', body: '', sound: true, data: { link: '/orders' } },
    trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
  });
});

test('the tap that launched the app is reported', () => {
  const handler = jest.fn();

  pushService.onOpen(handler);

  expect(handler).toHaveBeenCalledWith('/orders');
});

test("unregistering removes the user's scheduled and presented notifications", async () => {
  await pushService.unregister();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
