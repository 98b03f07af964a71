import { StyleSheet } from 'react-native';

import type { Look } from '@/api/generated/api.schemas';
import { Icon, Row, Text, Touchable } from '@/components/common';
import { SaveButton } from '@/components/folders/SaveButton';
import { LikeButton } from '@/components/looks/LikeButton';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { sizes, spacing } from '@/styles/tokens';
import { formatCount, formatPlural } from '@/utils/format';

type Props = { look: Look };

export function LookActivityRow({ look }: Props) {
  const navigation = useAppNavigation();
  return (
    <Row wrap style={styles.row}>
      <LikeButton look={look} variant="inline" />
      <Touchable
        accessibilityLabel={`Comments, ${formatCount(look.commentCount)}`}
        onPress={() => navigation.push('Comments', { lookId: look.id })}
      >
        <Row gap="sm" style={styles.commentButton}>
          <Icon name="comment-outline" />
          <Text variant="secondary" weight="semibold">
            {formatCount(look.commentCount)}
          </Text>
        </Row>
      </Touchable>
      <Row gap="xs" style={styles.trailing}>
        <Icon name="auto-fix" size={16} color="textSecondary" />
        <Text variant="secondary" color="textSecondary">
          {formatPlural(look.tryOnCount, 'try-on')}
        </Text>
        <SaveButton refType="look" refId={look.id} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg },
  commentButton: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  trailing: { marginLeft: 'auto', marginRight: -spacing.md },
});
