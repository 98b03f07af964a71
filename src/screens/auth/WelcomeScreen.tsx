import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Row, Screen, ScrollContent, Text } from '@/components/common';
import { PrivacyNoticeButton } from '@/components/trust/PrivacyNoticeButton';
import { colors, spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import logo from '@assets/logo.png';
import welcomeImage from '@assets/welcome.webp';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { top: topInset } = useSafeAreaInsets();
  return (
    <Screen isFullBleed>
      <ScrollContent contentContainerStyle={{ paddingTop: topInset + spacing.md }}>
        <Row gap="sm">
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Text variant="title">Twirl</Text>
        </Row>
        <View style={styles.hero}>
          <Image
            source={welcomeImage}
            accessibilityLabel=""
            contentPosition={{ top: '18%' }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Column gap="sm">
          <Text role="heading" variant="display">
            See it on you before you buy it
          </Text>
          <Text color="textSecondary">Try on any look, keep your wardrobe in your pocket and plan what to wear.</Text>
        </Column>
        <Column>
          <Button label="Continue with email" onPress={() => navigation.navigate('SignIn')} />
          <PrivacyNoticeButton />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 32, height: 32 },
  hero: { flex: 1, minHeight: 160, overflow: 'hidden', borderRadius: spacing.xl, backgroundColor: colors.accent },
});
