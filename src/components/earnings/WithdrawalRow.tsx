import type { Withdrawal } from '@/api/generated/api.schemas';
import { Column, IconCircle, Row, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { formatShortDate } from '@/utils/dates';

import { StatusAmount } from './StatusAmount';

const STATUSES = {
  requested: { label: 'Requested', tone: 'accent' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger', isVoid: true },
} as const;

type Props = { withdrawal: Withdrawal };

export function WithdrawalRow({ withdrawal: { ibanMasked, amountMinor, status, createdAt } }: Props) {
  const isLargeText = useIsLargeText();
  const amount = <StatusAmount amountMinor={amountMinor} {...STATUSES[status]} />;
  return (
    <Row accessible gap="md">
      <IconCircle icon="bank-outline" />
      <Column flex={1}>
        <Text variant="secondary" weight="semibold">
          {ibanMasked}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatShortDate(createdAt)}
        </Text>
        {status === 'rejected' && (
          <Text variant="caption" color="textMuted">
            Returned to your balance
          </Text>
        )}
        {isLargeText && amount}
      </Column>
      {!isLargeText && amount}
    </Row>
  );
}
