import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/common/useScreenInsets';
import { spacing } from '@/styles/tokens';

import { Screen, type ScreenProps } from './Screen';

/** Distance from the caret to the keyboard: room for the footer and the field's error. */
const KEYBOARD_CLEARANCE = 140;

type Props = ScreenProps & { scrollViewRef?: Ref<KeyboardAwareScrollViewRef> };

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ children, scrollViewRef, ...screenProps }: Props) {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
