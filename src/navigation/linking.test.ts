import { getInitialURL } from 'expo-linking';

import { setCachedMe } from '@/hooks/auth/useMe';
import { usePendingLinkStore } from '@/stores/pendingLinkStore';
import { TEST_USER } from '@/testing';

import { createLinkingOptions } from './linking';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `twirl://${path}`, getInitialURL: jest.fn() }));

const resolveRoutes = (path: string) => createLinkingOptions().getStateFromPath?.(path)?.routes;

beforeEach(() => {
  setCachedMe(TEST_USER);
  usePendingLinkStore.setState({ path: null });
});

test.each([
  ['/share/looks/12-ab?utm_source=chat', 'LookDetail', { lookId: '12-ab' }],
  ['products/12-ab', 'Product', { productId: '12-ab' }],
  ['/share/users/ines.wears', 'UserProfile', { handle: 'ines.wears' }],
  ['/share/invites/abc123', 'Invite', { inviteCode: 'abc123' }],
])('%s opens %s above the tabs', (path, name, params) => {
  expect(resolveRoutes(path)).toMatchObject([{ name: 'Tabs' }, { name, params }]);
});

test.each(['payment-return', '/share/looks/..%2Fme', '/users/..'])('%s opens no screen', (path) => {
  expect(resolveRoutes(path)).toBeUndefined();
});

test('a link is stored instead of opened until onboarding is complete', () => {
  setCachedMe({ ...TEST_USER, onboardingStep: 'styles' });

  const routes = resolveRoutes('/share/looks/12-ab');

  expect([routes, usePendingLinkStore.getState().path]).toEqual([undefined, '/looks/12-ab']);
});

test.each([
  ['twirl://looks/12-ab', 'twirl://looks/12-ab'],
  ['twirl://payment-return?checkout=1', 'twirl://orders'],
  [null, null],
])('a launch by %s opens %s', async (launchUrl, expected) => {
  jest.mocked(getInitialURL).mockResolvedValue(launchUrl);

  expect(await createLinkingOptions().getInitialURL?.()).toBe(expected);
});
