import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  hasDivider?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  description,
  icon,
  leading,
  onPress,
  trailing = onPress && <RowChevron />,
  isDestructive,
  hasDivider = true,
  accessibilityLabel = title,
}: ListRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  const style = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color} weight={description ? 'semibold' : 'regular'}>
          {title}
        </Text>
        {!!description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export function RowChevron() {
  return <Icon name="chevron-right" size={20} color="textSecondary" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  texts: { flex: 1 },
});
