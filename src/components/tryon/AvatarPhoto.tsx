import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge, RemoteImage } from '@/components/common';
import { colors, PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';

export const PROCESSING_BLUR_RADIUS = 10;

type Props = {
  url: string | null;
  /** Blurs the photo under a spinner and this text. */
  processingCaption?: string;
  /** Drawn over the bottom-left corner. */
  children?: ReactNode;
};

/** A private 3:4 photo of a person. */
export function AvatarPhoto({ url, processingCaption, children }: Props) {
  return (
    <View>
      <RemoteImage
        url={url}
        isPrivate
        aspectRatio={PORTRAIT_ASPECT_RATIO}
        radius={radii.card}
        blurRadius={processingCaption ? PROCESSING_BLUR_RADIUS : 0}
      />
      {processingCaption ? (
        <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.centre]}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <Badge label={processingCaption} tone="overlay" />
        </View>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.corner]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  corner: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: spacing.sm },
});
