import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/api/generated/api.schemas';
import { Button, Chip, HorizontalScroll, Pill, Row, SearchField } from '@/components/common';
import { spacing } from '@/styles/tokens';
import { CATEGORY_PLURAL_LABELS, SEASON_LABELS } from '@/utils/labels';
import { setMembership } from '@/utils/collections';
import { CALENDAR_SEASONS, type GarmentFilters } from '@/utils/wardrobe/garments';

const MAX_SEARCH_LENGTH = 100;

type Props = {
  filters: GarmentFilters;
  onChange: (filters: GarmentFilters) => void;
  /** A null category is "All". */
  categories: { category: Category | null; count?: number }[];
  /** Adds the row of season and tag chips. */
  tags?: string[];
};

export function GarmentFilterBar({ filters, onChange, categories, tags }: Props) {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const changeFilters = (changes: Partial<GarmentFilters>) => onChange({ ...filters, ...changes });

  function closeSearch() {
    setIsSearchOpen(false);
    changeFilters({ searchText: '' });
  }

  return (
    <View style={styles.bar}>
      {isSearchOpen && (
        <Row style={styles.search}>
          <SearchField
            label="Search pieces"
            autoFocus
            maxLength={MAX_SEARCH_LENGTH}
            value={filters.searchText}
            onChangeText={(searchText) => changeFilters({ searchText })}
            containerStyle={styles.searchField}
          />
          <Button label="Cancel" accessibilityLabel="Cancel search" variant="text" size="small" onPress={closeSearch} />
        </Row>
      )}
      <HorizontalScroll>
        {!isSearchOpen && (
          <Pill label="Search pieces" icon="magnify" isLabelHidden onPress={() => setIsSearchOpen(true)} />
        )}
        {categories.map(({ category, count }) => (
          <Pill
            key={category ?? 'all'}
            label={category ? CATEGORY_PLURAL_LABELS[category] : 'All'}
            count={count}
            isSelected={category === filters.category}
            onPress={() => changeFilters({ category })}
          />
        ))}
      </HorizontalScroll>
      {tags && (
        <HorizontalScroll>
          {[null, ...CALENDAR_SEASONS].map((season) => (
            <Chip
              key={season ?? 'any'}
              label={season ? SEASON_LABELS[season] : 'Any season'}
              isSelected={season === filters.season}
              onPress={() => changeFilters({ season: season === filters.season ? null : season })}
            />
          ))}
          {[...new Set([...tags, ...filters.tags])].map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon="tag-outline"
              isSelected={filters.tags.includes(tag)}
              onPress={() => changeFilters({ tags: setMembership(filters.tags, tag, !filters.tags.includes(tag)) })}
            />
          ))}
        </HorizontalScroll>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm },
  search: { paddingLeft: spacing.page, paddingBottom: spacing.xs },
  searchField: { flex: 1 },
});
