import { screen } from '@testing-library/react-native';

import type { Profile } from '@/api/generated/api.schemas';
import {
  buildPage,
  fakeServices,
  listRequestBodies,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { buildLook, LOOK_AUTHOR } from '@/testing/lookFixtures';

import { FollowRequestsScreen } from './FollowRequestsScreen';
import { FollowsScreen } from './FollowsScreen';
import { ProfileScreen } from './ProfileScreen';
import { UserProfileScreen } from './UserProfileScreen';

const PROFILE: Profile = {
  ...LOOK_AUTHOR,
  bio: '',
  followStatus: 'none',
  profileVisibility: 'public',
  followerCount: 1250,
  followingCount: 3,
  canViewProfile: true,
  canViewWardrobe: false,
};

function renderProfile(fields: Partial<Profile> = {}) {
  mockApi.onGet('/users/noor').reply(200, { ...PROFILE, ...fields });
  mockApi.onGet('/users/noor/looks').reply(200, buildPage([]));
  return renderScreen(UserProfileScreen, { params: { handle: 'noor' } });
}

test('the follower count opens the follower list', async () => {
  const { onNavigate } = renderProfile();

  await pressControl('1.2k Followers');

  expect(onNavigate).toHaveBeenCalledWith('Follows', { handle: 'noor', relation: 'followers' });
});

test('a followers-only profile explains how to see its looks', async () => {
  renderProfile({ profileVisibility: 'followers', canViewProfile: false });

  expect(await screen.findByText('Ask to follow noor to see their looks.')).toBeOnTheScreen();
});

test("Share passes the profile's HTTPS link to the system", async () => {
  renderProfile();

  await pressControl('Share');

  expect(fakeServices.sharing.shareLink).toHaveBeenCalledWith(
    `${fakeServices.apiUrl}/share/users/noor`,
    '@noor on Twirl',
  );
});

test('an unknown handle says that the profile is unavailable', async () => {
  renderScreen(UserProfileScreen, { params: { handle: 'nobody' } });

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});

test("the user's own profile keeps its shortcuts offline", async () => {
  setOnline(false);
  const { onNavigate } = renderScreen(ProfileScreen);

  await pressControl('Orders');

  expect(onNavigate).toHaveBeenCalledWith('Orders', undefined);
});

test.each([
  ['Accept', 'put'],
  ['Decline', 'delete'],
] as const)('%s answers a follow request', async (action, method) => {
  mockApi.onGet('/me/follow-requests').reply(200, buildPage([PROFILE]));
  mockApi.onAny('/me/followers/noor').reply(204);
  renderScreen(FollowRequestsScreen);

  await pressControl(`${action} noor`);

  expect(listRequestBodies(method, '/me/followers/noor')).toHaveLength(1);
});

test('the user removes a follower after confirming', async () => {
  mockApi.onGet('/users/ines/followers').reply(200, buildPage([PROFILE]));
  mockApi.onDelete().reply(204);
  renderScreen(FollowsScreen, { params: { handle: 'ines', relation: 'followers' } });

  await pressControl('Remove noor');
  await pressDialogButton('Remove');

  expect(listRequestBodies('delete', '/me/followers/noor')).toHaveLength(1);
});

test('a look that was being posted shows its outcome', async () => {
  mockApi.onGet('/users/ines/looks').reply(200, buildPage([buildLook({ status: 'pending' })]));
  mockApi.onGet('/looks/look-1').reply(200, buildLook({ status: 'rejected' }));

  renderScreen(ProfileScreen);

  expect(await screen.findByText('Not posted')).toBeOnTheScreen();
});
