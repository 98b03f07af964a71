import { EmptyState } from '@/components/common';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import lockedIllustration from '@assets/illustrations/locked.webp';

export function LookUnavailableState() {
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration={lockedIllustration}
      title="This look isn't available"
      message="It may have been deleted, or its creator may have limited who can see it."
      action={{ label: 'Explore the feed', onPress: () => openTab('Feed') }}
    />
  );
}
