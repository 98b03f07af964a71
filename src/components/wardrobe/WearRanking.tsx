import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Garment } from '@/api/generated/api.schemas';
import { Column, GarmentTile, List, Pill, Row, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { colors, radii, spacing } from '@/styles/tokens';
import { formatShortDate } from '@/utils/dates';
import { formatCount, formatMoney, formatPlural, formatShortMoney } from '@/utils/format';
import { getCostPerWear, sortByLeastWorn, summarizeWardrobe } from '@/utils/wardrobe/garments';

import { StatRow } from './StatRow';

type Props = { garments: Garment[]; onPress: (garment: Garment) => void; onRefresh: () => Promise<unknown> };

export function WearRanking({ garments, onPress, onRefresh }: Props) {
  const [isMostWornFirst, setIsMostWornFirst] = useState(true);
  const leastWorn = useMemo(() => sortByLeastWorn(garments), [garments]);
  const mostWorn = useMemo(() => [...leastWorn].reverse(), [leastWorn]);
  const maxWearCount = mostWorn[0]?.wearCount || 1;
  const { wornPercentage, wearCount, valueMinor } = summarizeWardrobe(garments);
  return (
    <List
      // Reordered cells would keep their old order for screen readers.
      key={String(isMostWornFirst)}
      data={isMostWornFirst ? mostWorn : leastWorn}
      keyExtractor={(garment) => garment.id}
      header={
        <Column gap="sm" hasPageMargin style={styles.header}>
          <StatRow
            stats={[
              { label: 'Pieces worn', value: `${wornPercentage}%` },
              { label: 'Total wears', value: formatCount(wearCount) },
              { label: 'Total value', value: formatShortMoney(valueMinor) },
            ]}
          />
          <Row gap="sm">
            <Pill label="Most worn" isSelected={isMostWornFirst} onPress={() => setIsMostWornFirst(true)} />
            <Pill label="Least worn" isSelected={!isMostWornFirst} onPress={() => setIsMostWornFirst(false)} />
          </Row>
        </Column>
      }
      renderItem={(garment) => (
        <RankingRow garment={garment} maxWearCount={maxWearCount} onPress={() => onPress(garment)} />
      )}
      onRefresh={onRefresh}
    />
  );
}

type RowProps = { garment: Garment; maxWearCount: number; onPress: () => void };

function RankingRow({ garment, maxWearCount, onPress }: RowProps) {
  const { title, thumbnailUrl, wearCount, lastWornAt } = garment;
  const costPerWear = getCostPerWear(garment);
  const separator = useIsLargeText() ? '\n' : ' · ';
  const wearText = formatPlural(wearCount, 'wear');
  return (
    <Touchable accessibilityLabel={`${title}, ${wearText}`} onPress={onPress} style={styles.row}>
      <GarmentTile imageUrl={thumbnailUrl} accessibilityLabel="" size={68} />
      <Column flex={1} gap="xs">
        <Row gap="sm" align="baseline">
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="secondary" weight="semibold" numberOfLines={1}>
            {wearText}
          </Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * wearCount) / maxWearCount}%` }]} />
        </View>
        <Text variant="caption" color="textSecondary">
          {lastWornAt ? `Last worn ${formatShortDate(lastWornAt)}` : 'Not worn yet'}
          {costPerWear !== null && `${separator}${formatMoney(costPerWear)} a wear`}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  track: { borderRadius: radii.circle, backgroundColor: colors.surface },
  bar: { height: 6, borderRadius: radii.circle, backgroundColor: colors.accent },
});
