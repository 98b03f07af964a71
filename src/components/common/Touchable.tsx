import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type HapticKind, triggerHaptic } from '@/services/haptics';
import { opacities } from '@/styles/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  accessibilityLabel: string;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
};

/** The app's only pressable: it fades while pressed and requires an accessibility label. */
export function Touchable({ role = 'button', haptic, onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (haptic) triggerHaptic(haptic);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
