import type { Look } from '@/api/generated/api.schemas';
import { Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { appendHashtags, splitCaption } from '@/utils/hashtags';

type Props = { look: Look };

export function LookCaption({ look }: Props) {
  const navigation = useAppNavigation();
  const caption = appendHashtags(look.caption, look.hashtags);
  if (caption === '') return null;
  return (
    <Text>
      {splitCaption(caption).map(({ text, hashtag }, index) =>
        hashtag ? (
          <Text key={index} role="link" weight="bold" onPress={() => navigation.push('HashtagFeed', { hashtag })}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
