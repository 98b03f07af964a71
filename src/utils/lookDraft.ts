import type {
  Category,
  Look,
  MediaType,
  Occasion,
  PatchedLookUpdateRequest,
  ProductSummary,
  Style,
  TryOnJob,
  Visibility,
} from '@/api/generated/api.schemas';
import type { LocalMedia } from '@/services/types';

import { findCaptionHashtags, formatHashtags, MAX_HASHTAG_COUNT, MAX_HASHTAG_LENGTH, parseHashtags } from './hashtags';
import type { Point, Size } from './pinLayout';

export const MAX_PHOTO_COUNT = 10;
export const MAX_TAG_COUNT = 30;
export const MAX_CAPTION_LENGTH = 1000;
export const MAX_VIDEO_SECONDS = 60;
const MAX_VIDEO_MEGABYTES = 300;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const PORTRAIT_SIZE = { width: 768, height: 1024 };

/** Where each garment lies on a try-on result, as fractions of the image. */
const TRY_ON_PIN_POSITIONS: Partial<Record<Category, Point>> = {
  top: { x: 0.5, y: 0.3 },
  outerwear: { x: 0.41, y: 0.4 },
  dress: { x: 0.5, y: 0.5 },
  bottom: { x: 0.45, y: 0.58 },
  shoes: { x: 0.45, y: 0.92 },
};

export type DraftMedia = Size & {
  /** A local URI or an API URL. It identifies the item within its draft. */
  url: string;
  /** What is uploaded on posting. The media of a posted look have no source. */
  source?: { file: LocalMedia } | { tryOnJobId: string };
  isAiGenerated: boolean;
};

export type TaggedItem = { product: ProductSummary; garmentId: string | null; isSimilar: boolean };

export type DraftTag = Point & TaggedItem & { id: string; mediaUrl: string };

export type LookDraft = {
  mediaType: MediaType;
  media: DraftMedia[];
  tags: DraftTag[];
  caption: string;
  hashtagText: string;
  style: Style | null;
  occasion: Occasion | null;
  visibility: Visibility;
};

const EMPTY_DRAFT: LookDraft = {
  mediaType: 'photo',
  media: [],
  tags: [],
  caption: '',
  hashtagText: '',
  style: null,
  occasion: null,
  visibility: 'public',
};

export function createEmptyDraft(hashtag: string | undefined): LookDraft {
  return hashtag ? { ...EMPTY_DRAFT, hashtagText: `#${hashtag} ` } : EMPTY_DRAFT;
}

export function createDraftFromLook({
  mediaType,
  media,
  tags,
  caption,
  hashtags,
  style,
  occasion,
  visibility,
}: Look): LookDraft {
  const captionHashtags = findCaptionHashtags(caption);
  return {
    mediaType,
    media,
    tags: media.flatMap(({ url }, index) =>
      tags.filter((tag) => tag.mediaIndex === index).map((tag) => ({ ...tag, mediaUrl: url })),
    ),
    caption,
    hashtagText: formatHashtags(hashtags.filter((hashtag) => !captionHashtags.includes(hashtag))),
    style,
    occasion,
    visibility,
  };
}

export function createDraftFromTryOn({ id, resultUrl, items }: TryOnJob): LookDraft {
  if (!resultUrl) return EMPTY_DRAFT;
  const tags = items.flatMap(({ product, category }) => {
    const position = TRY_ON_PIN_POSITIONS[category];
    if (!product || !position) return [];
    return { ...position, id: product.id, mediaUrl: resultUrl, product, garmentId: null, isSimilar: false };
  });
  const media = { ...PORTRAIT_SIZE, url: resultUrl, source: { tryOnJobId: id }, isAiGenerated: true };
  return { ...EMPTY_DRAFT, media: [media], tags };
}

export function addMedia(draft: LookDraft, files: LocalMedia[], mediaType: MediaType): LookDraft {
  const newMedia = files
    .filter((file) => !draft.media.some(({ url }) => url === file.uri))
    .map((file) => {
      // The picker reports a size of zero when the system does not provide one.
      const { width, height } = file.width > 0 && file.height > 0 ? file : PORTRAIT_SIZE;
      return { url: file.uri, width, height, source: { file }, isAiGenerated: false };
    });
  return { ...draft, mediaType, media: [...draft.media, ...newMedia] };
}

export function removeMedia(draft: LookDraft, { url }: DraftMedia): LookDraft {
  return {
    ...draft,
    media: draft.media.filter((item) => item.url !== url),
    tags: draft.tags.filter((tag) => tag.mediaUrl !== url),
  };
}

export function setCover(draft: LookDraft, cover: DraftMedia): LookDraft {
  return { ...draft, media: [cover, ...draft.media.filter(({ url }) => url !== cover.url)] };
}

/** Returns the message for a video that the server would refuse, so that it is never uploaded. */
export function findVideoError({ durationSeconds = 0, byteCount = 0 }: LocalMedia) {
  if (Math.round(durationSeconds) > MAX_VIDEO_SECONDS) {
    return `This video is longer than ${MAX_VIDEO_SECONDS} seconds. Trim it and try again.`;
  }
  if (byteCount > MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE) {
    return `This video is over ${MAX_VIDEO_MEGABYTES} MB. Choose a smaller one.`;
  }
  return undefined;
}

function listHashtags({ caption, hashtagText }: LookDraft) {
  return [...new Set([...findCaptionHashtags(caption), ...parseHashtags(hashtagText)])];
}

export function findHashtagError(draft: LookDraft) {
  const hashtags = listHashtags(draft);
  if (hashtags.length > MAX_HASHTAG_COUNT) return `Add up to ${MAX_HASHTAG_COUNT} hashtags.`;
  if (hashtags.some((hashtag) => hashtag.length > MAX_HASHTAG_LENGTH)) {
    return `A hashtag can have up to ${MAX_HASHTAG_LENGTH} characters.`;
  }
  return undefined;
}

/** Returns the request fields that posting and editing share. */
export function buildLookFields(draft: LookDraft): PatchedLookUpdateRequest {
  const { caption, style, occasion, visibility } = draft;
  const tags = draft.tags.map(({ mediaUrl, x, y, product, garmentId, isSimilar }) => ({
    mediaIndex: draft.media.findIndex(({ url }) => url === mediaUrl),
    x,
    y,
    productId: product.id,
    garmentId,
    isSimilar,
  }));
  return { caption, hashtags: listHashtags(draft), style, occasion, visibility, tags };
}
