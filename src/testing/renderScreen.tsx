import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { type ComponentType, isValidElement, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Me } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { OverlayProvider } from '@/components/common/OverlayProvider';
import { setCachedMe } from '@/hooks/auth/useMe';

export const TEST_USER: Me = {
  id: 'user-1',
  handle: 'ines',
  displayName: 'Ines',
  email: 'ines@example.com',
  avatarMediaUrl: null,
  bio: '',
  profileVisibility: 'public',
  wardrobeVisibility: 'private',
  styles: ['minimalist', 'classic', 'boho'],
  brands: [],
  priceMin: 0,
  priceMax: 20000,
  currency: 'EUR',
  onboardingStep: 'done',
  mutedNotificationKinds: [],
  photoConsentAt: '2027-01-01T00:00:00Z',
  createdAt: '2027-01-01T00:00:00Z',
};

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

type Options = { params?: object; me?: Partial<Me> };

/**
 * Renders a screen component, or any element, as the second screen of a stack with the app's providers.
 * The returned `onNavigate` mock receives the name and parameters of each route that it tries to open.
 */
export function renderScreen(subject: ComponentType<any> | ReactElement, { params, me }: Options = {}) {
  const onNavigate = jest.fn();
  const Subject = isValidElement(subject) ? () => subject : subject;
  setCachedMe({ ...TEST_USER, ...me });
  const result = render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
          onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
        >
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous" component={PreviousScreen} />
              <Stack.Screen name="Subject" component={Subject} />
            </Stack.Navigator>
          </OverlayProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  return { ...result, onNavigate };
}
