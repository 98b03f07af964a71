import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

type Props = {
  children: ReactNode;
  gap?: keyof typeof spacing;
  /** Set inside a parent with the page margin, so that the row still scrolls from edge to edge. */
  isInsidePageMargin?: boolean;
};

/** A sideways-scrolling row of pills, chips or tiles, aligned with the page margin. */
export function HorizontalScroll({ children, gap = 'sm', isInsidePageMargin }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, isInsidePageMargin && styles.negativeMargin]}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  negativeMargin: { marginHorizontal: -spacing.page },
  content: { paddingHorizontal: spacing.page },
});
