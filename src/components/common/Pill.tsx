import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, opacities, radii, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Leave undefined for a control that acts as a button. */
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  leading?: ReactNode;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

type ToggleProps = Props & { role: 'radio' | 'checkbox'; color: ColorName; style: StyleProp<ViewStyle> };

/** One of several exclusive choices; yellow when selected. */
export function Pill(props: Props) {
  const { isSelected } = props;
  return (
    <Toggle
      {...props}
      role="radio"
      color={isSelected ? 'text' : 'textSecondary'}
      style={[styles.pill, isSelected && styles.selectedPill]}
    />
  );
}

/** A filter; dark and ticked when selected. */
export function Chip(props: Props) {
  const { isSelected, icon } = props;
  return (
    <Toggle
      {...props}
      role="checkbox"
      icon={isSelected ? 'check' : icon}
      color={isSelected ? 'textInverse' : 'textSecondary'}
      style={[styles.chip, isSelected && styles.selectedChip]}
    />
  );
}

function Toggle({
  label,
  onPress,
  isSelected,
  count,
  icon,
  leading,
  isLabelHidden,
  disabled,
  accessibilityLabel,
  role,
  color,
  style,
}: ToggleProps) {
  const text = count === undefined ? label : `${label} ${count}`;
  const visibleText = isLabelHidden ? count : text;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel ?? text}
      disabled={disabled}
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.shape, style]}>
        {icon && <Icon name={icon} size={isLabelHidden ? 20 : 16} color={color} />}
        {leading}
        {visibleText !== undefined && (
          <Text variant="secondary" weight="medium" color={color} align="center" style={styles.label}>
            {visibleText}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  pill: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  selectedPill: { backgroundColor: colors.accent },
  chip: { paddingHorizontal: spacing.md, borderRadius: radii.chip },
  selectedChip: { backgroundColor: colors.surfaceInverse },
});
