import { Image } from 'expo-image';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const MAX_ILLUSTRATION_SIZE = 176;
/** The illustration's share of the window height, which keeps the action in view on a short screen. */
const ILLUSTRATION_HEIGHT_RATIO = 0.2;

type Action = { label: string; onPress: () => void; isLoading?: boolean };

type Props = {
  /** An image imported from `@assets/illustrations`. */
  illustration?: number;
  /** Shown in a yellow circle when there is no illustration. */
  icon?: IconName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
};

/** Fills the free space, and scrolls when large text makes it taller than that. */
export function EmptyState({ illustration, icon = 'hanger', title, message, action, secondaryAction }: Props) {
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min((height * ILLUSTRATION_HEIGHT_RATIO) / fontScale, MAX_ILLUSTRATION_SIZE);
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration ? (
        <Image source={illustration} accessibilityLabel="" contentFit="contain" style={{ width: size, height: size }} />
      ) : (
        <IconCircle icon={icon} size={104} fill="accentSubtle" />
      )}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: spacing.md },
});
