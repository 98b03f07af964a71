import { StyleSheet } from 'react-native';

import { Button, Column, IconCircle, Text } from '@/components/common';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { spacing } from '@/styles/tokens';

/** Follows the last look of a feed. */
export function FeedEnd() {
  const openTab = useOpenTab();
  return (
    <Column align="center" gap="sm" style={styles.end}>
      <IconCircle icon="check" fill="accentSubtle" />
      <Text variant="subheading" align="center">
        {"You're all caught up"}
      </Text>
      <Button label="Browse the shop" variant="secondary" size="small" onPress={() => openTab('Shop')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: spacing.xl },
});
