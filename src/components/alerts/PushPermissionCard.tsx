import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { requestPushPermission, useIsPushRegistered } from '@/hooks/notifications/pushRegistration';
import { spacing } from '@/styles/tokens';

type Props = { style?: StyleProp<ViewStyle> };

/** Renders nothing while the notification permission is granted or unknown. */
export function PushPermissionCard({ style }: Props) {
  const isLargeText = useIsLargeText();
  if (useIsPushRegistered() !== false) return null;
  return (
    <Card fill="accentSubtle" style={[styles.card, style]}>
      {!isLargeText && <Icon name="bell-off-outline" />}
      <Text variant="secondary" weight="medium" style={styles.message}>
        Notifications are off on this phone.
      </Text>
      <Button
        label="Turn on"
        accessibilityLabel="Turn on notifications"
        variant="dark"
        size="small"
        onPress={requestPushPermission}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    marginVertical: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
});
