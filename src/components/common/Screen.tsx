import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBarHeight } from '@/hooks/common/useScreenInsets';
import { colors } from '@/styles/tokens';

import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StickyFooter } from './StickyFooter';

export type ScreenProps = ScreenHeaderProps & {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Draws the content under the status bar, without header or offline banner. */
  isFullBleed?: boolean;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function Screen({ header, isFullBleed = false, footer, children, ...headerProps }: ScreenProps) {
  const { top: topInset } = useSafeAreaInsets();
  const bottomBarHeight = useBottomBarHeight();
  return (
    <View style={styles.screen}>
      {!isFullBleed && (
        <View style={{ paddingTop: topInset }}>
          {header ?? <ScreenHeader {...headerProps} />}
          <OfflineBanner />
        </View>
      )}
      <View style={styles.content}>{children}</View>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomBarHeight }}>
          <StickyFooter>{footer}</StickyFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
