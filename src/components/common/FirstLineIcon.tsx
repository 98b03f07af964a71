import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/common/useFontScale';
import { typography } from '@/styles/tokens';

import { Icon } from './Icon';

/** An icon that stays centred on the first line of the `secondary` text beside it, at any text size. */
export function FirstLineIcon(iconProps: Omit<ComponentProps<typeof Icon>, 'size'>) {
  const height = typography.secondary.lineHeight * useFontScale();
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...iconProps} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
