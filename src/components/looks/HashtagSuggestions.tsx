import { Chip, HorizontalScroll } from '@/components/common';
import { useHashtagSuggestions } from '@/hooks/looks/useLooks';

type Props = { prefix: string; excludedHashtags: string[]; onSelect: (hashtag: string) => void };

/** Popular hashtags that start with `prefix`. Place it inside the page margin. */
export function HashtagSuggestions({ prefix, excludedHashtags, onSelect }: Props) {
  const hashtags = useHashtagSuggestions(prefix).filter((hashtag) => !excludedHashtags.includes(hashtag));
  if (hashtags.length === 0) return null;
  return (
    <HorizontalScroll isInsidePageMargin>
      {hashtags.map((hashtag) => (
        <Chip key={hashtag} label={`#${hashtag}`} onPress={() => onSelect(hashtag)} />
      ))}
    </HorizontalScroll>
  );
}
