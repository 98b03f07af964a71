import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Column, TipRows } from '@/components/common';
import { PORTRAIT_ASPECT_RATIO, radii } from '@/styles/tokens';
import poseGuideImage from '@assets/pose-guide.webp';

import { AVATAR_PHOTO_TIPS } from './photoTips';

const PRIVACY_TIP = { icon: 'lock-outline', text: 'Stored encrypted. Only you can see it.' } as const;

export function PoseGuide() {
  return (
    <>
      <View style={styles.frame}>
        <Image
          source={poseGuideImage}
          accessible
          accessibilityLabel="A person standing upright, facing the camera"
          style={styles.image}
        />
      </View>
      <Column gap="sm">
        <TipRows tips={[...AVATAR_PHOTO_TIPS, PRIVACY_TIP]} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 200, maxHeight: 500, alignItems: 'center' },
  image: {
    position: 'absolute',
    height: '100%',
    maxWidth: '100%',
    aspectRatio: PORTRAIT_ASPECT_RATIO,
    borderRadius: radii.sheet,
  },
});
