import { type Ref } from 'react';
import { StyleSheet, useWindowDimensions, type View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/common';
import { useFontScale } from '@/hooks/common/useFontScale';
import type { OutfitEditor } from '@/hooks/wardrobe/useOutfitEditor';
import { colors, opacities, radii, spacing } from '@/styles/tokens';
import { canTryOn } from '@/utils/tryOnSlots';

import { CollageCanvas } from './CollageCanvas';
import { PieceToolbar } from './PieceToolbar';

const TOOL_LABEL_WIDTH = 52;

type Props = {
  editor: OutfitEditor;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  onAdd: () => void;
  canvasRef: Ref<View>;
};

/** The canvas with the outfit's tools beside it and the selected piece's tools below. */
export function CanvasWorkspace({ editor, selectedId, onSelect, onAdd, canvasRef }: Props) {
  const { pieces, setItems } = editor;
  const toolWidth = TOOL_LABEL_WIDTH * useFontScale() + 2 * spacing.sm;
  const canvasWidth = useWindowDimensions().width - 2 * spacing.page - spacing.sm - toolWidth;
  const hasWearablePiece = pieces.some((piece) => canTryOn(piece.category));
  const tools = [
    { icon: 'plus', label: 'Add', name: 'Add pieces', isEnabled: true, onPress: onAdd },
    {
      icon: 'shuffle-variant',
      label: 'Suggest',
      name: 'Suggest an outfit',
      isEnabled: true,
      onPress: editor.applySuggestion,
    },
    {
      icon: 'view-dashboard-outline',
      label: 'Arrange',
      name: 'Arrange pieces',
      isEnabled: pieces.length > 0,
      onPress: editor.applyArrangement,
    },
    {
      icon: 'auto-fix',
      label: 'Try on',
      name: 'Try on',
      isEnabled: hasWearablePiece && !editor.isSaving,
      onPress: editor.tryOnOutfit,
    },
  ] as const;
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <CollageCanvas
          ref={canvasRef}
          pieces={pieces}
          selectedId={selectedId}
          width={canvasWidth}
          onChange={setItems}
          onSelect={onSelect}
          onAdd={onAdd}
        />
        <Column gap="sm" flex={1}>
          {tools.map(({ icon, label, name, isEnabled, onPress }) => (
            <Touchable
              key={name}
              accessibilityLabel={name}
              haptic="selection"
              disabled={!isEnabled}
              onPress={() => onPress()}
              style={[styles.tool, !isEnabled && styles.disabled]}
            >
              <Icon name={icon} />
              <Text variant="caption" weight="medium" numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Column>
      </Row>
      {pieces.length > 0 && (
        <PieceToolbar pieces={pieces} selectedId={selectedId} onChange={setItems} onDeselect={() => onSelect(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacities.disabled },
});
