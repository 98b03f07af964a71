import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/common';
import { triggerHaptic } from '@/services/haptics';
import { colors, radii } from '@/styles/tokens';

type Props = { itemName: string; value: number; maximum: number; onChange: (value: number) => void };

export function QuantityStepper({ itemName, value, maximum, onChange }: Props) {
  function stepValue(step: number) {
    triggerHaptic('selection');
    onChange(value + step);
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="minus"
        accessibilityLabel={`One fewer ${itemName}`}
        disabled={value <= 1}
        onPress={() => stepValue(-1)}
      />
      <Text aria-live="polite" variant="secondary" weight="semibold" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        accessibilityLabel={`One more ${itemName}`}
        disabled={value >= maximum}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radii.chip, backgroundColor: colors.surface },
  value: { minWidth: 18 },
});
