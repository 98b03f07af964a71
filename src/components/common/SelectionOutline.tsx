import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { colors, durationsMs, radii, spacing } from '@/styles/tokens';

import { IconCircle } from './IconCircle';

/** Marks its parent tile as selected, with a yellow outline and a tick. */
export function SelectionOutline() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.outline]}>
      <Animated.View entering={ZoomIn.duration(durationsMs.fast)}>
        <IconCircle icon="check-bold" size={24} fill="accent" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 2.5,
    borderColor: colors.accent,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
