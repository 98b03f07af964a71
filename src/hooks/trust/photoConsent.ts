import { withdrawPhotoConsent } from '@/api/generated/me';
import { queryClient } from '@/api/queryClient';
import { setCachedMe } from '@/hooks/auth/useMe';
import { confirmAndSend } from '@/hooks/common/confirmAndSend';
import { avatarsQueryKey } from '@/hooks/tryon/useAvatars';
import { tryOnKeys } from '@/hooks/tryon/useTryOnJobs';
import { showToast } from '@/stores/toastStore';

async function withdrawConsent() {
  setCachedMe(await withdrawPhotoConsent());
  void queryClient.resetQueries({ queryKey: tryOnKeys.all });
  showToast('Your avatars and try-on images have been deleted.');
}

export function confirmAndWithdrawConsent() {
  return confirmAndSend(withdrawConsent, avatarsQueryKey, {
    title: 'Withdraw photo consent?',
    message: "We'll delete all your avatars and try-on images. Looks you've posted stay until you delete them.",
    confirmLabel: 'Withdraw',
  });
}
