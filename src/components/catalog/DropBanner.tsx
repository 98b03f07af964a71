import { StyleSheet } from 'react-native';

import { DropReminderButton } from '@/components/alerts/AlertButtons';
import { Badge, Button, Column, RemoteImage, Row, Skeleton, Text, Touchable } from '@/components/common';
import { useRemainingSeconds } from '@/hooks/catalog/useDropClock';
import { useDrops } from '@/hooks/catalog/useProducts';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { type Drop, formatCountdown, getSalePhase } from '@/utils/drops';
import { formatShortMoney } from '@/utils/format';

const BANNER_HEIGHT = 156;

/** Features the next drop, or the latest live one when none is upcoming. */
export function DropBanner() {
  const { data: drops = [], isLoading } = useDrops();
  if (isLoading) return <Skeleton width="auto" height={BANNER_HEIGHT} style={styles.margins} />;
  const drop = drops.find((candidate) => getSalePhase(candidate) !== 'on_sale') ?? drops.at(-1);
  return drop && <FeaturedDrop drop={drop} />;
}

function FeaturedDrop({ drop }: { drop: Drop }) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const remainingSeconds = useRemainingSeconds(drop);
  const isLive = remainingSeconds === 0;
  const openProduct = () => navigation.navigate('Product', { productId: drop.id });
  return (
    <Row align="stretch" style={[styles.banner, styles.margins]}>
      <Column flex={1} gap="sm" align="flex-start" justify="space-between" style={styles.details}>
        <Touchable
          accessibilityLabel={`${isLive ? 'Live' : 'Next'} drop: ${drop.title}`}
          onPress={openProduct}
          style={styles.titles}
        >
          <Text variant="caption" weight="bold" color="accent" style={styles.countdown}>
            {isLive ? 'LIVE NOW' : `NEXT DROP${isLargeText ? '\n' : ' · '}${formatCountdown(remainingSeconds)}`}
          </Text>
          <Text variant="heading" color="textInverse" numberOfLines={2}>
            {drop.title}
          </Text>
          <Text variant="caption" color="textInverse" numberOfLines={1}>
            {drop.brand} · {formatShortMoney(drop.priceMinor)}
          </Text>
        </Touchable>
        {isLive ? (
          <Button label="Shop now" size="small" onPress={openProduct} />
        ) : (
          <DropReminderButton product={drop} size="small" />
        )}
      </Column>
      <Touchable
        accessibilityLabel="All drops"
        onPress={() => navigation.navigate('Drops')}
        style={[styles.imagePanel, isLargeText && styles.narrowPanel]}
      >
        <RemoteImage url={drop.thumbnailUrl} isTransparent contentFit="contain" style={styles.image} />
        <Badge tone="overlay" trailingIcon="arrow-right" label={isLargeText ? 'All' : 'All drops'} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
  banner: {
    minHeight: BANNER_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.accentSubtle,
  },
  details: { padding: spacing.lg, backgroundColor: colors.surfaceInverse },
  titles: { gap: spacing.xs, minHeight: sizes.touchTarget, maxWidth: '100%' },
  countdown: { fontVariant: ['tabular-nums'] },
  imagePanel: { width: '38%', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  narrowPanel: { width: '28%' },
  image: { flex: 1, alignSelf: 'stretch' },
});
