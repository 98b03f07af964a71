import { useState } from 'react';

import { Column, FilterSheet, type SheetProps, TextField } from '@/components/common';
import { ChipGroup } from '@/components/looks/ChipGroup';
import { HashtagSuggestions } from '@/components/looks/HashtagSuggestions';
import type { FeedFilters } from '@/hooks/looks/useFeed';
import { MAX_HASHTAG_LENGTH, parseHashtags } from '@/utils/hashtags';
import { STYLE_LABELS } from '@/utils/labels';
import { OCCASION_LABELS, PRICE_BAND_LABELS } from '@/utils/lookLabels';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { filters: FeedFilters; onApply: (filters: FeedFilters) => void };

export function FeedFilterSheet(props: Props) {
  return (
    <FilterSheet {...props} title="Filter looks" applyLabel="Show looks">
      {(draft, editDraft) => (
        <>
          <ChipGroup
            title="Style"
            labels={STYLE_LABELS}
            value={draft.style}
            onChange={(style) => editDraft({ style })}
          />
          <ChipGroup
            title="Price of an item"
            labels={PRICE_BAND_LABELS}
            value={draft.priceBand}
            onChange={(priceBand) => editDraft({ priceBand })}
          />
          <ChipGroup
            title="Occasion"
            labels={OCCASION_LABELS}
            value={draft.occasion}
            onChange={(occasion) => editDraft({ occasion })}
          />
          <HashtagFilter hashtag={draft.hashtag} onChange={(hashtag) => editDraft({ hashtag })} />
        </>
      )}
    </FilterSheet>
  );
}

type HashtagFilterProps = { hashtag: string | undefined; onChange: (hashtag: string | undefined) => void };

function HashtagFilter({ hashtag = '', onChange }: HashtagFilterProps) {
  const [text, setText] = useState(hashtag);

  function changeText(newText: string) {
    setText(newText);
    onChange(parseHashtags(newText).join('') || undefined);
  }

  return (
    <Column gap="xs">
      <TextField
        label="Hashtag"
        icon="pound"
        placeholder="Any hashtag"
        value={text}
        onChangeText={changeText}
        maxLength={MAX_HASHTAG_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <HashtagSuggestions prefix={hashtag} excludedHashtags={[hashtag]} onSelect={changeText} />
    </Column>
  );
}
