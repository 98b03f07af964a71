import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SelectionOutline, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';

const CELL_PADDING = spacing.md / 2;

/** Lays out `ChoiceTile`s in two columns. */
export function ChoiceGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

type TileProps = {
  label: string;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  isFullWidth?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function ChoiceTile({ label, role = 'checkbox', isSelected, isFullWidth, onPress, style, children }: TileProps) {
  return (
    <View style={[styles.cell, isFullWidth && styles.fullWidth]}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        accessibilityLabel={label}
        haptic="selection"
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected, style]}
      >
        {children}
        {isSelected && <SelectionOutline />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  fullWidth: { width: '100%' },
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.accentSubtle },
});
