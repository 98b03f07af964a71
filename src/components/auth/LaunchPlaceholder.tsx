import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from '@/components/common';
import { colors } from '@/styles/tokens';
import splashImage from '@assets/splash.png';

/** The splash screen's `imageWidth` in app.json. */
const IMAGE_SIZE = 200;

/** Continues the splash screen while the account loads. */
export function LaunchPlaceholder() {
  return (
    <Column flex={1} align="center" justify="center">
      <Image source={splashImage} accessibilityLabel="" style={styles.image} />
      <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  spinner: { position: 'absolute', bottom: '20%' },
});
