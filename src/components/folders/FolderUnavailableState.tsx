import { EmptyState } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import lockedIllustration from '@assets/illustrations/locked.webp';

type Props = { title?: string; message?: string };

export function FolderUnavailableState({
  title = "This folder isn't available",
  message = "It was deleted, or you're not one of its members.",
}: Props) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={lockedIllustration}
      title={title}
      message={message}
      action={{ label: 'See your folders', onPress: () => navigation.popTo('Folders') }}
    />
  );
}
