import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, Row } from '@/components/common';
import { useLoopingVideo } from '@/hooks/looks/useLoopingVideo';
import { spacing } from '@/styles/tokens';

type Props = { url: string };

/** Fills its parent. Touches outside its two buttons reach the views beneath. */
export function LookVideo({ url }: Props) {
  const { player, isPlaying, isMuted, hasFailed, togglePlayback, toggleMuted } = useLoopingVideo(url);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.frame]}>
        {/* Android's default surface ignores rounded corners and covers the poster. */}
        <VideoView player={player} nativeControls={false} surfaceType="textureView" style={styles.video} />
      </View>
      <Row gap="sm" style={styles.controls}>
        {hasFailed ? (
          <Badge tone="overlay" icon="video-off-outline" label="Couldn't play this video" />
        ) : (
          <>
            <IconButton
              variant="overlay"
              icon={isPlaying ? 'pause' : 'play'}
              accessibilityLabel={isPlaying ? 'Pause video' : 'Play video'}
              onPress={togglePlayback}
            />
            <IconButton
              variant="overlay"
              icon={isMuted ? 'volume-off' : 'volume-high'}
              accessibilityLabel={isMuted ? 'Turn sound on' : 'Turn sound off'}
              onPress={toggleMuted}
            />
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
  controls: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
