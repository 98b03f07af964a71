import { RefreshControl, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useBottomInset } from '@/hooks/common/useScreenInsets';
import { spacing } from '@/styles/tokens';

type Props = ScrollViewProps & {
  onRefresh?: () => Promise<unknown>;
  hasPageMargin?: boolean;
};

/** The scrolling body of a screen, with a 16 pt gap between its children. */
export function ScrollContent({ onRefresh, hasPageMargin = true, contentContainerStyle, ...scrollViewProps }: Props) {
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[
        styles.content,
        hasPageMargin && styles.pageMargin,
        { paddingBottom },
        contentContainerStyle,
      ]}
      tabIndex={0}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  pageMargin: { paddingHorizontal: spacing.page },
});
