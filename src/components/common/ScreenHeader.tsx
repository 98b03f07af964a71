import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsTabScreen } from '@/hooks/common/useScreenInsets';
import { sizes, spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Aligns the glyph of an icon button, not its touch target, with the page margin. */
const ICON_BUTTON_MARGIN = spacing.page - (sizes.touchTarget - sizes.icon) / 2;

export type ScreenHeaderProps = {
  title?: string;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the default back navigation. */
  onBack?: () => void;
};

type BackButtonProps = { variant?: 'plain' | 'overlay'; onPress?: () => void };

export function BackButton({ variant, onPress }: BackButtonProps) {
  const navigation = useAppNavigation();
  return (
    <IconButton icon="arrow-left" accessibilityLabel="Back" variant={variant} onPress={onPress ?? navigation.goBack} />
  );
}

/** A large leading title on a tab; a back button and a centred title elsewhere. */
export function ScreenHeader({ title, actions, onBack }: ScreenHeaderProps) {
  const isTabScreen = useIsTabScreen();
  const titleLineCount = useIsLargeText() && !isTabScreen ? 2 : 1;
  return (
    <View style={[styles.header, isTabScreen && styles.tabHeader]}>
      {!isTabScreen && (
        <View style={styles.side}>
          <BackButton onPress={onBack} />
        </View>
      )}
      {!!title && (
        <Text
          role="heading"
          variant={isTabScreen ? 'title' : 'heading'}
          align={isTabScreen ? undefined : 'center'}
          numberOfLines={titleLineCount}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailingSide]}>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: ICON_BUTTON_MARGIN,
    paddingVertical: spacing.xs,
  },
  tabHeader: { paddingLeft: spacing.page },
  title: { flexShrink: 1 },
  side: { flexGrow: 1 },
  trailingSide: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
});
