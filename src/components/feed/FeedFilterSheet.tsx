import { useState } from 'react';

import { Column, FilterActions, Sheet, type SheetProps, TextField } from '@/components/common';
import { ChipGroup } from '@/components/looks/ChipGroup';
import { HashtagSuggestions } from '@/components/looks/HashtagSuggestions';
import type { FeedFilters } from '@/hooks/looks/useFeed';
import { MAX_HASHTAG_LENGTH, parseHashtags } from '@/utils/hashtags';
import { STYLE_LABELS } from '@/utils/labels';
import { OCCASION_LABELS, PRICE_BAND_LABELS } from '@/utils/lookLabels';

type FormProps = { filters: FeedFilters; onApply: (filters: FeedFilters) => void };

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & FormProps;

export function FeedFilterSheet({ filters, onApply, ...sheetProps }: Props) {
  function applyFilters(newFilters: FeedFilters) {
    sheetProps.onClose();
    onApply(newFilters);
  }

  return (
    <Sheet {...sheetProps} title="Filter looks">
      <FilterForm filters={filters} onApply={applyFilters} />
    </Sheet>
  );
}

function FilterForm({ filters, onApply }: FormProps) {
  const [draft, setDraft] = useState(filters);
  const [hashtagText, setHashtagText] = useState(filters.hashtag ?? '');
  const hashtag = parseHashtags(hashtagText).join('');
  return (
    <Column gap="md">
      <ChipGroup
        title="Style"
        labels={STYLE_LABELS}
        value={draft.style}
        onChange={(style) => setDraft({ ...draft, style })}
      />
      <ChipGroup
        title="Price of an item"
        labels={PRICE_BAND_LABELS}
        value={draft.priceBand}
        onChange={(priceBand) => setDraft({ ...draft, priceBand })}
      />
      <ChipGroup
        title="Occasion"
        labels={OCCASION_LABELS}
        value={draft.occasion}
        onChange={(occasion) => setDraft({ ...draft, occasion })}
      />
      <Column gap="xs">
        <TextField
          label="Hashtag"
          icon="pound"
          placeholder="Any hashtag"
          value={hashtagText}
          onChangeText={setHashtagText}
          maxLength={MAX_HASHTAG_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <HashtagSuggestions prefix={hashtag} excludedHashtags={[hashtag]} onSelect={setHashtagText} />
      </Column>
      <FilterActions
        applyLabel="Show looks"
        onApply={() => onApply({ ...draft, hashtag: hashtag || undefined })}
        onReset={() => onApply({})}
      />
    </Column>
  );
}
