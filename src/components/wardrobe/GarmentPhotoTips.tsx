import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

const TIPS = [
  { icon: 'hanger', text: 'Lay it flat or hang it up, one piece at a time.' },
  { icon: 'white-balance-sunny', text: 'Use daylight and a background of another colour.' },
  { icon: 'tag-outline', text: "Show the label and we'll read the brand." },
] as const;

export function GarmentPhotoTips() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel="Tips for a clean cut-out"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="lightbulb-outline" size={20} />
        <Text variant="secondary" weight="semibold" style={styles.text}>
          Tips for a clean cut-out
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn} style={styles.tips}>
          {TIPS.map(({ icon, text }) => (
            <Row key={icon} gap="sm" align="flex-start">
              <Icon name={icon} size={20} color="textSecondary" />
              <Text variant="secondary" color="textSecondary" style={styles.text}>
                {text}
              </Text>
            </Row>
          ))}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  tips: { gap: spacing.sm, paddingBottom: spacing.md },
  text: { flex: 1 },
});
