import { type ComponentProps, type ReactNode } from 'react';
import searchIllustration from '@assets/illustrations/search.webp';

import { EmptyState, QueryView, Screen } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import type { Identified } from '@/utils/collections';

type Props<Item> = Pick<ComponentProps<typeof QueryView<Item[]>>, 'query' | 'skeleton'> & {
  id: string;
  /** What the user calls the record, such as "outfit". */
  noun: string;
  children: (item: Item) => ReactNode;
};

/** Renders the screen of one garment, outfit or plan once it is found in its list, and every other state until then. */
export function RecordScreen<Item extends Identified>({ query, skeleton, id, noun, children }: Props<Item>) {
  const navigation = useAppNavigation();
  const item = query.data?.find((candidate) => candidate.id === id);
  if (item) return children(item);
  return (
    <Screen>
      {/* The record may be in the response of a refetch that is under way. */}
      <QueryView query={query.fetchStatus === 'fetching' ? { ...query, data: undefined } : query} skeleton={skeleton}>
        {() => (
          <EmptyState
            illustration={searchIllustration}
            title={`This ${noun} is no longer here`}
            message="It may have been deleted on another device."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
