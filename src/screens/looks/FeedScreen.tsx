import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import type { LookCard } from '@/api/generated/api.schemas';
import { InboxButton } from '@/components/alerts/InboxButton';
import { EmptyState, IconButton, Screen } from '@/components/common';
import { FeedControls, listActiveFilters } from '@/components/feed/FeedControls';
import { FeedGrid } from '@/components/feed/FeedGrid';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import type { FeedParameters } from '@/hooks/looks/useFeed';
import feedIllustration from '@assets/illustrations/feed.webp';
import searchIllustration from '@assets/illustrations/search.webp';

export function FeedScreen() {
  const navigation = useAppNavigation();
  const [parameters, setParameters] = useState<FeedParameters>({ sort: 'for_you' });
  const listRef = useRef<FlashListRef<LookCard>>(null);
  useScrollToTop(listRef);
  const openComposer = () => navigation.navigate('PostComposer');

  return (
    <Screen
      title="Twirl"
      actions={
        <>
          <IconButton icon="magnify" accessibilityLabel="Search" onPress={() => navigation.navigate('Search')} />
          <IconButton icon="plus-box-outline" accessibilityLabel="New look" onPress={openComposer} />
          <InboxButton />
        </>
      }
    >
      <FeedControls parameters={parameters} onChange={setParameters} />
      <FeedGrid
        // Another sort or filter starts at the top.
        key={JSON.stringify(parameters)}
        ref={listRef}
        hasEndNote
        parameters={parameters}
        empty={
          listActiveFilters(parameters).length > 0 ? (
            <EmptyState
              illustration={searchIllustration}
              title="No looks match"
              message="Try removing a filter or two."
              action={{ label: 'Clear filters', onPress: () => setParameters({ sort: parameters.sort }) }}
            />
          ) : (
            <EmptyState
              illustration={feedIllustration}
              title="No looks yet"
              message="Share what you're wearing and start the feed."
              action={{ label: 'Post a look', onPress: openComposer }}
            />
          )
        }
      />
    </Screen>
  );
}
