import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; size?: number; fill?: ColorName; color?: ColorName };

export function IconCircle({ icon, size = 48, fill = 'surface', color }: Props) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.circle },
});
