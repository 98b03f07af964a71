import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, RowChevron } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  value?: string | null;
  /** Shown when `value` is empty. */
  placeholder?: string;
  /** Shown before the value, such as a colour swatch. */
  accessory?: ReactNode;
  onPress?: () => void;
  hasDivider?: boolean;
};

export function ValueRow({ label, value, placeholder = '', accessory, onPress, hasDivider }: Props) {
  const valueText = value || placeholder;
  return (
    <ListRow
      title={label}
      accessibilityLabel={`${label}: ${valueText}`}
      onPress={onPress}
      hasDivider={hasDivider}
      trailing={
        <Row gap="sm" style={styles.trailing}>
          {accessory}
          <Text
            weight={value ? 'medium' : 'regular'}
            color={value ? 'text' : 'textMuted'}
            align="right"
            style={styles.value}
          >
            {valueText}
          </Text>
          {onPress && <RowChevron />}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '62%' },
  value: { flexShrink: 1 },
});
