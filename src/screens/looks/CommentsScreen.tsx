import { StyleSheet } from 'react-native';

import type { Look } from '@/api/generated/api.schemas';
import { CommentThread } from '@/components/comments/CommentThread';
import { Column, RemoteImage, Row, Screen, Text } from '@/components/common';
import { LookUnavailableState } from '@/components/looks/LookUnavailableState';
import { createLookCommentSource } from '@/hooks/looks/lookComments';
import { useLook } from '@/hooks/looks/useLooks';
import { useAuthStore } from '@/stores/authStore';
import { colors, PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';

export function CommentsScreen({ route }: RootScreenProps<'Comments'>) {
  const { lookId } = route.params;
  const { data: look } = useLook(lookId);
  const userId = useAuthStore((state) => state.userId);
  if (look === null) {
    return (
      <Screen title="Comments">
        <LookUnavailableState />
      </Screen>
    );
  }
  return (
    <CommentThread
      source={createLookCommentSource(lookId)}
      reportType="look_comment"
      canModerate={look?.author.id === userId}
      header={look && <LookSummary look={look} />}
    />
  );
}

function LookSummary({ look }: { look: Look }) {
  return (
    <Row gap="md" style={styles.summary}>
      <RemoteImage
        url={look.cover.thumbnailUrl}
        aspectRatio={PORTRAIT_ASPECT_RATIO}
        radius={spacing.sm}
        style={styles.cover}
      />
      <Column flex={1}>
        <Text variant="secondary" weight="semibold" numberOfLines={1}>
          Look by {look.author.handle}
        </Text>
        {look.caption !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {look.caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: spacing.page,
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  cover: { width: 48 },
});
