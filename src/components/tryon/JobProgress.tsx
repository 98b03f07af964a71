import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import type { TryOnJob, TryOnStage } from '@/api/generated/api.schemas';
import { Card, GarmentTile, ProgressBar, RemoteImage, Row, ScrollContent, Text } from '@/components/common';
import { colors, PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';

import { PROCESSING_BLUR_RADIUS } from './AvatarPhoto';

const SHIMMER_DURATION_MS = 1800;
const SHIMMER_COLORS = [`${colors.accent}00`, `${colors.accent}66`, `${colors.accent}00`] as const;

const STAGE_LABELS: Record<TryOnStage, string> = {
  queued: 'Getting ready',
  preparing: 'Laying out your garments',
  posing: 'Striking the pose',
  warping: 'Fitting each piece',
  shading: 'Adding folds and shadows',
  lighting: 'Setting the scene',
  done: 'Finishing touches',
};

type Props = { job: TryOnJob };

export function JobProgress({ job }: Props) {
  return (
    <ScrollContent>
      <View style={styles.frame}>
        <RemoteImage
          url={job.avatar.framedPhotoUrl}
          isPrivate
          blurRadius={PROCESSING_BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
        <Shimmer />
        <Card fill="surfaceTranslucent">
          <Row justify="space-between" gap="sm">
            <Text aria-live="polite" variant="subheading" style={styles.stage}>
              {STAGE_LABELS[job.stage]}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {Math.round(job.progress * 100)}%
            </Text>
          </Row>
          <ProgressBar progress={job.progress} accessibilityLabel="Try-on progress" />
        </Card>
      </View>
      <Row gap="sm" justify="center">
        {job.items.map((item) => (
          <GarmentTile key={item.id} imageUrl={item.imageUrl} accessibilityLabel={item.title} size={64} />
        ))}
      </Row>
      <Text variant="secondary" color="textSecondary" align="center">
        {"Keep browsing. We'll tell you when it's ready."}
      </Text>
    </ScrollContent>
  );
}

function Shimmer() {
  const offsetPercentage = useSharedValue(-100);
  useEffect(() => {
    offsetPercentage.set(withRepeat(withTiming(100, { duration: SHIMMER_DURATION_MS }), -1));
  }, [offsetPercentage]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${offsetPercentage.get()}%` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <LinearGradient colors={SHIMMER_COLORS} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PORTRAIT_ASPECT_RATIO,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
  },
  stage: { flex: 1 },
});
