import { screen } from '@testing-library/react-native';

import { fillField, listRequestBodies, mockApi, pressControl, pressDialogButton, renderScreen } from '@/testing';
import { buildAvatar } from '@/testing/tryOnFixtures';

import { AvatarsScreen } from './AvatarsScreen';

async function chooseOption(title: string) {
  mockApi.onGet('/avatars').reply(200, [buildAvatar()]);
  renderScreen(AvatarsScreen);
  await pressControl('Options for Me');
  await pressControl(title);
}

test('five avatars replace the add button with the limit', async () => {
  mockApi.onGet('/avatars').reply(
    200,
    [...'abcde'].map((id) => buildAvatar({ id })),
  );

  renderScreen(AvatarsScreen);

  expect(await screen.findByText('You can keep up to 5 avatars. Delete one to add another.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add an avatar' })).toBeNull();
});

test('renames an avatar', async () => {
  mockApi.onPatch('/avatars/avatar-1').reply(200, buildAvatar({ name: 'Summer me' }));
  await chooseOption('Rename');

  await fillField('Name', ' Summer me ');
  await pressControl('Save');

  expect(listRequestBodies('patch', '/avatars/avatar-1')).toEqual([{ name: 'Summer me' }]);
});

test('deleting the last avatar shows the empty state', async () => {
  await chooseOption('Delete');
  mockApi.onDelete('/avatars/avatar-1').reply(204).onGet('/avatars').reply(200, []);

  await pressDialogButton('Delete');

  expect(await screen.findByText('No avatars yet')).toBeOnTheScreen();
});

test('a cancelled deletion sends nothing', async () => {
  await chooseOption('Delete');

  await pressDialogButton('Cancel');

  expect(mockApi.history.delete).toEqual([]);
});
