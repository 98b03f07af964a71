import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/common/useScreenInsets';
import { spacing } from '@/styles/tokens';

import { Screen, type ScreenProps } from './Screen';

/** Distance from the caret to the keyboard: room for the footer and the field's error. */
const KEYBOARD_CLEARANCE = 140;

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ children, ...screenProps }: ScreenProps) {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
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
