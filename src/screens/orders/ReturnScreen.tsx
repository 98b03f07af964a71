import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Order, OrderLine, ReturnReason } from '@/api/generated/api.schemas';
import { ItemRow } from '@/components/cart/ItemRow';
import { TotalRow } from '@/components/cart/TotalRow';
import {
  Button,
  Column,
  FieldError,
  Icon,
  Pill,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  SkeletonRows,
  Touchable,
} from '@/components/common';
import { ReturnAddressCard } from '@/components/orders/ReturnAddressCard';
import { useOrder, useRequestReturn } from '@/hooks/orders/useOrders';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatSizeAndQty } from '@/utils/cart';
import { formatMoney } from '@/utils/format';
import { toOptions } from '@/utils/labels';

const REASON_LABELS: Record<ReturnReason, string> = {
  too_small: 'Too small',
  too_large: 'Too big',
  damaged: 'Damaged',
  not_as_described: 'Not as pictured',
  wrong_item: 'Wrong item',
  changed_mind: 'Changed my mind',
  other: 'Rather not say',
};

function listReturnableLines(order: Order | undefined) {
  return order?.lines.filter((line) => !line.isRefunded) ?? [];
}

export function ReturnScreen({ navigation, route }: RootScreenProps<'Return'>) {
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const returnRequest = useRequestReturn(orderId);
  const [reason, setReason] = useState<ReturnReason>();
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const lines = listReturnableLines(query.data);
  // An order's only line starts selected.
  const selectedLines = lines.filter((line) => selection[line.id] ?? lines.length === 1);

  function submitReturn() {
    returnRequest.mutate(
      { lineIds: selectedLines.map((line) => line.id), reason },
      {
        onSuccess: () => {
          showToast("Return requested. We've emailed you the details.");
          navigation.popTo('OrderDetail', { orderId });
        },
      },
    );
  }

  const footer = query.data && (
    <>
      {returnRequest.isError && <FieldError message={getErrorMessage(returnRequest.error)} />}
      <TotalRow
        label="Your refund"
        amountMinor={selectedLines.reduce((total, line) => total + line.totalMinor, 0)}
        isProminent
      />
      <Button
        label="Confirm return"
        disabled={selectedLines.length === 0 || !reason}
        isLoading={returnRequest.isPending}
        onPress={submitReturn}
      />
    </>
  );

  return (
    <Screen title="Request return" footer={footer}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} imageSize={64} />}>
        {(order) => (
          <ScrollContent>
            <Column gap="sm">
              <SectionHeader title="What are you sending back?" />
              {lines.map((line) => (
                <LineCheckbox
                  key={line.id}
                  line={line}
                  isChecked={selectedLines.includes(line)}
                  onChange={(isChecked) => setSelection({ ...selection, [line.id]: isChecked })}
                />
              ))}
            </Column>
            <Column>
              <SectionHeader title="What's the reason?" />
              <Row role="radiogroup" aria-label="Reason" wrap style={styles.reasons}>
                {toOptions(REASON_LABELS).map(({ value, label }) => (
                  <Pill key={value} label={label} isSelected={value === reason} onPress={() => setReason(value)} />
                ))}
              </Row>
            </Column>
            <ReturnAddressCard address={order.returnAddress} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

type LineCheckboxProps = { line: OrderLine; isChecked: boolean; onChange: (isChecked: boolean) => void };

function LineCheckbox({ line, isChecked, onChange }: LineCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={`${line.title}, ${formatSizeAndQty(line)}`}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
    >
      <ItemRow
        imageUrl={line.product.thumbnailUrl}
        title={line.title}
        detail={`${formatSizeAndQty(line)} · ${formatMoney(line.totalMinor)}`}
        trailing={
          isChecked ? <Icon name="checkbox-marked" /> : <Icon name="checkbox-blank-outline" color="textMuted" />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  reasons: { columnGap: spacing.sm },
});
