import { FilterSheet, type SheetProps } from '@/components/common';
import { ChipGroup } from '@/components/looks/ChipGroup';
import type { ProductFilters } from '@/hooks/catalog/useProducts';
import { GENDER_LABELS, SEASON_LABELS } from '@/utils/labels';
import { PRICE_BAND_LABELS } from '@/utils/lookLabels';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  filters: ProductFilters;
  onApply: (filters: ProductFilters) => void;
};

export function ProductFilterSheet(props: Props) {
  return (
    <FilterSheet {...props} title="Filter products" applyLabel="Show items">
      {(draft, editDraft) => (
        <>
          <ChipGroup
            title="Gender"
            labels={GENDER_LABELS}
            value={draft.gender}
            onChange={(gender) => editDraft({ gender })}
          />
          <ChipGroup
            title="Season"
            labels={SEASON_LABELS}
            value={draft.season}
            onChange={(season) => editDraft({ season })}
          />
          <ChipGroup
            title="Price"
            labels={PRICE_BAND_LABELS}
            value={draft.priceBand}
            onChange={(priceBand) => editDraft({ priceBand })}
          />
        </>
      )}
    </FilterSheet>
  );
}
