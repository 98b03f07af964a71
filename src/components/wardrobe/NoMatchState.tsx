import searchIllustration from '@assets/illustrations/search.webp';

import { EmptyState } from '@/components/common';

type Props = { onClear: () => void };

export function NoMatchState({ onClear }: Props) {
  return (
    <EmptyState
      illustration={searchIllustration}
      title="Nothing matches"
      message="Try another word or fewer filters."
      secondaryAction={{ label: 'Show everything', onPress: onClear }}
    />
  );
}
