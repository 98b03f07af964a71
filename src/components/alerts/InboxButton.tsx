import { IconButton } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';

export function InboxButton() {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      accessibilityLabel="Alerts"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('AlertsInbox')}
    />
  );
}
