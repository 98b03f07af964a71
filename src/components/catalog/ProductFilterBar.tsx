import { StyleSheet, View } from 'react-native';

import type { ListProductsSort } from '@/api/generated/api.schemas';
import { Chip, HorizontalScroll, SelectSheet } from '@/components/common';
import type { ProductFilters } from '@/hooks/catalog/useProducts';
import { useSheet } from '@/hooks/common/useSheet';
import { spacing } from '@/styles/tokens';
import { GENDER_LABELS, SEASON_LABELS, toOptions } from '@/utils/labels';
import { PRICE_BAND_LABELS } from '@/utils/lookLabels';

import { ProductFilterSheet } from './ProductFilterSheet';

const SORT_LABELS: Record<ListProductsSort, string> = {
  recommended: 'For you',
  newest: 'Newest',
  price_low: 'Lowest price',
  price_high: 'Highest price',
};

type Props = {
  filters: ProductFilters;
  sort: ListProductsSort;
  onFiltersChange: (filters: ProductFilters) => void;
  onSortChange: (sort: ListProductsSort) => void;
};

/** The filter and sort buttons, and a removable chip for each active filter. */
export function ProductFilterBar({ filters, sort, onFiltersChange, onSortChange }: Props) {
  const filterSheet = useSheet();
  const sortSheet = useSheet();
  const { gender, season, priceBand } = filters;
  const filterCount = Object.values(filters).filter(Boolean).length;

  function renderActiveFilter(name: keyof ProductFilters, label: string) {
    return <Chip label={label} isSelected onPress={() => onFiltersChange({ ...filters, [name]: undefined })} />;
  }

  return (
    <View style={styles.bar}>
      <HorizontalScroll>
        <Chip label="Filters" icon="tune-variant" count={filterCount || undefined} onPress={filterSheet.open} />
        <Chip
          label={SORT_LABELS[sort]}
          accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
          icon="swap-vertical"
          onPress={sortSheet.open}
        />
        {gender && renderActiveFilter('gender', GENDER_LABELS[gender])}
        {season && renderActiveFilter('season', SEASON_LABELS[season])}
        {priceBand && renderActiveFilter('priceBand', PRICE_BAND_LABELS[priceBand])}
      </HorizontalScroll>
      <ProductFilterSheet {...filterSheet.props} filters={filters} onApply={onFiltersChange} />
      <SelectSheet
        {...sortSheet.props}
        title="Sort by"
        options={toOptions(SORT_LABELS)}
        value={sort}
        onChange={onSortChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.xs },
});
