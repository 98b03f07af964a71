export const MAX_HASHTAG_COUNT = 10;
export const MAX_HASHTAG_LENGTH = 30;

const NAME_PATTERN = /[\p{L}\p{M}\p{N}_]+/gu;
const INLINE_HASHTAG_PATTERN = /(#[\p{L}\p{M}\p{N}_]+)/u;

type CaptionPart = { text: string; hashtag?: string };

/** "#Denim, layers #denim" becomes ["denim", "layers"]. */
export function parseHashtags(text: string) {
  return [...new Set(text.toLowerCase().match(NAME_PATTERN))];
}

export function formatHashtags(hashtags: string[]) {
  return hashtags.map((hashtag) => `#${hashtag}`).join(' ');
}

export function splitCaption(caption: string): CaptionPart[] {
  // Splitting on a capturing group puts the matches at the odd indexes.
  return caption
    .split(INLINE_HASHTAG_PATTERN)
    .map((text, index) => (index % 2 === 1 ? { text, hashtag: text.slice(1).toLowerCase() } : { text }));
}

export function findCaptionHashtags(caption: string) {
  return splitCaption(caption).flatMap(({ hashtag }) => hashtag ?? []);
}

/** Returns `caption` followed by those of `hashtags` that it does not contain. */
export function appendHashtags(caption: string, hashtags: readonly string[]) {
  const captionHashtags = findCaptionHashtags(caption);
  return `${caption} ${formatHashtags(hashtags.filter((hashtag) => !captionHashtags.includes(hashtag)))}`.trim();
}
