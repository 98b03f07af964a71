import { useQuery } from '@tanstack/react-query';

import { registerPushToken } from '@/api/generated/notifications';
import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';
import { registerSignOutCleanup } from '@/stores/authStore';
import { promptForSettings } from '@/stores/dialogStore';

const registrationQueryKey = ['pushRegistration'] as const;

// The server deletes its push token together with the session token.
registerSignOutCleanup(() => getServices().push.unregister());

async function registerDevice() {
  const token = await getServices().push.register({ canRequestPermission: false });
  if (token) await registerPushToken({ token });
  return token !== null;
}

/**
 * Registers the device if it has the permission, and checks again when the app returns to the foreground,
 * as it does from the system settings. Returns undefined until the first check ends.
 */
export function useIsPushRegistered() {
  return useQuery({ queryKey: registrationQueryKey, queryFn: registerDevice, refetchOnWindowFocus: 'always' }).data;
}

/** Shows the system's permission prompt, and offers the system settings when the permission is denied. */
export async function requestPushPermission() {
  if (await getServices().push.register({ canRequestPermission: true })) {
    await queryClient.invalidateQueries({ queryKey: registrationQueryKey });
    return;
  }
  await promptForSettings({
    title: 'Notifications are off',
    message:
      "Allow notifications for Twirl in Settings to get these on your phone. Until then, you'll find them in Alerts.",
  });
}
