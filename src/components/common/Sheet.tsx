import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/common/useAndroidBackButton';
import { useScrollToFocusedField } from '@/hooks/common/useScrollToFocusedField';
import { closeSheet, showSheet } from '@/stores/sheetStore';
import { colors, sizes, spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';
import { SHEET_SETTLE_DELAY_MS } from './SheetHost';
import { Row } from './Stack';
import { Text } from './Text';

const ONE_ROW_FOOTER_HEIGHT = sizes.control + 2 * spacing.md;

export type SheetProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  title: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

type OpenSheetProps = Omit<SheetProps, 'isOpen'>;

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. `SheetHost` draws it. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

/** Keeps the sheet in the store, with its current content, until it unmounts. */
function OpenSheet(props: OpenSheetProps) {
  const { onClose } = props;
  const id = useId();
  const navigation = useContext(NavigationContext);
  useAndroidBackButton(true, onClose);

  // Sheets are drawn above the navigator, so one would cover a screen that a link or a notification opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeSheet(id);
    };
  }, [id]);

  useLayoutEffect(() => showSheet({ id, content: <SheetContent {...props} />, onClose }));
  return null;
}

function SheetContent({ title, onClose, footer, children }: OpenSheetProps) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The sheet locks its scroll view until it has finished resizing.
  const { scrollViewRef, contentRef } = useScrollToFocusedField(keyboardHeight, SHEET_SETTLE_DELAY_MS);
  const [footerHeight, setFooterHeight] = useState(ONE_ROW_FOOTER_HEIGHT);
  const obscuredHeight = Math.max(bottomInset, keyboardHeight, spacing.xs);
  // The sheet takes its height from the scrolling content, so that content reserves the footer's space.
  const paddingBottom = obscuredHeight + spacing.md + (footer ? footerHeight : 0);
  return (
    <View
      testID="sheet"
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.dialog}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} style={[styles.content, { paddingBottom }]}>
          <Row>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} style={styles.closeButton} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: obscuredHeight }]}>
          <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)} style={styles.footerContent}>
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  footerContent: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
