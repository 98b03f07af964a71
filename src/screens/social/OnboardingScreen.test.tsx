import { screen } from '@testing-library/react-native';

import type { Me } from '@/api/generated/api.schemas';
import { fillField, listRequestBodies, mockApi, pressControl, renderScreen, TEST_USER } from '@/testing';

import { OnboardingScreen } from './OnboardingScreen';

const renderOnboarding = (me: Partial<Me>) => renderScreen(OnboardingScreen, { me });

beforeEach(() => {
  mockApi.onPatch('/me').reply(200, TEST_USER);
  mockApi.onGet('/brands').reply(200, { brands: ['Norda'] });
});

test('the name suggests a username', async () => {
  renderOnboarding({ onboardingStep: 'profile', displayName: '' });

  await fillField('Name', 'Inês Costa');
  await pressControl('Continue');

  expect(listRequestBodies('patch', '/me')).toEqual([
    { displayName: 'Inês Costa', handle: 'ines.costa', bio: '', onboardingStep: 'styles' },
  ]);
});

test('a typed username is not replaced by the suggestion', async () => {
  renderOnboarding({ onboardingStep: 'profile', displayName: '' });

  await fillField('Username', 'coats');
  await fillField('Name', 'Inês Costa');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('coats');
});

test('a taken username is reported', async () => {
  mockApi
    .onPatch('/me')
    .reply(400, { code: 'invalid', message: 'Invalid', fields: { handle: 'That username is taken.' } });
  renderOnboarding({ onboardingStep: 'profile' });

  await pressControl('Continue');

  expect(await screen.findByText('That username is taken.')).toBeOnTheScreen();
});

test('two styles are not enough to continue', async () => {
  renderOnboarding({ onboardingStep: 'styles', styles: ['boho'] });

  await pressControl('Classic', 'checkbox');

  expect(screen.getByRole('button', { name: 'Pick 1 more' })).toBeDisabled();
});

test('an eleventh brand is refused', async () => {
  renderOnboarding({ onboardingStep: 'brands', brands: [...'ABCDEFGHIJ'] });

  await pressControl('Norda', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Norda' })).not.toBeChecked();
});

test('a price preset is saved in cents', async () => {
  renderOnboarding({ onboardingStep: 'price' });

  await pressControl(/^High street/, 'radio');
  await pressControl('Continue');

  expect(listRequestBodies('patch', '/me')).toEqual([{ priceMin: 3000, priceMax: 12000, onboardingStep: 'avatar' }]);
});

test('a highest price below the lowest is refused', async () => {
  renderOnboarding({ onboardingStep: 'price', priceMax: 20000 });

  await fillField('Lowest price', '250');
  await pressControl('Continue');

  expect(await screen.findByText("This can't be below the lowest price.")).toBeOnTheScreen();
});

test('"Not now" finishes onboarding without an avatar', async () => {
  renderOnboarding({ onboardingStep: 'avatar' });

  await pressControl('Not now');

  expect(listRequestBodies('patch', '/me')).toEqual([{ onboardingStep: 'done' }]);
});
