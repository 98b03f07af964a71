import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/styles/tokens';

import { FirstLineIcon } from './FirstLineIcon';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Tips = readonly { icon: IconName; text: string }[];

type Props = { title: string; tips: Tips; isInitiallyExpanded?: boolean };

/** A collapsible list of tips. */
export function TipsCard({ title, tips, isInitiallyExpanded = false }: Props) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="lightbulb-outline" size={20} />
        <Text variant="secondary" weight="semibold" style={styles.text}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn} style={styles.tips}>
          <TipRows tips={tips} />
        </Animated.View>
      )}
    </View>
  );
}

export function TipRows({ tips }: { tips: Tips }) {
  return tips.map(({ icon, text }) => (
    <Row key={icon} gap="sm" align="flex-start">
      <FirstLineIcon name={icon} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  tips: { gap: spacing.sm, paddingBottom: spacing.md },
  text: { flex: 1 },
});
