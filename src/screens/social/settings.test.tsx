import { act, fireEvent, screen } from '@testing-library/react-native';

import { type PendingMutation, useMutationQueueStore } from '@/stores/mutationQueueStore';
import { fakeServices, listRequestBodies, mockApi, pressControl, renderScreen, TEST_USER } from '@/testing';

import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

const setSwitch = (name: string, value: boolean) =>
  act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', value));

beforeEach(() => {
  mockApi.onPatch('/me').reply(({ data }) => [200, { ...TEST_USER, ...JSON.parse(data) }]);
});

test('choosing a wardrobe visibility saves it', async () => {
  renderScreen(SettingsScreen);

  await pressControl('Who sees your wardrobe: Only me');
  await pressControl('Followers', 'radio');

  expect(listRequestBodies('patch', '/me')).toEqual([{ wardrobeVisibility: 'followers' }]);
});

test('a visibility change that fails rolls back', async () => {
  mockApi.onPatch('/me').networkError();
  renderScreen(SettingsScreen);

  await pressControl('Who sees your profile: Everyone');
  await pressControl('Only me', 'radio');
  await screen.findByText("You're offline");

  expect(await screen.findByRole('button', { name: 'Who sees your profile: Everyone' })).toBeOnTheScreen();
});

test('turning a notification off mutes its kind', async () => {
  renderScreen(SettingsScreen, { me: { mutedNotificationKinds: ['order'] } });

  await setSwitch('Folder activity', false);

  expect(listRequestBodies('patch', '/me')).toEqual([{ mutedNotificationKinds: ['order', 'folder'] }]);
});

test('turning a notification on without the permission offers the system settings', async () => {
  jest.mocked(fakeServices.push.register).mockResolvedValue(null);
  renderScreen(SettingsScreen, { me: { mutedNotificationKinds: ['order'] } });

  await setSwitch('Order updates', true);

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('signing out warns about unsynced changes', async () => {
  useMutationQueueStore.setState({ pendingMutations: [{ id: 'mutation-1' } as PendingMutation] });
  renderScreen(SettingsScreen);

  await pressControl('Sign out');

  expect(await screen.findByText("1 change hasn't synced yet and will be lost.")).toBeOnTheScreen();
});

test('a new profile photo is uploaded and saved', async () => {
  mockApi.onPost('/media').reply(201, { id: 'media-1' });
  renderScreen(EditProfileScreen, { params: { section: 'profile' } });

  await pressControl('Add a profile photo');
  await pressControl('Choose from gallery');
  await screen.findByRole('button', { name: 'Save', disabled: false });
  await pressControl('Save');

  expect(listRequestBodies('patch', '/me')).toMatchObject([{ avatarMediaId: 'media-1' }]);
});
