import { useState } from 'react';

import { Column, FilterActions } from '@/components/common';
import { ChipGroup } from '@/components/looks/ChipGroup';
import type { ProductFilters } from '@/hooks/catalog/useProducts';
import { GENDER_LABELS, SEASON_LABELS } from '@/utils/labels';
import { PRICE_BAND_LABELS } from '@/utils/lookLabels';

type Props = { filters: ProductFilters; onApply: (filters: ProductFilters) => void };

export function ProductFilterForm({ filters, onApply }: Props) {
  const [gender, setGender] = useState(filters.gender);
  const [season, setSeason] = useState(filters.season);
  const [priceBand, setPriceBand] = useState(filters.priceBand);
  return (
    <Column gap="md">
      <ChipGroup title="Gender" labels={GENDER_LABELS} value={gender} onChange={setGender} />
      <ChipGroup title="Season" labels={SEASON_LABELS} value={season} onChange={setSeason} />
      <ChipGroup title="Price" labels={PRICE_BAND_LABELS} value={priceBand} onChange={setPriceBand} />
      <FilterActions
        applyLabel="Show products"
        onApply={() => onApply({ gender, season, priceBand })}
        onReset={() => onApply({})}
      />
    </Column>
  );
}
