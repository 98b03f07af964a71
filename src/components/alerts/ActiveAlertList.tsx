import { StyleSheet } from 'react-native';

import type { Alert } from '@/api/generated/api.schemas';
import { ItemRow } from '@/components/cart/ItemRow';
import { EmptyState, IconButton, PaginatedList, Row, SkeletonRows, Touchable } from '@/components/common';
import { useActiveAlertPages, useSetAlert } from '@/hooks/alerts/useAlerts';
import { useAppNavigation, useOpenTab } from '@/hooks/common/useAppNavigation';
import { formatSize } from '@/utils/cart';
import { formatDropStart, isDrop } from '@/utils/drops';
import { formatShortMoney } from '@/utils/format';
import alertsIllustration from '@assets/illustrations/alerts.webp';

import { PushPermissionCard } from './PushPermissionCard';

export function ActiveAlertList() {
  const openTab = useOpenTab();
  const query = useActiveAlertPages();
  return (
    <PaginatedList
      query={query}
      header={<PushPermissionCard />}
      keyExtractor={(alert) => alert.id}
      renderItem={(alert) => <ActiveAlertRow alert={alert} />}
      skeleton={<SkeletonRows imageSize={64} />}
      empty={
        <EmptyState
          illustration={alertsIllustration}
          title="You're not watching anything"
          message="Turn on an alert for a product to hear when its price drops or your size is back."
          action={{ label: 'Browse the shop', onPress: () => openTab('Shop') }}
        />
      }
    />
  );
}

function describeAlert({ kind, product, size }: Alert) {
  if (kind === 'price_drop') return `Price alert · now ${formatShortMoney(product.priceMinor)}`;
  if (kind === 'back_in_stock') return `Stock alert · ${size ? formatSize(size) : 'Any size'}`;
  return isDrop(product) ? `Drop · ${formatDropStart(product)}` : 'Drop reminder';
}

function ActiveAlertRow({ alert }: { alert: Alert }) {
  const navigation = useAppNavigation();
  const { mutate: setIsActive, isPending } = useSetAlert(alert);
  const { id: productId, title, thumbnailUrl } = alert.product;
  const description = describeAlert(alert);
  return (
    <Row gap="sm">
      <Touchable
        accessibilityLabel={`${title}, ${description}`}
        onPress={() => navigation.push('Product', { productId })}
        style={styles.product}
      >
        <ItemRow imageUrl={thumbnailUrl} title={title} detail={description} />
      </Touchable>
      <IconButton
        variant="surface"
        icon="bell-remove-outline"
        accessibilityLabel={`Turn off alert for ${title}`}
        disabled={isPending}
        onPress={() => setIsActive(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  product: { flex: 1 },
});
