import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { subscribeToSocketEvent } from '@/api/socket';

import type { PushMessage, PushService } from '../pushTypes';
import { secureStorageService } from './secureStorage';

const TOKEN_KEY = 'push-token';
const CHANNEL_ID = 'alerts';
const TASK_NAME = 'fetch-missed-notifications';
const TASK_INTERVAL_MINUTES = 15;

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function scheduleMessage(
  { id, title, body, link }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
) {
  const content = { title, body, sound: true, data: { link } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

async function registerBackgroundTask() {
  // Expo Go and the iOS simulator run no background task.
  if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Restricted) return;
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
}

export const pushService: PushService = {
  async register({ canRequestPermission }) {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = canRequestPermission
      ? await Notifications.requestPermissionsAsync()
      : await Notifications.getPermissionsAsync();
    if (!granted) return null;

    await registerBackgroundTask();
    const token = (await secureStorageService.getItem(TOKEN_KEY)) ?? randomUUID();
    await secureStorageService.setItem(TOKEN_KEY, token);
    return token;
  },

  onReceive: (handler) => subscribeToSocketEvent('push:message', handler),

  async unregister() {
    await Promise.all([
      BackgroundTask.unregisterTaskAsync(TASK_NAME),
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      secureStorageService.removeItem(TOKEN_KEY),
    ]);
  },

  present: (message) => scheduleMessage(message, Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null),

  scheduleReminder: (reminder) =>
    scheduleMessage(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.triggerAtMs,
      channelId: CHANNEL_ID,
    }),

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listPendingReminderIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  onOpen(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      // The next subscriber would otherwise take this response for a launch.
      Notifications.clearLastNotificationResponse();
      const link = notification.request.content.data?.link;
      handler(typeof link === 'string' ? link : null);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  defineBackgroundTask(runTask) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => Success,
        () => Failed,
      ),
    );
  },
};
