import { useEffect, useState } from 'react';

import { Button, Text } from '@/components/common';
import { useRequestCode } from '@/hooks/auth/useSignIn';
import { showErrorToast, showToast } from '@/stores/toastStore';

const COOLDOWN_SECONDS = 30;

type Props = { email: string; onResent: () => void };

export function ResendCodeButton({ email, onResent }: Props) {
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const codeRequest = useRequestCode();
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return;
    // Timers pause while the user is in their mail app, so each tick reads the clock.
    const deadline = Date.now() + COOLDOWN_SECONDS * 1000;
    const timer = setInterval(() => setRemainingSeconds(Math.round((deadline - Date.now()) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  function handleSuccess() {
    setRemainingSeconds(COOLDOWN_SECONDS);
    showToast("We've sent you a new code.");
    onResent();
  }

  if (isCoolingDown) {
    return (
      <Text variant="secondary" color="textSecondary">
        Nothing yet? You can ask for a new code in {remainingSeconds} s.
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      icon="refresh"
      variant="secondary"
      size="small"
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email, { onSuccess: handleSuccess, onError: showErrorToast })}
    />
  );
}
