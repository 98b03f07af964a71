import { randomUUID } from 'expo-crypto';
import { type Dispatch, type SetStateAction, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, IconButton, Row } from '@/components/common';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/styles/tokens';
import {
  type DraftMedia,
  type DraftTag,
  type LookDraft,
  MAX_PHOTO_COUNT,
  MAX_TAG_COUNT,
  removeMedia,
  setCover,
  type TaggedItem,
} from '@/utils/lookDraft';
import type { Point } from '@/utils/pinLayout';

import { DraftTagList } from './DraftTagList';
import { ItemPickerSheet } from './ItemPickerSheet';
import { PhotoStrip } from './PhotoStrip';
import { TagCanvas } from './TagCanvas';

/** Successive heights of the pins that are added without a tap, as fractions of the media. */
const DEFAULT_PIN_HEIGHTS = [0.35, 0.6, 0.85, 0.48, 0.72];

type Props = {
  draft: LookDraft;
  /** The first of the draft's media. */
  cover: DraftMedia;
  setDraft: Dispatch<SetStateAction<LookDraft>>;
  canChangeMedia: boolean;
  onAddPhotos: () => void;
};

export function MediaEditor({ draft, cover, setDraft, canChangeMedia, onAddPhotos }: Props) {
  const [selectedUrl, setSelectedUrl] = useState<string>();
  const [newTagPosition, setNewTagPosition] = useState<Point>();
  const media = draft.media.find(({ url }) => url === selectedUrl) ?? cover;
  const mediaTags = draft.tags.filter((tag) => tag.mediaUrl === media.url);
  const isVideo = draft.mediaType === 'video';
  const canAddPhotos = canChangeMedia && !isVideo && draft.media.length < MAX_PHOTO_COUNT;

  function updateTags(update: (tags: DraftTag[]) => DraftTag[]) {
    setDraft((current) => ({ ...current, tags: update(current.tags) }));
  }

  function startTagging(position: Point) {
    if (draft.tags.length < MAX_TAG_COUNT) setNewTagPosition(position);
    else showToast(`You can tag up to ${MAX_TAG_COUNT} items.`, { kind: 'error' });
  }

  function addTag(item: TaggedItem) {
    if (!newTagPosition) return;
    const tag = { ...item, ...newTagPosition, id: randomUUID(), mediaUrl: media.url };
    updateTags((tags) => [...tags, tag]);
    setNewTagPosition(undefined);
  }

  function moveTag({ id }: DraftTag, position: Point) {
    updateTags((tags) => tags.map((tag) => (tag.id === id ? { ...tag, ...position } : tag)));
  }

  return (
    <Column gap="sm">
      <TagCanvas media={media} isVideo={isVideo} tags={mediaTags} onTap={startTagging} onMoveTag={moveTag}>
        {canChangeMedia && (
          <Row gap="sm" style={styles.mediaActions}>
            {media !== cover && (
              <Button
                label="Make cover"
                variant="secondary"
                size="small"
                onPress={() => setDraft(setCover(draft, media))}
              />
            )}
            <IconButton
              icon="trash-can-outline"
              variant="overlay"
              accessibilityLabel={isVideo ? 'Remove video' : 'Remove photo'}
              onPress={() => setDraft(removeMedia(draft, media))}
            />
          </Row>
        )}
      </TagCanvas>
      {(canAddPhotos || draft.media.length > 1) && (
        <PhotoStrip
          photos={draft.media}
          selectedUrl={media.url}
          onSelect={setSelectedUrl}
          onAdd={canAddPhotos ? onAddPhotos : undefined}
        />
      )}
      <DraftTagList
        tags={mediaTags}
        onAdd={() => startTagging({ x: 0.5, y: DEFAULT_PIN_HEIGHTS[mediaTags.length] ?? 0.5 })}
        onRemove={({ id }) => updateTags((tags) => tags.filter((tag) => tag.id !== id))}
      />
      <ItemPickerSheet
        isOpen={newTagPosition !== undefined}
        onClose={() => setNewTagPosition(undefined)}
        onSelect={addTag}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  mediaActions: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
