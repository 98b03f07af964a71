import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

import type { PushMessage, PushService } from '../pushTypes';
import { secureStorageService } from './secureStorage';

const TOKEN_KEY = 'push-token';

export const pushService: PushService = {
  async register() {
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    const token = (await secureStorageService.getItem(TOKEN_KEY)) ?? randomUUID();
    await secureStorageService.setItem(TOKEN_KEY, token);
    return token;
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      handler(request.content.data as PushMessage),
    );
    return () => subscription.remove();
  },

  unregister: () => secureStorageService.removeItem(TOKEN_KEY),
};
