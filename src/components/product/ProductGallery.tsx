import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Product } from '@/api/generated/api.schemas';
import { BlurredBackdrop, Column, Icon, PhotoCarousel, RemoteImage, Text } from '@/components/common';
import { colors, sizes, spacing } from '@/styles/tokens';

/** Of the window's height. It leaves the price and the sizes in view on a small phone. */
const GALLERY_HEIGHT_RATIO = 0.52;

export function useGalleryFrame() {
  const { width, height } = useWindowDimensions();
  return { width, height: Math.round(height * GALLERY_HEIGHT_RATIO) };
}

type Props = { product: Product };

/** The product's cut-out, followed by the store's own photos. */
export function ProductGallery({ product: { title, cutoutUrl, imageUrls } }: Props) {
  const frame = useGalleryFrame();
  const { top: topInset } = useSafeAreaInsets();
  const [imageIndex, setImageIndex] = useState(0);
  const urls = [cutoutUrl, ...imageUrls].filter((url) => url !== null);
  const cutoutMargins = { margin: spacing.xl, marginTop: topInset + sizes.header };
  return (
    <View style={[frame, styles.gallery]}>
      {urls.length === 0 && (
        <Column flex={1} gap="sm" align="center" justify="center">
          <Icon name="hanger" size={sizes.control} color="borderStrong" />
          <Text variant="secondary" color="textSecondary">
            No photo yet
          </Text>
        </Column>
      )}
      <PhotoCarousel
        items={urls}
        frame={frame}
        index={imageIndex}
        onIndexChange={setImageIndex}
        renderSlide={(url, index) => (
          <View style={styles.image}>
            {url !== cutoutUrl && <BlurredBackdrop url={url} />}
            <RemoteImage
              isTransparent
              url={url}
              contentFit="contain"
              accessibilityLabel={`${title}, photo ${index + 1} of ${urls.length}`}
              style={[styles.image, url === cutoutUrl && cutoutMargins]}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { overflow: 'hidden', backgroundColor: colors.surface },
  image: { flex: 1 },
});
