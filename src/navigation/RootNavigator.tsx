import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState } from 'react';

import { OverlayProvider } from '@/components/common';
import { useIsOnboarded } from '@/hooks/auth/useIsOnboarded';
import { OnboardingScreen } from '@/screens/social/OnboardingScreen';
import { PrivacyNoticeScreen } from '@/screens/trust/PrivacyNoticeScreen';
import { useAuthStore } from '@/stores/authStore';
import { colors } from '@/styles/tokens';

import { authScreens } from './areas/auth';
import { catalogScreens } from './areas/catalog';
import { looksScreens } from './areas/looks';
import { ordersScreens } from './areas/orders';
import { socialScreens } from './areas/social';
import { trustScreens } from './areas/trust';
import { tryOnScreens } from './areas/tryon';
import { wardrobeScreens } from './areas/wardrobe';
import { createLinkingOptions } from './linking';
import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';
import { TabNavigator } from './TabNavigator';

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

// From iOS 26, a swipe anywhere would go back, which takes the gesture from carousels and draggable pins.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  const isOnboarded = useIsOnboarded();
  const [linking] = useState(createLinkingOptions);
  return (
    <NavigationContainer theme={THEME} linking={linking}>
      <OverlayProvider>
        <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
          {!isSignedIn && authScreens}
          {isSignedIn && !isOnboarded && <RootStack.Screen name="Onboarding" component={OnboardingScreen} />}
          {isOnboarded && (
            <>
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              {catalogScreens}
              {looksScreens}
              {ordersScreens}
              {socialScreens}
              {trustScreens}
              {tryOnScreens}
              {wardrobeScreens}
            </>
          )}
          {/* It opens in every state. The key closes it when the screens beneath it are replaced. */}
          <RootStack.Screen
            name="PrivacyNotice"
            component={PrivacyNoticeScreen}
            navigationKey={`${isSignedIn}-${isOnboarded}`}
          />
        </RootStack.Navigator>
        {isOnboarded && <SessionEffects />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
