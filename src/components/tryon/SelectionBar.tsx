import { StyleSheet, View } from 'react-native';

import { AnimatedListItem, Button, Column, GarmentTile, IconCircle, Row } from '@/components/common';
import { deselectItem, useTryOnStore } from '@/stores/tryOnStore';
import { colors, radii } from '@/styles/tokens';
import { MAX_TRY_ON_ITEM_COUNT } from '@/utils/tryOnSlots';

const TILE_SIZE = 48;

type Props = { onDone: () => void };

/** The picker's footer: the selected garments, each removable, and the remaining room. */
export function SelectionBar({ onDone }: Props) {
  const items = useTryOnStore((state) => state.items);
  return (
    <Row gap="sm">
      {items.map((item) => (
        <AnimatedListItem key={item.id}>
          <GarmentTile
            imageUrl={item.imageUrl}
            size={TILE_SIZE}
            accessibilityLabel={`Remove ${item.title}`}
            onPress={() => deselectItem(item.id)}
          >
            <View style={styles.removeIcon}>
              <IconCircle icon="close-thick" size={16} fill="surfaceInverse" color="textInverse" />
            </View>
          </GarmentTile>
        </AnimatedListItem>
      ))}
      {Array.from({ length: MAX_TRY_ON_ITEM_COUNT - items.length }, (_, index) => (
        <View key={index} style={styles.emptyTile} />
      ))}
      <Column flex={1}>
        <Button label="Done" onPress={onDone} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  removeIcon: { position: 'absolute', top: 2, right: 2 },
  emptyTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
});
