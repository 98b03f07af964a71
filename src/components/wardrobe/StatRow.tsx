import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';

type Props = { stats: { label: string; value: string }[] };

export function StatRow({ stats }: Props) {
  return (
    <Row align="stretch" style={styles.card}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.divider]}
        >
          <Text variant="subheading" weight="bold" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  stat: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
