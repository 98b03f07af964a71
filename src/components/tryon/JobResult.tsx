import { ActivityIndicator, StyleSheet } from 'react-native';

import type { TryOnItem, TryOnJob } from '@/api/generated/api.schemas';
import { TotalRow } from '@/components/cart/TotalRow';
import {
  Column,
  GarmentTile,
  Icon,
  type IconName,
  ListRow,
  Notice,
  Row,
  ScrollContent,
  Text,
  Touchable,
} from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSaveResult, useShareResult } from '@/hooks/tryon/useResultFile';
import { colors, sizes, spacing } from '@/styles/tokens';
import { formatMoney } from '@/utils/format';

import { ResultImage } from './ResultImage';

const SOURCE_LABELS = { product: 'No longer in the shop', garment: 'From your wardrobe', photo: 'From your photo' };

/** Returns the product of an item that was picked in the shop and is still sold there. */
export function getShopProduct(item: TryOnItem) {
  return item.source === 'product' ? item.product : null;
}

type Props = { job: TryOnJob; resultUrl: string; shouldReveal: boolean; isRetrying: boolean; onRetry: () => void };

export function JobResult({ job, resultUrl, shouldReveal, isRetrying, onRetry }: Props) {
  const navigation = useAppNavigation();
  const saving = useSaveResult();
  const sharing = useShareResult();
  const products = job.items.flatMap((item) => getShopProduct(item) ?? []);
  const totalMinor = products.reduce((sum, { priceMinor }) => sum + priceMinor, 0);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <ResultImage job={job} shouldReveal={shouldReveal} />
      <Row>
        <ResultAction
          icon="tray-arrow-down"
          label="Save"
          isLoading={saving.isPending}
          onPress={() => saving.mutate(resultUrl)}
        />
        <ResultAction
          icon="export-variant"
          label="Share"
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(resultUrl)}
        />
        <ResultAction icon="refresh" label="Retry" isLoading={isRetrying} onPress={onRetry} />
        {job.avatar.isSelf && (
          <ResultAction
            icon="plus-box-outline"
            label="Post"
            onPress={() => navigation.navigate('PostComposer', { tryOnJobId: job.id })}
          />
        )}
      </Row>
      <Column>
        {job.items.map((item) => (
          <ItemRow key={item.id} item={item} lookId={job.lookId ?? undefined} />
        ))}
      </Column>
      {products.length > 1 && (
        <TotalRow label={`${products.length} pieces to buy`} amountMinor={totalMinor} isProminent />
      )}
      <Notice
        tone="neutral"
        icon="ruler"
        message="This shows the look, not the size. Check each piece's sizes before you buy."
      />
    </ScrollContent>
  );
}

type ResultActionProps = { icon: IconName; label: string; isLoading?: boolean; onPress: () => void };

function ResultAction({ icon, label, isLoading, onPress }: ResultActionProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.action}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} /> : <Icon name={icon} />}
      <Text variant="caption" weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}

function ItemRow({ item, lookId }: { item: TryOnItem; lookId?: string }) {
  const navigation = useAppNavigation();
  const product = getShopProduct(item);
  return (
    <ListRow
      title={item.title}
      description={product ? `${product.brand} · ${formatMoney(product.priceMinor)}` : SOURCE_LABELS[item.source]}
      leading={<GarmentTile imageUrl={item.imageUrl} accessibilityLabel="" size={56} />}
      hasDivider={false}
      onPress={product ? () => navigation.navigate('Product', { productId: product.id, lookId }) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: sizes.control },
  spinner: { height: sizes.icon },
});
