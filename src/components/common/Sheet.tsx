import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/common/useAndroidBackButton';
import { useScrollToFocusedField } from '@/hooks/common/useScrollToFocusedField';
import { colors, durationsMs, radii, sizes, spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: durationsMs.normal };
/** The sheet locks its scroll view until it has finished resizing. */
const SCROLL_DELAY_MS = ANIMATION_CONFIG.duration + durationsMs.fast;
/** A drag that leaves this range sideways first, in points, scrolls a horizontal row instead of moving the sheet. */
const DRAG_OFFSET_RANGE: [number, number] = [-8, 8];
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

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, onClose, ...contentProps }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  useAndroidBackButton(isOpen, onClose);

  // Sheets are drawn above the navigator, so one would cover a screen that a link or a notification opens.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current?.present();
    return dismissModal;

    function dismissModal() {
      Keyboard.dismiss();
      // After a swipe the modal is already gone, and dismissing it again would block its next presentation.
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      activeOffsetY={DRAG_OFFSET_RANGE}
      failOffsetX={DRAG_OFFSET_RANGE}
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} onClose={onClose} />
    </BottomSheetModal>
  );
}

function SheetContent({ title, onClose, footer, children }: Omit<SheetProps, 'isOpen'>) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { scrollViewRef, contentRef } = useScrollToFocusedField(keyboardHeight, SCROLL_DELAY_MS);
  const [footerHeight, setFooterHeight] = useState(ONE_ROW_FOOTER_HEIGHT);
  const obscuredHeight = Math.max(bottomInset, keyboardHeight, spacing.xs);
  // The sheet takes its height from the scrolling content, so that content reserves the footer's space.
  const paddingBottom = obscuredHeight + spacing.md + (footer ? footerHeight : 0);
  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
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

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.circle,
    backgroundColor: colors.borderStrong,
  },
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
