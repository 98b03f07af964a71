import { StyleSheet } from 'react-native';

import { Chip, IconButton, Row, Text } from '@/components/common';
import { useToday } from '@/hooks/wardrobe/useToday';
import { spacing } from '@/styles/tokens';
import { formatMonth, getMonth, shiftMonth } from '@/utils/wardrobe/calendar';

type Props = { month: string; onChange: (month: string) => void };

export function MonthBar({ month, onChange }: Props) {
  const currentMonth = getMonth(useToday());
  return (
    <Row style={styles.bar}>
      <Text role="heading" aria-live="polite" variant="subheading" style={styles.month}>
        {formatMonth(month)}
      </Text>
      {month !== currentMonth && (
        <Chip label="Today" accessibilityLabel="Go to today" onPress={() => onChange(currentMonth)} />
      )}
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous month"
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton icon="chevron-right" accessibilityLabel="Next month" onPress={() => onChange(shiftMonth(month, 1))} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the last chevron with the icon in the header above it.
  bar: { marginRight: -spacing.md },
  month: { flex: 1 },
});
