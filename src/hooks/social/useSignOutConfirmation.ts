import { signOut } from '@/hooks/auth/session';
import { confirmAction } from '@/stores/dialogStore';
import { usePendingMutationCount } from '@/stores/mutationQueueStore';
import { formatPlural } from '@/utils/format';

/** Returns a function that asks, then signs out. */
export function useSignOutConfirmation() {
  const pendingCount = usePendingMutationCount();
  return async function confirmAndSignOut() {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        pendingCount > 0
          ? `${formatPlural(pendingCount, "change hasn't", "changes haven't")} synced yet and will be lost.`
          : 'You can sign back in with a code sent to your email.',
      confirmLabel: 'Sign out',
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) await signOut();
  };
}
