import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';

import { IconCircle, Text, Touchable } from '@/components/common';
import { useAndroidBackButton } from '@/hooks/common/useAndroidBackButton';
import { useAddGarment } from '@/hooks/wardrobe/useAddGarment';
import { colors, durationsMs, radii, spacing } from '@/styles/tokens';

import { FLOATING_BUTTON_CLEARANCE, FLOATING_BUTTON_SIZE, FloatingButton } from './FloatingButton';

const ACTION_ICON_SIZE = 48;
const STAGGER_DELAY_MS = 40;

/** A floating button that expands into the ways to add a garment. */
export function AddGarmentMenu() {
  const { takePhoto, choosePhotos, scanBarcode } = useAddGarment();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = useCallback(() => setIsOpen(false), []);
  useAndroidBackButton(isOpen, closeMenu);
  useFocusEffect(useCallback(() => closeMenu, [closeMenu]));

  const actions = [
    { icon: 'barcode-scan', label: 'Scan a barcode', onPress: scanBarcode },
    { icon: 'image-multiple-outline', label: 'Choose photos', onPress: choosePhotos },
    { icon: 'camera-outline', label: 'Take a photo', onPress: takePhoto },
  ] as const;

  return (
    <>
      {isOpen && (
        <Animated.View
          accessibilityViewIsModal
          entering={FadeIn.duration(durationsMs.fast)}
          exiting={FadeOut.duration(durationsMs.fast)}
          style={[StyleSheet.absoluteFill, styles.overlay]}
        >
          <Touchable accessibilityLabel="Close menu" onPress={closeMenu} style={StyleSheet.absoluteFill} />
          {actions.map(({ icon, label, onPress }, index) => (
            <Animated.View
              key={label}
              entering={FadeInDown.duration(durationsMs.fast).delay((actions.length - index) * STAGGER_DELAY_MS)}
            >
              <Touchable
                accessibilityLabel={label}
                onPress={() => {
                  closeMenu();
                  void onPress();
                }}
                style={styles.action}
              >
                <View style={styles.label}>
                  <Text weight="semibold">{label}</Text>
                </View>
                <IconCircle icon={icon} size={ACTION_ICON_SIZE} fill="accentSubtle" />
              </Touchable>
            </Animated.View>
          ))}
        </Animated.View>
      )}
      <FloatingButton accessibilityLabel="Add to wardrobe" isExpanded={isOpen} onPress={() => setIsOpen(!isOpen)} />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingRight: spacing.page + (FLOATING_BUTTON_SIZE - ACTION_ICON_SIZE) / 2,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
    backgroundColor: colors.backdrop,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
