import { useState } from 'react';

import type { GetFeedSort } from '@/api/generated/api.schemas';
import { Column, EmptyState, HorizontalScroll, Pill, Screen } from '@/components/common';
import { FeedGrid } from '@/components/feed/FeedGrid';
import type { RootScreenProps } from '@/types/navigation';
import { FEED_SORT_LABELS } from '@/utils/lookLabels';
import feedIllustration from '@assets/illustrations/feed.webp';

const SORTS: GetFeedSort[] = ['trending', 'newest', 'most_tried_on'];

export function HashtagFeedScreen({ navigation, route }: RootScreenProps<'HashtagFeed'>) {
  const { hashtag } = route.params;
  const [sort, setSort] = useState(SORTS[0]);
  return (
    <Screen title={`#${hashtag}`}>
      <Column flex={1} gap="xs">
        <HorizontalScroll>
          {SORTS.map((value) => (
            <Pill
              key={value}
              label={FEED_SORT_LABELS[value]}
              isSelected={value === sort}
              onPress={() => setSort(value)}
            />
          ))}
        </HorizontalScroll>
        <FeedGrid
          key={sort}
          parameters={{ sort, hashtag }}
          empty={
            <EmptyState
              illustration={feedIllustration}
              title="No looks here yet"
              message={`Be the first to post with #${hashtag}.`}
              action={{ label: 'Post a look', onPress: () => navigation.navigate('PostComposer', { hashtag }) }}
            />
          }
        />
      </Column>
    </Screen>
  );
}
