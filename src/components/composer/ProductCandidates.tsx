import { useState } from 'react';

import type { Category, ProductSummary } from '@/api/generated/api.schemas';
import { Chip, Column, EmptyState, HorizontalScroll, SearchField } from '@/components/common';
import { useProductSearch } from '@/hooks/wardrobe/useProductSearch';
import { formatShortMoney } from '@/utils/format';
import { CATEGORY_PLURAL_LABELS, toOptions } from '@/utils/labels';
import searchIllustration from '@assets/illustrations/search.webp';

import { CandidateGrid } from './CandidateGrid';

const MAX_QUERY_LENGTH = 100;

type Props = {
  /** Lists only this category, without the category chips. */
  fixedCategory?: Category;
  onSelect: (product: ProductSummary) => void;
};

export function ProductCandidates({ fixedCategory, onSelect }: Props) {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(fixedCategory ?? null);
  const query = useProductSearch(searchText, category);
  return (
    <Column gap="sm">
      <SearchField
        label="Search by name or brand"
        placeholder="Name or brand"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_QUERY_LENGTH}
      />
      {!fixedCategory && (
        <HorizontalScroll isInsidePageMargin>
          {toOptions(CATEGORY_PLURAL_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === category}
              onPress={() => setCategory(value === category ? null : value)}
            />
          ))}
        </HorizontalScroll>
      )}
      <CandidateGrid
        query={query}
        getCaption={(product) => `${formatShortMoney(product.priceMinor)} · ${product.brand}`}
        onSelect={onSelect}
        empty={
          <EmptyState
            illustration={searchIllustration}
            title="Nothing matches"
            message="Try a shorter name or another brand."
          />
        }
      />
    </Column>
  );
}
