import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';
import { MAX_PHOTO_COUNT, MAX_VIDEO_SECONDS } from '@/utils/lookDraft';
import cameraIllustration from '@assets/illustrations/camera.webp';

const LABEL = 'Add photos or a video';

type Props = { onPress: () => void };

export function MediaPrompt({ onPress }: Props) {
  return (
    <Touchable accessibilityLabel={LABEL} onPress={onPress} style={styles.prompt}>
      <Image source={cameraIllustration} accessibilityLabel="" contentFit="contain" style={styles.illustration} />
      <Text variant="subheading" align="center">
        {LABEL}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        Up to {MAX_PHOTO_COUNT} photos, or {MAX_VIDEO_SECONDS} seconds of video
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
  illustration: { width: 150, height: 150 },
});
