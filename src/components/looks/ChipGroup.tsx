import { StyleSheet } from 'react-native';

import { Chip, Column, Row, Text } from '@/components/common';
import { spacing } from '@/styles/tokens';
import { toOptions } from '@/utils/labels';

type Props<Value extends string> = {
  title: string;
  labels: Record<Value, string>;
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
};

/** An optional single choice. Pressing the selected chip clears it. */
export function ChipGroup<Value extends string>({ title, labels, value, onChange }: Props<Value>) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="secondary" weight="semibold">
        {title}
      </Text>
      <Row wrap style={styles.chips}>
        {toOptions(labels).map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
