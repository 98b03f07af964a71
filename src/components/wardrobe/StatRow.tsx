import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';

type Props = { stats: { label: string; value: string }[] };

export function StatRow({ stats }: Props) {
  return (
    <Row gap="sm" align="stretch" wrap>
      {stats.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="subheading" weight="bold">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: {
    flexGrow: 1,
    minWidth: '28%',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
