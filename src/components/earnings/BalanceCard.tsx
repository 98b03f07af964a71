import { StyleSheet } from 'react-native';

import type { Balance } from '@/api/generated/api.schemas';
import { Button, Card, Column, Row, Text } from '@/components/common';
import { spacing } from '@/styles/tokens';
import { formatMoney } from '@/utils/format';

type Props = { balance: Balance; onWithdraw: () => void };

export function BalanceCard({ balance, onWithdraw }: Props) {
  const shortfallMinor = balance.minWithdrawalMinor - balance.availableMinor;
  return (
    <Column gap="sm">
      <Card fill="surfaceInverse" style={styles.available}>
        <Column accessible gap="xs">
          <Text variant="secondary" color="textInverse">
            Available
          </Text>
          <Text variant="display" color="textInverse">
            {formatMoney(balance.availableMinor)}
          </Text>
          {shortfallMinor > 0 && (
            <Text variant="caption" weight="medium" color="accent">
              Earn {formatMoney(shortfallMinor)} more to make a withdrawal
            </Text>
          )}
        </Column>
        <Button label="Request withdrawal" icon="bank-outline" onPress={onWithdraw} />
      </Card>
      <Row gap="sm" align="stretch">
        <Figure label="Pending" amountMinor={balance.pendingMinor} />
        <Figure label="Withdrawn" amountMinor={balance.withdrawnMinor} />
      </Row>
    </Column>
  );
}

function Figure({ label, amountMinor }: { label: string; amountMinor: number }) {
  return (
    <Card accessible style={styles.figure}>
      <Text variant="caption" weight="medium" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{formatMoney(amountMinor)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  available: { gap: spacing.lg },
  figure: { flex: 1, gap: 0, paddingVertical: spacing.md },
});
