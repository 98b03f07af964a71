import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/common/useScreenInsets';
import { colors, spacing } from '@/styles/tokens';

type Props = { children: ReactNode };

export function StickyFooter({ children }: Props) {
  const bottomInset = useBottomInset();
  return <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
