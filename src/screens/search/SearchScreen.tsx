import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ListSearchResultsType as SearchType } from '@/api/generated/api.schemas';
import { BackButton, Column, Row, Screen, SearchField, UnderlineTabs } from '@/components/common';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { useAuthStore } from '@/stores/authStore';
import { addRecentSearch, restoreRecentSearches } from '@/stores/recentSearchStore';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { toOptions } from '@/utils/labels';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_DELAY_MS = 300;
const TABS = toOptions<SearchType>({ users: 'Users', looks: 'Looks', products: 'Products', hashtags: 'Hashtags' });
const TYPES_BY_PREFIX: Partial<Record<string, SearchType>> = { '@': 'users', '#': 'hashtags' };

// Spreading counts an emoji as one character, as the server does.
const isSearchable = (query: string) => [...query].length >= MIN_QUERY_LENGTH;

function recordQuery(query: string) {
  if (isSearchable(query)) addRecentSearch(query);
}

export function SearchScreen({ route, navigation }: RootScreenProps<'Search'>) {
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const [type, setType] = useState(route.params?.type ?? 'looks');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const userId = useAuthStore((state) => state.userId);

  useEffect(() => {
    if (userId) void restoreRecentSearches(userId);
  }, [userId]);
  // The screen loses focus when a result is opened.
  useEffect(() => navigation.addListener('blur', () => recordQuery(query)), [navigation, query]);

  function changeText(nextText: string) {
    const prefixType = TYPES_BY_PREFIX[nextText.charAt(0)];
    if (prefixType && nextText[0] !== text[0]) setType(prefixType);
    setText(nextText);
  }

  const header = (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      <SearchField
        label="Search Twirl"
        placeholder={isLargeText ? 'Search' : 'Looks, products or people'}
        autoFocus
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => recordQuery(text.trim())}
        containerStyle={styles.field}
      />
    </Row>
  );

  return (
    <Screen header={header}>
      {isSearchable(query) ? (
        <Column flex={1} gap="sm">
          <Column hasPageMargin>
            <UnderlineTabs options={TABS} value={type} onChange={setType} />
          </Column>
          <SearchResults type={type} query={query} onSelectType={setType} />
        </Column>
      ) : (
        <SearchSuggestions onSelectQuery={changeText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.page },
  field: { flex: 1 },
});
