import { useMutation } from '@tanstack/react-query';

import { requestSignInCode, verifySignInCode } from '@/api/generated/auth';
import { triggerHaptic } from '@/services/haptics';

import { signIn } from './session';

export function useRequestCode() {
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ email }) });
}

export function useVerifyCode(email: string) {
  return useMutation({
    mutationFn: async (code: string) => signIn(await verifySignInCode({ email, code })),
    onError: () => triggerHaptic('error'),
  });
}
