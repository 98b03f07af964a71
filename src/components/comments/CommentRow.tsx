import { StyleSheet } from 'react-native';

import type { Comment } from '@/api/generated/api.schemas';
import { Column, IconButton, Row, Text, Touchable, UserAvatar } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { sizes, spacing } from '@/styles/tokens';
import { formatRelativeTime } from '@/utils/dates';

type Props = { comment: Comment; onOpenOptions: () => void };

export function CommentRow({ comment: { author, body, isEdited, createdAt }, onOpenOptions }: Props) {
  const navigation = useAppNavigation();
  return (
    <Row gap="md" align="flex-start">
      <Touchable
        accessibilityLabel={`${author.handle}'s profile`}
        onPress={() => navigation.push('UserProfile', { handle: author.handle })}
      >
        <UserAvatar url={author.avatarMediaUrl} name={author.handle} size={sizes.touchTarget} />
      </Touchable>
      <Column flex={1}>
        <Row align="baseline" wrap style={styles.heading}>
          <Text variant="secondary" weight="semibold" numberOfLines={1} style={styles.handle}>
            {author.handle}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatRelativeTime(createdAt)}
            {isEdited && ' · Edited'}
          </Text>
        </Row>
        <Text>{body}</Text>
      </Column>
      <IconButton
        icon="dots-horizontal"
        color="textMuted"
        accessibilityLabel={`Options for ${author.handle}'s comment`}
        onPress={onOpenOptions}
        style={styles.optionsButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.sm },
  handle: { flexShrink: 1 },
  optionsButton: { marginTop: -spacing.md, marginHorizontal: -spacing.sm },
});
