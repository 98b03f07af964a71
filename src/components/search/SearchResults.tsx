import type { ComponentType, ReactElement } from 'react';

import type { ListSearchResultsType as SearchType } from '@/api/generated/api.schemas';
import { ProductGrid } from '@/components/catalog/ProductGrid';
import { IconCircle, ListRow, OfflineState, PaginatedList } from '@/components/common';
import { LookGrid } from '@/components/looks/LookGrid';
import { FollowableUserRow, UserRowSkeleton } from '@/components/social/UserRow';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useSearchResults } from '@/hooks/search/useSearch';
import { formatPlural } from '@/utils/format';

import { NoResultsState } from './NoResultsState';

type ResultsProps = { query: string; empty: ReactElement };

const RESULT_LISTS: Record<SearchType, ComponentType<ResultsProps>> = {
  users: UserResults,
  looks: LookResults,
  products: ProductResults,
  hashtags: HashtagResults,
};

type Props = { type: SearchType; query: string; onSelectType: (type: SearchType) => void };

export function SearchResults(props: Props) {
  const { type, query } = props;
  const isOnline = useIsOnline();
  const Results = RESULT_LISTS[type];
  if (!isOnline) return <OfflineState />;
  return <Results key={query} query={query} empty={<NoResultsState {...props} />} />;
}

function UserResults({ query, empty }: ResultsProps) {
  return (
    <PaginatedList
      query={useSearchResults('users', query)}
      keyExtractor={(user) => user.id}
      renderItem={(user) => <FollowableUserRow user={user} />}
      skeleton={<UserRowSkeleton />}
      empty={empty}
    />
  );
}

function LookResults({ query, empty }: ResultsProps) {
  return <LookGrid query={useSearchResults('looks', query)} empty={empty} />;
}

function ProductResults({ query, empty }: ResultsProps) {
  return <ProductGrid query={useSearchResults('products', query)} empty={empty} />;
}

function HashtagResults({ query, empty }: ResultsProps) {
  const navigation = useAppNavigation();
  return (
    <PaginatedList
      query={useSearchResults('hashtags', query)}
      gap={0}
      keyExtractor={(hashtag) => hashtag.name}
      renderItem={({ name, lookCount }) => (
        <ListRow
          title={`#${name}`}
          description={formatPlural(lookCount, 'look')}
          leading={<IconCircle icon="pound" fill="accentSubtle" />}
          hasDivider={false}
          onPress={() => navigation.push('HashtagFeed', { hashtag: name })}
        />
      )}
      skeleton={<UserRowSkeleton />}
      empty={empty}
    />
  );
}
