import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { removeSheet, type SheetPresentation, useSheetStore } from '@/stores/sheetStore';
import { colors, durationsMs, radii, spacing } from '@/styles/tokens';

const ANIMATION_CONFIG = { duration: durationsMs.normal };
/** The time by which a sheet has finished opening, resizing or closing. */
export const SHEET_SETTLE_DELAY_MS = ANIMATION_CONFIG.duration + durationsMs.fast;
/** A drag that leaves this range sideways first, in points, scrolls a horizontal row instead of moving the sheet. */
const DRAG_OFFSET_RANGE: [number, number] = [-8, 8];

export const IsInSheetContext = createContext(false);

/**
 * Draws every open `Sheet`. The store decides what is mounted, because `BottomSheetModal` ignores a `dismiss()` during
 * its opening animation and a `present()` during its closing animation.
 */
export function SheetHost() {
  const presentations = useSheetStore((state) => state.presentations);
  return presentations.map((presentation) => <PresentedSheet key={presentation.id} {...presentation} />);
}

function PresentedSheet({ id, content, onClose, isClosing }: SheetPresentation) {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // A sheet that has not moved yet has no closing animation, and never calls `onClose`.
    const timer = setTimeout(() => removeSheet(id), SHEET_SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={!isClosing}
      aria-hidden={isClosing}
      style={[StyleSheet.absoluteFill, isClosing ? styles.closing : styles.open]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={DRAG_OFFSET_RANGE}
        failOffsetX={DRAG_OFFSET_RANGE}
        topInset={insets.top + spacing.xl}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={isClosing ? () => removeSheet(id) : () => onClose()}
      >
        <IsInSheetContext value>{content}</IsInSheetContext>
      </BottomSheet>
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
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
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
});
