import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/common';
import { useRemainingSeconds } from '@/hooks/catalog/useDropClock';
import { type Drop, formatDropStart, splitCountdown } from '@/utils/drops';
import { toOptions } from '@/utils/labels';

const UNITS = toOptions({ days: 'days', hours: 'hrs', minutes: 'min', seconds: 'sec' });

type Props = { drop: Drop };

/** For a dark background. Screen readers get the start time instead of digits that change every second. */
export function Countdown({ drop }: Props) {
  const digits = splitCountdown(useRemainingSeconds(drop));
  return (
    <Row accessible role="timer" aria-label={`Starts: ${formatDropStart(drop)}`} gap="sm">
      {UNITS.map(({ value: unit, label }) => (
        <Column key={unit} align="center" style={styles.unit}>
          <Text variant="heading" color="accent" style={styles.digits}>
            {digits[unit]}
          </Text>
          <Text variant="caption" color="textInverse">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  unit: { minWidth: 28 },
  digits: { fontVariant: ['tabular-nums'] },
});
