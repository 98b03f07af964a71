import { useFontScale } from './useFontScale';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Whether the system's text is too large for layouts that put several texts side by side. */
export function useIsLargeText() {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
