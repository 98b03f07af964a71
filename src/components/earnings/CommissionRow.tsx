import type { Commission } from '@/api/generated/api.schemas';
import { ItemRow } from '@/components/cart/ItemRow';
import { Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { formatShortDate, parseDate } from '@/utils/dates';
import { formatMoney, formatShortMoney } from '@/utils/format';

import { StatusAmount } from './StatusAmount';

const STATUSES = {
  pending: { label: 'Pending', tone: 'accent' },
  available: { label: 'Available', tone: 'success' },
  reversed: { label: 'Reversed', tone: 'neutral', isVoid: true },
} as const;

type Props = { commission: Commission };

export function CommissionRow({ commission }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { product, lookId, amountMinor } = commission;
  const status = STATUSES[commission.status];
  const amount = <StatusAmount amountMinor={amountMinor} {...status} />;
  return (
    <Touchable
      accessibilityLabel={`${product.title}, ${formatMoney(amountMinor)}, ${status.label}`}
      accessibilityHint="Opens the look"
      disabled={!lookId}
      onPress={() => lookId && navigation.navigate('LookDetail', { lookId })}
    >
      <ItemRow
        imageUrl={product.thumbnailUrl}
        title={product.title}
        detail={`${formatShortDate(commission.createdAt)} · ${formatShortMoney(commission.saleMinor)} sale`}
        trailing={!isLargeText && amount}
      >
        {commission.status !== 'available' && (
          <Text variant="caption" color="textMuted">
            {explainStatus(commission)}
          </Text>
        )}
        {isLargeText && amount}
      </ItemRow>
    </Touchable>
  );
}

function explainStatus({ status, availableAt }: Commission) {
  if (status === 'reversed') return 'The buyer was refunded';
  if (!availableAt) return 'Not delivered yet';
  return parseDate(availableAt) > new Date() ? `Available on ${formatShortDate(availableAt)}` : 'Checking for returns';
}
