import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/common';
import { formatMoney } from '@/utils/format';

type Props = { label: string; amountMinor: number; isProminent?: boolean };

export function TotalRow({ label, amountMinor, isProminent }: Props) {
  const amount = formatMoney(amountMinor);
  return (
    <Row accessible role="group" aria-label={`${label}: ${amount}`} gap="md">
      <Text
        variant={isProminent ? 'subheading' : 'secondary'}
        color={isProminent ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isProminent ? 'heading' : 'secondary'} weight={isProminent ? 'bold' : 'semibold'}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
