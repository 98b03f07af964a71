import { StyleSheet, View } from 'react-native';

import type { Order } from '@/api/generated/api.schemas';
import { StoreName } from '@/components/cart/StoreName';
import { Badge, Button, Column, GarmentTile, Row, RowChevron, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { colors, radii, spacing } from '@/styles/tokens';
import { countUnits } from '@/utils/cart';
import { formatShortDate } from '@/utils/dates';
import { formatMoney, formatPlural } from '@/utils/format';
import { listMilestones, TRACKING_LABELS } from '@/utils/orderTimeline';

import { describeReturnWindow, ORDER_STATUSES } from './orderStatuses';

export const ORDER_CARD_HEIGHT = 200;
const MAX_THUMBNAIL_COUNT = 2;
const THUMBNAIL_SIZE = 64;

type Props = { order: Order };

export function OrderCard({ order }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const status = ORDER_STATUSES[order.status];
  const unitCount = countUnits(order.lines);

  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel={`Order ${order.number} from ${order.store.name}, ${status.label}`}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        style={styles.body}
      >
        <Row gap="sm" justify="space-between" wrap>
          <StoreName store={order.store} />
          <Badge {...status} />
        </Row>
        <Row gap="sm">
          {order.lines.slice(0, isLargeText ? 1 : MAX_THUMBNAIL_COUNT).map((line) => (
            <GarmentTile
              key={line.id}
              imageUrl={line.product.thumbnailUrl}
              accessibilityLabel=""
              size={THUMBNAIL_SIZE}
            />
          ))}
          <Column flex={1} style={styles.summary}>
            <Text variant="secondary" numberOfLines={isLargeText ? 2 : 1}>
              {unitCount === 1 ? order.lines[0]?.title : formatPlural(unitCount, 'item')}
            </Text>
            <Text weight="bold">{formatMoney(order.totalMinor)}</Text>
            <Text variant="caption" color="textSecondary">
              No. {order.number}
            </Text>
          </Column>
          <RowChevron />
        </Row>
        <Milestones order={order} />
      </Touchable>
      {order.canRequestReturn && (
        <Row gap="sm" wrap style={styles.returnRow}>
          <Text variant="caption" color="textSecondary" style={styles.returnWindow}>
            {describeReturnWindow(order)}
          </Text>
          <Button
            label="Request return"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Return', { orderId: order.id })}
          />
        </Row>
      )}
    </View>
  );
}

function Milestones({ order }: Props) {
  return (
    <Row gap="xs" align="flex-start">
      {listMilestones(order).map(({ status, at }) => (
        <Column key={status} flex={1}>
          <View style={[styles.segment, !!at && styles.reachedSegment]} />
          <Text variant="caption" weight="semibold" color={at ? 'text' : 'textMuted'}>
            {TRACKING_LABELS[status]}
          </Text>
          {!!at && (
            <Text variant="caption" color="textSecondary">
              {formatShortDate(at)}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  body: { gap: spacing.md, padding: spacing.lg },
  summary: { marginLeft: spacing.xs },
  segment: { height: 4, marginVertical: spacing.xs, borderRadius: radii.circle, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.surfaceInverse },
  returnRow: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  returnWindow: { flexGrow: 1, flexBasis: '40%' },
});
