import { StyleSheet, View } from 'react-native';

import { BackButton, Column, Row, Text } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

type Props = { stepIndex: number; stepCount: number; question: string; description: string; onBack: () => void };

export function OnboardingHeader({ stepIndex, stepCount, question, description, onBack }: Props) {
  return (
    <View style={styles.header}>
      <Row gap="xs" style={styles.topRow}>
        <BackButton onPress={onBack} />
        <Row flex={1} gap="sm" accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${stepCount}`}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index <= stepIndex && styles.filledSegment]} />
          ))}
        </Row>
      </Row>
      <Column gap="xs" hasPageMargin>
        <Text role="heading" variant="title">
          {question}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  topRow: { minHeight: sizes.control, paddingLeft: spacing.xs, paddingRight: spacing.page },
  segment: { flex: 1, height: 4, borderRadius: radii.circle, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
});
