import { useEffect } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii, spacing } from '@/styles/tokens';

import { Column, Row } from './Stack';

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({ width = '100%', height, aspectRatio, radius = radii.card, style }: Props) {
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: durationsMs.slow }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.block, { width, height, aspectRatio, borderRadius: radius }, animatedStyle, style]} />
  );
}

type GridProps = { columnCount?: number; rowCount?: number; aspectRatio?: number; hasCaption?: boolean };

/** Includes the page margin. */
export function SkeletonGrid({ columnCount = 2, rowCount = 3, aspectRatio = 1, hasCaption }: GridProps) {
  return (
    <Column hasPageMargin style={styles.rows}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap="md">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Column key={columnIndex} flex={1} gap="sm">
              <Skeleton aspectRatio={aspectRatio} />
              {hasCaption && <Skeleton width="70%" height={14} />}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

type RowsProps = { rowCount?: number; imageSize?: number; isImageRound?: boolean; hasPageMargin?: boolean };

export function SkeletonRows({ rowCount = 6, imageSize = 56, isImageRound, hasPageMargin = true }: RowsProps) {
  return (
    <Column hasPageMargin={hasPageMargin} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap="md">
          <Skeleton width={imageSize} height={imageSize} radius={isImageRound ? radii.circle : radii.card} />
          <Column flex={1} gap="sm">
            <Skeleton width="70%" height={16} />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  rows: { gap: spacing.md, paddingTop: spacing.sm },
});
