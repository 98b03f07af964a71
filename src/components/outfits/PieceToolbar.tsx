import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/common';
import { sizes } from '@/styles/tokens';
import { removeById } from '@/utils/collections';
import { placePiece } from '@/utils/wardrobe/outfitLayout';
import type { OutfitPiece, Placement } from '@/utils/wardrobe/outfits';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';

const RESIZE_FACTOR = 1.15;
const ROTATION_STEP_DEGREES = 15;

type Props = {
  pieces: OutfitPiece[];
  selectedId: string | null;
  onChange: (pieces: OutfitPiece[]) => void;
  onDeselect: () => void;
};

/** One-finger alternatives to the canvas gestures, for the selected piece. */
export function PieceToolbar({ pieces, selectedId, onChange, onDeselect }: Props) {
  const navigation = useAppNavigation();
  const piece = pieces.find(({ id }) => id === selectedId);
  if (!piece) {
    return (
      <Row justify="center" style={styles.toolbar}>
        <Text variant="caption" color="textSecondary" align="center">
          Drag to move. Tap a piece, then pinch or twist it.
        </Text>
      </Row>
    );
  }

  const { id, size, rotation, product } = piece;
  const changePlacement = (changes: Partial<Placement>) => onChange(placePiece(pieces, id, changes));
  const openDetails = () =>
    product ? navigation.push('Product', { productId: id }) : navigation.push('GarmentDetail', { garmentId: id });
  const sendToBack = () => {
    onDeselect();
    onChange([piece, ...removeById(pieces, id)]);
  };
  const tools = [
    {
      icon: 'magnify-minus-outline',
      accessibilityLabel: 'Make smaller',
      onPress: () => changePlacement({ size: size / RESIZE_FACTOR }),
    },
    {
      icon: 'magnify-plus-outline',
      accessibilityLabel: 'Make larger',
      onPress: () => changePlacement({ size: size * RESIZE_FACTOR }),
    },
    {
      icon: 'rotate-right',
      accessibilityLabel: 'Rotate',
      onPress: () => changePlacement({ rotation: rotation + ROTATION_STEP_DEGREES }),
    },
    {
      icon: 'flip-to-back',
      accessibilityLabel: 'Send to back',
      onPress: sendToBack,
    },
    {
      icon: product ? 'shopping-outline' : 'information-outline',
      accessibilityLabel: product ? 'View in shop' : 'View details',
      onPress: openDetails,
    },
    {
      icon: 'trash-can-outline',
      accessibilityLabel: 'Remove from outfit',
      onPress: () => onChange(removeById(pieces, id)),
    },
  ] as const;
  return (
    <Row justify="space-between" style={styles.toolbar}>
      {tools.map((tool) => (
        <IconButton key={tool.icon} variant="surface" {...tool} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: sizes.touchTarget },
});
