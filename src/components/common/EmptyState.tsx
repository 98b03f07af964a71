import { Image } from 'expo-image';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { IsInSheetContext } from './SheetHost';
import { Text } from './Text';

const MAX_ILLUSTRATION_SIZE = 176;
const MIN_ILLUSTRATION_SIZE = 56;
const SHEET_ILLUSTRATION_SIZE = 120;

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

/** Fills the free space. The illustration takes what the text and actions leave, so that those stay in view. */
export function EmptyState({ illustration, icon = 'hanger', title, message, action, secondaryAction }: Props) {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration ? (
        <Illustration source={illustration} />
      ) : (
        <IconCircle icon={icon} size={104} fill="accentSubtle" />
      )}
      <Text role="heading" variant="heading" align="center">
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

function Illustration({ source }: { source: number }) {
  const isInSheet = useContext(IsInSheetContext);
  const [isLegible, setIsLegible] = useState(true);
  return (
    <View
      onLayout={({ nativeEvent }) => setIsLegible(nativeEvent.layout.height >= MIN_ILLUSTRATION_SIZE)}
      style={[styles.illustration, isInSheet && styles.sheetIllustration]}
    >
      {isLegible && (
        <Image source={source} accessibilityLabel="" contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  illustration: { flexGrow: 1, width: MAX_ILLUSTRATION_SIZE, maxHeight: MAX_ILLUSTRATION_SIZE },
  // A sheet is as tall as its content, and so has no free space to take.
  sheetIllustration: { height: SHEET_ILLUSTRATION_SIZE },
  message: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: spacing.sm },
});
