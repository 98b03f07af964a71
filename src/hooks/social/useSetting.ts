import { useMutation } from '@tanstack/react-query';

import type { Me } from '@/api/generated/api.schemas';
import { updateMe } from '@/api/generated/me';
import { setCachedMe } from '@/hooks/auth/useMe';
import { showErrorToast } from '@/stores/toastStore';

type SettingName = 'profileVisibility' | 'wardrobeVisibility' | 'mutedNotificationKinds';

/** One field of the account, which changes at once and rolls back when the request fails. */
export function useSetting<Name extends SettingName>(me: Me, name: Name) {
  const mutation = useMutation({
    // Requests in one scope are sent in order, so the last change wins.
    scope: { id: 'settings' },
    mutationFn: (value: Me[Name]) => updateMe({ [name]: value }),
    onSuccess: setCachedMe,
    onError: showErrorToast,
  });
  return [mutation.isPending ? mutation.variables : me[name], mutation.mutate] as const;
}
