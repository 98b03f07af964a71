import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { OrderLine, ReturnReason } from '@/api/generated/api.schemas';
import { ItemRow } from '@/components/cart/ItemRow';
import { QuantityStepper } from '@/components/cart/QuantityStepper';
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
  Text,
  Touchable,
} from '@/components/common';
import { ReturnAddressCard } from '@/components/orders/ReturnAddressCard';
import { useOrder, useRequestReturn } from '@/hooks/orders/useOrders';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatSizeAndQty } from '@/utils/cart';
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

const getKeptQty = (line: OrderLine) => line.qty - line.refundedQty;

export function ReturnScreen({ navigation, route }: RootScreenProps<'Return'>) {
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const returnRequest = useRequestReturn(orderId);
  const [reason, setReason] = useState<ReturnReason>();
  const [qtyByLineId, setQtyByLineId] = useState<Record<string, number>>({});
  const lines = query.data?.lines.filter((line) => getKeptQty(line) > 0) ?? [];
  // An order's only line starts selected.
  const getReturnQty = (line: OrderLine) => qtyByLineId[line.id] ?? (lines.length === 1 ? getKeptQty(line) : 0);
  const items = lines.map((line) => ({ lineId: line.id, qty: getReturnQty(line) })).filter(({ qty }) => qty > 0);

  function submitReturn() {
    returnRequest.mutate(
      { items, reason },
      {
        onSuccess: () => {
          showToast("Return requested. We've emailed you the details.");
          navigation.popTo('OrderDetail', { orderId });
        },
      },
    );
  }

  function getSubmitLabel() {
    if (items.length === 0) return 'Choose an item';
    return reason ? 'Confirm return' : 'Choose a reason';
  }

  const footer = query.data && (
    <>
      {returnRequest.isError && <FieldError message={getErrorMessage(returnRequest.error)} />}
      <TotalRow
        label="Your refund"
        amountMinor={lines.reduce((total, line) => total + line.unitPriceMinor * getReturnQty(line), 0)}
        isProminent
      />
      <Button
        label={getSubmitLabel()}
        disabled={items.length === 0 || !reason}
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
                <ReturnLine
                  key={line.id}
                  line={line}
                  qty={getReturnQty(line)}
                  onChange={(qty) => setQtyByLineId({ ...qtyByLineId, [line.id]: qty })}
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

type ReturnLineProps = { line: OrderLine; qty: number; onChange: (qty: number) => void };

/** A checkbox that selects all of the line's kept units, and a stepper when there are several. */
function ReturnLine({ line, qty, onChange }: ReturnLineProps) {
  const keptQty = getKeptQty(line);
  const isChecked = qty > 0;
  const sizeAndQty = formatSizeAndQty({ size: line.size, qty: keptQty });
  return (
    <Column gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        accessibilityLabel={`${line.title}, ${sizeAndQty}`}
        haptic="selection"
        onPress={() => onChange(isChecked ? 0 : keptQty)}
      >
        <ItemRow
          imageUrl={line.product.thumbnailUrl}
          title={line.title}
          detail={sizeAndQty}
          amountMinor={line.unitPriceMinor * keptQty}
          trailing={
            isChecked ? <Icon name="checkbox-marked" /> : <Icon name="checkbox-blank-outline" color="textMuted" />
          }
        />
      </Touchable>
      {isChecked && keptQty > 1 && (
        <Row gap="md" justify="flex-end" wrap>
          <Text variant="secondary" color="textSecondary">
            How many?
          </Text>
          <QuantityStepper itemName={line.title} value={qty} maximum={keptQty} onChange={onChange} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  reasons: { columnGap: spacing.sm },
});
