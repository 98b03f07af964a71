import { StyleSheet } from 'react-native';

import { Badge, Column, Text, type Tone } from '@/components/common';
import { formatMoney } from '@/utils/format';

type Props = {
  amountMinor: number;
  label: string;
  tone: Tone;
  /** Strikes out an amount that no longer counts. */
  isVoid?: boolean;
};

export function StatusAmount({ amountMinor, label, tone, isVoid }: Props) {
  return (
    <Column align="flex-end" gap="xs">
      <Text weight="bold" color={isVoid ? 'textMuted' : 'text'} style={isVoid && styles.struck}>
        {formatMoney(amountMinor)}
      </Text>
      <Badge label={label} tone={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
