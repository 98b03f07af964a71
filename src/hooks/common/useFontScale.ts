import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/styles/tokens';

/** The factor by which the system's text size enlarges body text, from 1 to `MAX_FONT_SCALE`. */
export function useFontScale() {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
