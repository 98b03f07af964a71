import { SignInScreen } from '@/screens/auth/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { RootStack } from '../RootStack';

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
  </RootStack.Group>
);
