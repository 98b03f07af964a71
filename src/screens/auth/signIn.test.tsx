import { act, screen, waitFor } from '@testing-library/react-native';

import { useAuthStore } from '@/stores/authStore';
import {
  fakeServices,
  fillField,
  listRequestBodies,
  mockApi,
  pressControl,
  renderScreen,
  setOnline,
  TEST_USER,
} from '@/testing';

import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

beforeEach(() => useAuthStore.setState({ status: 'signedOut', token: null, userId: null }));

test('the welcome screen leads to sign-in', async () => {
  const { onNavigate } = renderScreen(WelcomeScreen);

  await pressControl('Continue with email');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

describe('email step', () => {
  async function submitEmail(email: string) {
    await fillField('Email address', email);
    await pressControl('Send code');
  }

  test('requests a code for the trimmed, lower-case address', async () => {
    mockApi.onPost('/auth/code', { email: 'ines@example.com' }).reply(204);
    const { onNavigate } = renderScreen(SignInScreen);

    await submitEmail(' Ines@Example.com ');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('VerifyCode', { email: 'ines@example.com' }));
  });

  test('rejects a malformed address', async () => {
    renderScreen(SignInScreen);

    await submitEmail('ines');

    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  test('says that the device is offline', async () => {
    renderScreen(SignInScreen);
    setOnline(false);

    await submitEmail('ines@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  });
});

describe('code step', () => {
  const renderCodeStep = () => renderScreen(VerifyCodeScreen, { params: { email: 'ines@example.com' } });

  afterEach(() => jest.useRealTimers());

  test('a pasted code signs in and stores the token securely', async () => {
    mockApi
      .onPost('/auth/verify', { email: 'ines@example.com', code: '123456' })
      .reply(200, { token: 'new-token', user: TEST_USER });
    renderCodeStep();

    await fillField('Six-digit code', ' 123 456');

    await waitFor(() =>
      expect(fakeServices.secureStorage.setItem).toHaveBeenCalledWith(
        'session.v1',
        '{"token":"new-token","userId":"user-1"}',
      ),
    );
  });

  test("a wrong code shows the server's message", async () => {
    const message = "That code isn't right. You have 4 tries left.";
    mockApi.onPost('/auth/verify').reply(400, { code: 'wrong_code', message });
    renderCodeStep();

    await fillField('Six-digit code', '000000');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a new code can be requested after 30 seconds', async () => {
    jest.useFakeTimers();
    mockApi.onPost('/auth/code').reply(204);
    renderCodeStep();
    act(() => jest.advanceTimersByTime(30_000));

    await pressControl('Send a new code');

    expect(listRequestBodies('post', '/auth/code')).toEqual([{ email: 'ines@example.com' }]);
  });
});
