import type { Comment, Look, LookMedia, ProductSummary, Tag } from '@/api/generated/api.schemas';

export const LOOK_AUTHOR = { id: 'user-2', handle: 'noor', displayName: 'Noor', avatarMediaUrl: null };

export function buildTaggedProduct(fields: Partial<ProductSummary> = {}) {
  return {
    id: 'product-1',
    title: 'Wool coat',
    brand: 'Norda',
    category: 'outerwear',
    priceMinor: 18900,
    thumbnailUrl: '/products/product-1/cutout',
    ...fields,
  } as ProductSummary;
}

export function buildTag(fields: Partial<Tag> = {}): Tag {
  return {
    id: 'tag-1',
    mediaIndex: 0,
    x: 0.4,
    y: 0.4,
    product: buildTaggedProduct(),
    garmentId: null,
    isSimilar: false,
    ...fields,
  };
}

export function buildLookMedia(id: string, fields: Partial<LookMedia> = {}): LookMedia {
  const url = `/look-media/${id}`;
  return { url, thumbnailUrl: `${url}?size=list`, width: 960, height: 1280, isAiGenerated: false, ...fields };
}

export function buildLook({ id = 'look-1', ...fields }: Partial<Look> = {}): Look {
  const cover = buildLookMedia(id);
  return {
    id,
    author: LOOK_AUTHOR,
    caption: id,
    hashtags: [],
    style: 'classic',
    occasion: null,
    status: 'published',
    visibility: 'public',
    mediaType: 'photo',
    mediaCount: 1,
    cover,
    media: [cover],
    tags: [buildTag()],
    itemCount: 1,
    tryOnCount: 12,
    likeCount: 3,
    commentCount: 0,
    isLiked: false,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}

export function buildComment(fields: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    author: LOOK_AUTHOR,
    body: 'Lovely coat',
    isEdited: false,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}
