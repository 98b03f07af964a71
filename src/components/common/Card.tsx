import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/styles/tokens';

type Props = ViewProps & { fill?: ColorName };

export function Card({ fill = 'surface', style, ...viewProps }: Props) {
  return <View style={[styles.card, { backgroundColor: colors[fill] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
});
