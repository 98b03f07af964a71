import type { Visibility } from '@/api/generated/api.schemas';
import { Column, Notice, SelectSheet, TextField, ValueRow } from '@/components/common';
import { ChipGroup } from '@/components/looks/ChipGroup';
import { HashtagSuggestions } from '@/components/looks/HashtagSuggestions';
import { buildVisibilityOptions } from '@/components/settings/visibilityOptions';
import { useMe } from '@/hooks/auth/useMe';
import { useSheet } from '@/hooks/common/useSheet';
import { formatHashtags, parseHashtags } from '@/utils/hashtags';
import { STYLE_LABELS, VISIBILITY_LABELS } from '@/utils/labels';
import { findHashtagError, type LookDraft, MAX_CAPTION_LENGTH } from '@/utils/lookDraft';
import { OCCASION_LABELS } from '@/utils/lookLabels';

const VISIBILITY_OPTIONS = buildVisibilityOptions({
  public: 'In the feed, in search and by link',
  followers: 'Only people who follow you',
  private: 'Kept on your profile, for you alone',
});

/** Returns a message when the author's profile admits fewer people than the look's own setting. */
function findAudienceLimit(lookVisibility: Visibility, profileVisibility: Visibility | undefined) {
  if (profileVisibility === 'private' && lookVisibility !== 'private') {
    return 'Your profile is private, so only you will see this look.';
  }
  if (profileVisibility === 'followers' && lookVisibility === 'public') {
    return 'Your profile is for followers, so only they will see this look.';
  }
  return undefined;
}

type Props = { draft: LookDraft; onChange: (changes: Partial<LookDraft>) => void };

export function DraftFields({ draft, onChange }: Props) {
  const { data: me } = useMe();
  const visibilitySheet = useSheet();
  const audienceLimit = findAudienceLimit(draft.visibility, me?.profileVisibility);
  return (
    <Column gap="lg">
      <TextField
        label="Caption"
        placeholder="Say something about this look"
        value={draft.caption}
        onChangeText={(caption) => onChange({ caption })}
        maxLength={MAX_CAPTION_LENGTH}
        multiline
      />
      <HashtagField draft={draft} onChange={onChange} />
      <ChipGroup
        title="Style"
        labels={STYLE_LABELS}
        value={draft.style}
        onChange={(style) => onChange({ style: style ?? null })}
      />
      <ChipGroup
        title="Occasion"
        labels={OCCASION_LABELS}
        value={draft.occasion}
        onChange={(occasion) => onChange({ occasion: occasion ?? null })}
      />
      <ValueRow
        label="Who can see it"
        value={VISIBILITY_LABELS[draft.visibility]}
        onPress={visibilitySheet.open}
        hasDivider={false}
      />
      {!!audienceLimit && <Notice tone="neutral" icon="lock-outline" message={audienceLimit} />}
      <SelectSheet
        {...visibilitySheet.props}
        title="Who can see it"
        options={VISIBILITY_OPTIONS}
        value={draft.visibility}
        onChange={(visibility) => onChange({ visibility })}
      />
    </Column>
  );
}

function HashtagField({ draft, onChange }: Props) {
  const hashtags = parseHashtags(draft.hashtagText);
  const lastHashtag = hashtags.at(-1) ?? '';
  const typedPrefix = draft.hashtagText.toLowerCase().endsWith(lastHashtag) ? lastHashtag : '';

  function completeHashtag(hashtag: string) {
    const completedHashtags = [...hashtags.filter((name) => name !== typedPrefix), hashtag];
    onChange({ hashtagText: `${formatHashtags(completedHashtags)} ` });
  }

  return (
    <Column gap="xs">
      <TextField
        label="Hashtags"
        placeholder="#layers #weekend"
        value={draft.hashtagText}
        onChangeText={(hashtagText) => onChange({ hashtagText })}
        error={findHashtagError(draft)}
        keyboardType="twitter"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <HashtagSuggestions prefix={typedPrefix} excludedHashtags={hashtags} onSelect={completeHashtag} />
    </Column>
  );
}
