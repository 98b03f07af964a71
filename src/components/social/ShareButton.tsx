import { IconButton } from '@/components/common';
import { type SharePath, useShareLink } from '@/hooks/social/useShareLink';

type Props = { path: SharePath; title: string; variant?: 'plain' | 'overlay' };

export function ShareButton({ path, title, variant }: Props) {
  const { shareLink } = useShareLink(path, `${title} on Twirl`);
  return <IconButton icon="export-variant" accessibilityLabel="Share" variant={variant} onPress={shareLink} />;
}
