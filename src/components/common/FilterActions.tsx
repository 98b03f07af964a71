import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Stack';

type Props = { applyLabel: string; onApply: () => void; onReset: () => void };

/** The last row of a filter sheet. */
export function FilterActions({ applyLabel, onApply, onReset }: Props) {
  return (
    <Row gap="md">
      <Button label="Reset" variant="secondary" onPress={onReset} style={styles.resetButton} />
      <Button label={applyLabel} onPress={onApply} style={styles.applyButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  resetButton: { flex: 1 },
  applyButton: { flex: 2 },
});
