import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteAccount, getDeletionSummary } from '@/api/generated/privacy';
import { endSession } from '@/stores/authStore';
import { showToast } from '@/stores/toastStore';

/** It reloads on focus, because the user leaves the screen to settle the orders and the balance that it lists. */
export function useDeletionSummary() {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['deletion-summary'],
    queryFn: () => getDeletionSummary(),
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: (handle: string) => deleteAccount({ handle }),
    onSuccess: async () => {
      await endSession();
      showToast('Your account has been deleted.');
    },
  });
}
