import { StyleSheet, View } from 'react-native';

import { Badge, Text, type Tone } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { spacing } from '@/styles/tokens';
import { formatMoney } from '@/utils/format';

type Props = {
  amountMinor: number;
  label: string;
  tone: Tone;
  /** Strikes out an amount that no longer counts. */
  isVoid?: boolean;
};

export function StatusAmount({ amountMinor, label, tone, isVoid }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.row : styles.column}>
      <Text weight="bold" color={isVoid ? 'textMuted' : 'text'} style={isVoid && styles.struck}>
        {formatMoney(amountMinor)}
      </Text>
      <Badge label={label} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
});
