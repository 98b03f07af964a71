import Constants from 'expo-constants';
import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';

import { sendRequest } from '@/api/client';
import type { Session } from '@/api/generated/api.schemas';
import { Badge, Row, Touchable } from '@/components/common';
import { signIn } from '@/hooks/auth/session';
import { useAuthStore } from '@/stores/authStore';
import { showErrorToast } from '@/stores/toastStore';
import { fontSources } from '@/styles/fonts';
import { sizes, spacing } from '@/styles/tokens';

const TEST_LOGINS = [
  { label: 'Ines', getEmail: () => 'ines@example.com' },
  { label: 'Marco', getEmail: () => 'marco@example.com' },
  { label: 'New', getEmail: () => `new-${Date.now()}@example.com` },
];

function signInWithoutCode(email: string) {
  sendRequest<Session>({ method: 'POST', url: '/dev/login', data: { email } }).then(signIn, showErrorToast);
}

/** One-tap sign-in to the sample accounts, drawn over the signed-out screens. */
export function TestLogins() {
  const isSignedOut = useAuthStore((state) => state.status === 'signedOut');
  const [areFontsLoaded] = useFonts(fontSources);
  if (!isSignedOut || !areFontsLoaded) return null;
  return (
    <Row testID="test-logins" gap="xs" style={styles.row}>
      {TEST_LOGINS.map(({ label, getEmail }) => (
        <Touchable
          key={label}
          accessibilityLabel={`Test login: ${label}`}
          onPress={() => signInWithoutCode(getEmail())}
          style={styles.login}
        >
          <Badge label={label} icon="login" tone="dark" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: Constants.statusBarHeight + spacing.xs, right: spacing.md },
  login: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
