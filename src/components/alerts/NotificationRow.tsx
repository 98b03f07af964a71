import { StyleSheet, View } from 'react-native';

import type { Notification } from '@/api/generated/api.schemas';
import { Column, GarmentTile, IconCircle, Text, Touchable, UserAvatar } from '@/components/common';
import { useOpenNotificationLink } from '@/hooks/notifications/useNotifications';
import { colors, radii, spacing } from '@/styles/tokens';
import { formatRelativeTime } from '@/utils/dates';

import { NOTIFICATION_ICONS } from './notificationIcons';

const IMAGE_SIZE = 56;
const KIND_ICON_SIZE = 26;
const UNREAD_DOT_SIZE = 10;

type Props = { notification: Notification; isUnread: boolean };

export function NotificationRow({ notification, isUnread }: Props) {
  const openLink = useOpenNotificationLink();
  const { title, body, link } = notification.payload;
  const time = formatRelativeTime(notification.createdAt);
  return (
    <Touchable
      accessibilityLabel={[isUnread && 'Unread', title, body].filter(Boolean).join(', ')}
      accessibilityHint={time}
      disabled={!link}
      onPress={() => openLink(link)}
      style={styles.row}
    >
      <NotificationImage notification={notification} />
      <Column flex={1}>
        <Text variant="secondary" weight={isUnread ? 'bold' : 'medium'}>
          {title}
        </Text>
        {!!body && (
          <Text variant="secondary" color="textSecondary" numberOfLines={link ? 3 : undefined}>
            {body}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </Column>
      {isUnread && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

function NotificationImage({ notification: { kind, actor, payload } }: Pick<Props, 'notification'>) {
  const icon = NOTIFICATION_ICONS[kind];
  if (!actor && !payload.imageUrl) return <IconCircle icon={icon} size={IMAGE_SIZE} fill="accentSubtle" />;
  return (
    <View>
      {actor ? (
        <UserAvatar url={actor.avatarMediaUrl} name={actor.handle} size={IMAGE_SIZE} />
      ) : (
        <GarmentTile imageUrl={payload.imageUrl} accessibilityLabel="" size={IMAGE_SIZE} />
      )}
      <View style={styles.kindIcon}>
        <IconCircle icon={icon} size={KIND_ICON_SIZE} fill="accentSubtle" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  kindIcon: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radii.circle,
    backgroundColor: colors.accent,
  },
});
