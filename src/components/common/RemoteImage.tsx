import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useMediaSource } from '@/hooks/common/useMediaSource';
import { colors, durationsMs } from '@/styles/tokens';

import { Icon } from './Icon';

type Props = Omit<ImageProps, 'source' | 'style'> & {
  /** An API media URL or a local file URI. */
  url: string | null | undefined;
  /** Keeps the image out of the disk cache. Required for avatar photos and try-on results. */
  isPrivate?: boolean;
  /** Omits the placeholder fill, for cut-outs. */
  isTransparent?: boolean;
  /** Shown while the image has failed to load. */
  fallback?: ReactNode;
  aspectRatio?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** An image loaded with the session token, and again on reconnection if it failed. Decorative without a label. */
export function RemoteImage({
  url,
  isPrivate,
  isTransparent,
  fallback = <Icon name="image-off-outline" color="borderStrong" />,
  aspectRatio,
  radius,
  accessibilityLabel = '',
  style,
  ...imageProps
}: Props) {
  const source = useMediaSource(url);
  const [failedUrl, setFailedUrl] = useState<Props['url']>();
  const [retryCount, setRetryCount] = useState(0);
  const hasFailed = !!source && failedUrl === url;

  useEffect(() => {
    if (hasFailed) return onlineManager.subscribe((isOnline) => isOnline && setRetryCount((count) => count + 1));
  }, [hasFailed]);

  return (
    <View style={[styles.frame, !isTransparent && styles.placeholder, { aspectRatio, borderRadius: radius }, style]}>
      {hasFailed && fallback}
      {source && (
        <Image
          key={retryCount}
          source={source}
          recyclingKey={source.uri}
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          transition={durationsMs.fast}
          accessible={accessibilityLabel !== ''}
          accessibilityLabel={accessibilityLabel}
          onError={() => setFailedUrl(url)}
          onDisplay={() => setFailedUrl(undefined)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.surface },
});
