import { StyleSheet, View } from 'react-native';

import type { FolderItem } from '@/api/generated/api.schemas';
import { Badge, Icon, IconCircle, Row, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { confirmAndRemoveItem } from '@/hooks/folders/folderActions';
import { PORTRAIT_ASPECT_RATIO, radii, sizes, spacing } from '@/styles/tokens';
import { formatShortMoney } from '@/utils/format';

import { FolderItemImage } from './FolderItemImage';
import { VoteButtons } from './VoteButtons';

type Props = { item: FolderItem; canRemove: boolean };

export function FolderItemCard({ item, canRemove }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { id, folderId, refType, refId, title, product, commentCount } = item;
  const openComments = () => navigation.navigate('FolderComments', { folderId, itemId: id });

  function openTarget() {
    if (refType === 'look') navigation.push('LookDetail', { lookId: refId });
    else if (refType === 'product') navigation.push('Product', { productId: refId });
    else openComments();
  }

  return (
    <View>
      <Touchable accessibilityLabel={title} onPress={openTarget} style={styles.target}>
        <View>
          <FolderItemImage item={item} style={styles.image} />
          {product && <Badge tone="overlay" label={formatShortMoney(product.priceMinor)} style={styles.badge} />}
          {refType === 'garment' && <Badge tone="overlay" icon="hanger" label="Owned" style={styles.badge} />}
        </View>
        <Text variant="secondary" weight="semibold" numberOfLines={isLargeText ? 2 : 1}>
          {title}
        </Text>
      </Touchable>
      <Row justify="space-between" wrap>
        <VoteButtons item={item} />
        <Touchable
          accessibilityLabel={`Comments on ${title}, ${commentCount}`}
          onPress={openComments}
          style={styles.control}
        >
          <Icon name="comment-outline" size={18} />
          <Text variant="secondary" weight="medium">
            {commentCount}
          </Text>
        </Touchable>
      </Row>
      {canRemove && (
        <Touchable
          accessibilityLabel={`Remove ${title}`}
          onPress={() => confirmAndRemoveItem(item)}
          style={[styles.control, styles.removeButton]}
        >
          <IconCircle icon="close" size={28} fill="surfaceTranslucent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { gap: spacing.sm },
  image: { aspectRatio: PORTRAIT_ASPECT_RATIO, borderRadius: radii.card },
  badge: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
