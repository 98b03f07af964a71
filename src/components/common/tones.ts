import { colors } from '@/styles/tokens';

/** Fill and text colour pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { backgroundColor: colors.surface, color: 'textSecondary' },
  accent: { backgroundColor: colors.accentSubtle, color: 'text' },
  success: { backgroundColor: colors.successSubtle, color: 'success' },
  danger: { backgroundColor: colors.dangerSubtle, color: 'danger' },
  dark: { backgroundColor: colors.surfaceInverse, color: 'textInverse' },
  overlay: { backgroundColor: colors.surfaceTranslucent, color: 'text' },
} as const;

export type Tone = keyof typeof TONES;
