import { useQuery } from '@tanstack/react-query';

import type { Me } from '@/api/generated/api.schemas';
import { getMe } from '@/api/generated/me';
import { queryClient } from '@/api/queryClient';
import { useAuthStore } from '@/stores/authStore';

import { meQueryKey } from './useMe';

const hasFinishedOnboarding = (me: Me | undefined) => me?.onboardingStep === 'done';

/** Whether a user is signed in and has finished onboarding. */
export function useIsOnboarded() {
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  const { data } = useQuery({
    queryKey: meQueryKey,
    queryFn: () => getMe(),
    enabled: isSignedIn,
    select: hasFinishedOnboarding,
  });
  return isSignedIn && data === true;
}

export function getIsOnboarded() {
  return useAuthStore.getState().status === 'signedIn' && hasFinishedOnboarding(queryClient.getQueryData(meQueryKey));
}
