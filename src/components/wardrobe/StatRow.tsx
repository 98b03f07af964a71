import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { colors, radii, spacing } from '@/styles/tokens';

type Props = { stats: { label: string; value: string }[] };

/** Figures side by side, or one to a line with large text. */
export function StatRow({ stats }: Props) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.card, !isStacked && styles.columns]}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isStacked ? styles.line : [styles.column, index > 0 && styles.divider]}
        >
          <Text variant="subheading" weight="bold" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  columns: { flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  line: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
