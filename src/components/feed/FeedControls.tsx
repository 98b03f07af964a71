import { StyleSheet, View } from 'react-native';

import { Chip, HorizontalScroll, Pill } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import type { FeedFilters, FeedParameters } from '@/hooks/looks/useFeed';
import { spacing } from '@/styles/tokens';
import { STYLE_LABELS, toOptions } from '@/utils/labels';
import { FEED_SORT_LABELS, OCCASION_LABELS, PRICE_BAND_LABELS } from '@/utils/lookLabels';

import { FeedFilterSheet } from './FeedFilterSheet';

export function listActiveFilters({ style, priceBand, occasion, hashtag }: FeedFilters) {
  const labels: Record<keyof FeedFilters, string | undefined> = {
    style: style && STYLE_LABELS[style],
    priceBand: priceBand && PRICE_BAND_LABELS[priceBand],
    occasion: occasion && OCCASION_LABELS[occasion],
    hashtag: hashtag && `#${hashtag}`,
  };
  return Object.entries(labels).flatMap(([name, label]) => (label ? { name, label } : []));
}

type Props = { parameters: FeedParameters; onChange: (parameters: FeedParameters) => void };

/** The filter button, the sort pills and a removable chip for each active filter. */
export function FeedControls({ parameters, onChange }: Props) {
  const filterSheet = useSheet();
  const { sort, ...filters } = parameters;
  const activeFilters = listActiveFilters(filters);
  return (
    <View style={styles.controls}>
      <HorizontalScroll>
        <Pill
          label="Filters"
          isLabelHidden
          icon="tune-variant"
          count={activeFilters.length || undefined}
          onPress={filterSheet.open}
        />
        {toOptions(FEED_SORT_LABELS).map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            isSelected={value === sort}
            onPress={() => onChange({ ...filters, sort: value })}
          />
        ))}
      </HorizontalScroll>
      {activeFilters.length > 0 && (
        <HorizontalScroll>
          {activeFilters.map(({ name, label }) => (
            <Chip key={name} label={label} isSelected onPress={() => onChange({ ...parameters, [name]: undefined })} />
          ))}
          <Chip label="Clear" icon="close" onPress={() => onChange({ sort })} />
        </HorizontalScroll>
      )}
      <FeedFilterSheet
        {...filterSheet.props}
        filters={filters}
        onApply={(newFilters) => onChange({ ...newFilters, sort })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.xs },
});
