import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button, FormScreen, Text } from '@/components/common';
import { useVerifyCode } from '@/hooks/auth/useSignIn';
import type { RootScreenProps } from '@/types/navigation';

export function VerifyCodeScreen({ route }: RootScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);

  function handleCodeChange(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <FormScreen
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <AuthHeading icon="email-check-outline" title="Check your inbox">
        Enter the code we sent to <Text weight="semibold">{email}</Text>. It works for 10 minutes.
      </AuthHeading>
      <CodeInput
        value={code}
        onChange={handleCodeChange}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
      />
      <ResendCodeButton email={email} onResent={() => handleCodeChange('')} />
    </FormScreen>
  );
}
