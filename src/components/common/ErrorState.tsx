import { getErrorMessage, isOfflineError, OFFLINE_MESSAGE } from '@/api/errors';

import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: Props) {
  if (isOfflineError(error)) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="We couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function OfflineState({ onRetry }: Partial<Pick<Props, 'onRetry'>>) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={OFFLINE_MESSAGE}
      message="Check your connection. We'll load this as soon as you're back online."
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
