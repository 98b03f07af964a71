import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton, SkeletonRows, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';

type Props = { illustration: number; title: string; message: string };

export function IntroCard({ illustration, title, message }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="sm">
        <Column flex={1} gap="xs" aria-live="polite">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </Column>
        {!isLargeText && (
          <Image source={illustration} accessibilityLabel="" contentFit="contain" style={styles.illustration} />
        )}
      </Row>
    </Card>
  );
}

/** The placeholder of an IntroCard above a FactList. */
export function IntroSkeleton() {
  return (
    <Column gap="xl">
      <Column hasPageMargin>
        <Skeleton height={136} />
      </Column>
      <SkeletonRows rowCount={4} imageSize={40} isImageRound />
    </Column>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 104, height: 104 },
});
