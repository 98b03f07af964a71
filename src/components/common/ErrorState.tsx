import { getErrorMessage, isOfflineError, OFFLINE_MESSAGE } from '@/api/errors';
import errorIllustration from '@assets/illustrations/error.webp';
import offlineIllustration from '@assets/illustrations/offline.webp';

import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: Props) {
  if (isOfflineError(error)) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      illustration={errorIllustration}
      title="We couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function OfflineState({ onRetry }: Partial<Pick<Props, 'onRetry'>>) {
  return (
    <EmptyState
      illustration={offlineIllustration}
      title={OFFLINE_MESSAGE}
      message="Check your connection. We'll load this as soon as you're back online."
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
