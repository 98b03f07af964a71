import { StyleSheet, View } from 'react-native';

import { AnimatedListItem, Chip, Column, IconButton, ListRow, Row, SectionHeader } from '@/components/common';
import { FeedGrid } from '@/components/feed/FeedGrid';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useHashtagSuggestions } from '@/hooks/looks/useLooks';
import { clearRecentSearches, removeRecentSearch, useRecentSearchStore } from '@/stores/recentSearchStore';
import { spacing } from '@/styles/tokens';

const MAX_HASHTAG_COUNT = 8;

type Props = { onSelectQuery: (query: string) => void };

/** Shown before a search: recent queries, popular hashtags and trending looks. */
export function SearchSuggestions({ onSelectQuery }: Props) {
  return (
    <FeedGrid
      parameters={{ sort: 'trending' }}
      header={
        <Column gap="sm" hasPageMargin>
          <RecentSearches onSelectQuery={onSelectQuery} />
          <PopularHashtags />
          <SectionHeader title="Trending now" />
        </Column>
      }
      empty={null}
    />
  );
}

function RecentSearches({ onSelectQuery }: Props) {
  const queries = useRecentSearchStore((state) => state.queries);
  if (queries.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Recent" action={{ label: 'Clear all', onPress: clearRecentSearches }} />
      {queries.map((query) => (
        <AnimatedListItem key={query} style={styles.recentRow}>
          <Column flex={1}>
            <ListRow
              title={query}
              icon="history"
              trailing={null}
              hasDivider={false}
              onPress={() => onSelectQuery(query)}
            />
          </Column>
          <IconButton
            icon="close"
            color="textMuted"
            accessibilityLabel={`Remove ${query}`}
            onPress={() => removeRecentSearch(query)}
          />
        </AnimatedListItem>
      ))}
    </View>
  );
}

function PopularHashtags() {
  const navigation = useAppNavigation();
  const hashtags = useHashtagSuggestions('').slice(0, MAX_HASHTAG_COUNT);
  if (hashtags.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Popular hashtags" />
      <Row wrap style={styles.hashtags}>
        {hashtags.map((hashtag) => (
          <Chip key={hashtag} label={`#${hashtag}`} onPress={() => navigation.push('HashtagFeed', { hashtag })} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  recentRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  hashtags: { columnGap: spacing.sm },
});
