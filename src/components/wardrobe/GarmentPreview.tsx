import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { Badge, PhotoSourceSheet, RemoteImage, Row, Text, Touchable } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { GARMENT_CAMERA_HINT } from '@/hooks/wardrobe/useAddGarment';
import type { LocalFile } from '@/services/types';
import { colors, radii, spacing } from '@/styles/tokens';

const WINDOW_HEIGHT_RATIO = 0.36;

type Props = {
  imageUrl: string | null | undefined;
  /** Shown when `imageUrl` cannot be loaded. Offline, only the list-sized image may be cached. */
  fallbackUrl?: string;
  isDetecting: boolean;
  /** Adds a control that replaces the photo. */
  onReplace?: (file: LocalFile) => void;
};

export function GarmentPreview({ imageUrl, fallbackUrl, isDetecting, onReplace }: Props) {
  const [failedUrl, setFailedUrl] = useState<Props['imageUrl']>();
  const sourceSheet = useSheet();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  return (
    <View style={[styles.frame, { height }]}>
      <RemoteImage
        url={failedUrl === imageUrl && fallbackUrl ? fallbackUrl : imageUrl}
        onError={() => setFailedUrl(imageUrl)}
        isTransparent
        contentFit="contain"
        accessibilityLabel="Photo of the piece"
        style={styles.image}
      />
      {isDetecting && (
        <Animated.View exiting={FadeOut} style={[StyleSheet.absoluteFill, styles.overlay]}>
          <BlurView intensity={30} tint="light" style={StyleSheet.absoluteFill} />
          <Row role="status" gap="sm" style={styles.caption}>
            <ActivityIndicator aria-hidden color={colors.text} />
            <Text variant="secondary" weight="semibold" style={styles.captionText}>
              Removing the background
            </Text>
          </Row>
        </Animated.View>
      )}
      {onReplace && (
        <>
          <Touchable accessibilityLabel="Retake photo" onPress={sourceSheet.open} style={styles.retake}>
            <Badge label="Retake" icon="camera-outline" tone="overlay" />
          </Touchable>
          <PhotoSourceSheet
            {...sourceSheet.props}
            title="New photo"
            cameraHint={GARMENT_CAMERA_HINT}
            onPick={([file]) => file && onReplace(file)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  image: { flex: 1 },
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  captionText: { flexShrink: 1 },
  caption: {
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
  retake: { position: 'absolute', right: 0, bottom: 0, padding: spacing.md },
});
