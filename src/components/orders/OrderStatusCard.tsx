import { StyleSheet } from 'react-native';

import type { Order } from '@/api/generated/api.schemas';
import { Card, Icon, Row, Text, TONES } from '@/components/common';

import { describeOrderStatus, ORDER_STATUSES } from './orderStatuses';

type Props = { order: Order };

export function OrderStatusCard({ order }: Props) {
  const { label, icon, tone } = ORDER_STATUSES[order.status];
  const { backgroundColor, color } = TONES[tone];
  return (
    <Card aria-live="polite" style={{ backgroundColor }}>
      <Row gap="sm">
        <Icon name={icon} color={color} />
        <Text role="heading" variant="heading" style={styles.title}>
          {label}
        </Text>
      </Row>
      <Text variant="secondary">{describeOrderStatus(order)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
