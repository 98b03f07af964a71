import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, colors, sizes } from '@/styles/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = 'text' }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
