import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LookCard as LookCardData } from '@/api/generated/api.schemas';
import { Badge, Column, Icon, IconCircle, RemoteImage, Row, Text, Touchable, UserAvatar } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { radii, spacing } from '@/styles/tokens';
import { formatCompactCount, formatPlural } from '@/utils/format';
import { VISIBILITY_LABELS } from '@/utils/labels';
import { getFrameAspectRatio } from '@/utils/pinLayout';

import { LikeButton } from './LikeButton';
import { LookStatusBadge } from './LookStatus';

const FOOTER_HEIGHT = 36;

type Props = { look: LookCardData; onLongPress?: (look: LookCardData) => void };

export const LookCard = memo(function LookCard({ look, onLongPress }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { author, cover, caption, itemCount, tryOnCount } = look;
  const isVideo = look.mediaType === 'video';
  return (
    <View>
      <Touchable
        accessibilityLabel={caption ? `Look by ${author.handle}: ${caption}` : `Look by ${author.handle}`}
        accessibilityHint={`${formatPlural(itemCount, 'item')}, ${formatPlural(tryOnCount, 'try-on')}`}
        onPress={() => navigation.push('LookDetail', { lookId: look.id })}
        onLongPress={onLongPress && (() => onLongPress(look))}
      >
        <View>
          <RemoteImage url={cover.thumbnailUrl} aspectRatio={getFrameAspectRatio(cover)} radius={radii.card} />
          <Column gap="xs" align="flex-start" style={styles.labels}>
            <LookStatusBadge status={look.status} />
            {look.visibility === 'private' && (
              <Badge tone="dark" icon="lock-outline" label={VISIBILITY_LABELS.private} />
            )}
            {cover.isAiGenerated && <Badge tone="overlay" icon="creation" label="AI image" />}
          </Column>
          {(isVideo || look.mediaCount > 1) && (
            <View style={styles.mediaIcon}>
              <IconCircle
                icon={isVideo ? 'play' : 'image-multiple'}
                size={28}
                fill="surfaceInverse"
                color="textInverse"
              />
            </View>
          )}
          {itemCount > 0 && (
            <Badge
              tone="overlay"
              icon="tag-outline"
              label={isLargeText ? String(itemCount) : formatPlural(itemCount, 'item')}
              style={styles.itemCount}
            />
          )}
        </View>
        <Row gap="sm" style={styles.footer}>
          {!isLargeText && <UserAvatar url={author.avatarMediaUrl} name={author.handle} size={22} />}
          <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.handle}>
            {author.handle}
          </Text>
          <Row gap="xs">
            <Icon name="auto-fix" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {formatCompactCount(tryOnCount)}
            </Text>
          </Row>
        </Row>
      </Touchable>
      <LikeButton look={look} variant="overlay" style={styles.likeButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  mediaIcon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  itemCount: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  footer: { height: FOOTER_HEIGHT, paddingRight: spacing.sm },
  handle: { flex: 1 },
  likeButton: { position: 'absolute', right: 0, bottom: FOOTER_HEIGHT },
});
