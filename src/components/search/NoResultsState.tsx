import type { ListSearchResultsType as SearchType } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/common';
import { useFirstMatchingType } from '@/hooks/search/useSearch';
import searchIllustration from '@assets/illustrations/search.webp';

type Props = { type: SearchType; query: string; onSelectType: (type: SearchType) => void };

/** Offers another tab when that one has results for `query`. */
export function NoResultsState({ type, query, onSelectType }: Props) {
  const matchingType = useFirstMatchingType(query);
  return (
    <EmptyState
      illustration={searchIllustration}
      title={`No ${type} found`}
      message={
        matchingType
          ? `“${query}” has matches among ${matchingType}.`
          : `Nothing here matches “${query}”. Check the spelling, or try fewer words.`
      }
      action={matchingType && { label: `Show ${matchingType}`, onPress: () => onSelectType(matchingType) }}
    />
  );
}
