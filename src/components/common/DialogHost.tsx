import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { closeDialog, useDialogStore } from '@/stores/dialogStore';
import { colors, radii, shadows, spacing } from '@/styles/tokens';

import { Button } from './Button';
import { Text } from './Text';

/** Presents the dialog that `confirmAction` requests. */
export function DialogHost() {
  const request = useDialogStore((state) => state.request);
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <Modal
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => closeDialog(false)}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <View testID="confirm-dialog" style={styles.dialog}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  message: { marginBottom: spacing.md },
});
