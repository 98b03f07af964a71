import { screen, waitFor } from '@testing-library/react-native';

import { replaceSelection, useTryOnStore } from '@/stores/tryOnStore';
import { buildPage, listRequestBodies, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { buildAvatar, buildSelectionItem, DONE_JOB, RUNNING_JOB } from '@/testing/tryOnFixtures';

import { StudioScreen } from './StudioScreen';

beforeEach(() => {
  useTryOnStore.setState(useTryOnStore.getInitialState());
  replaceSelection([buildSelectionItem('shirt', 'top')]);
  mockApi.onGet('/avatars').reply(200, [buildAvatar({ id: 'avatar-2', name: 'Noor', isSelf: false }), buildAvatar()]);
  mockApi.onGet('/tryon/quota').reply(200, { limit: 20, remaining: 18, resetsAt: '2027-01-10T00:00:00Z' });
  mockApi.onGet('/tryon').reply(200, buildPage([DONE_JOB]));
  mockApi.onPost('/tryon').reply(201, RUNNING_JOB);
});

test('shows how many try-ons are left', async () => {
  renderScreen(StudioScreen);

  expect(await screen.findByText('18 left today')).toBeOnTheScreen();
});

test("Generate sends each kind of garment with the user's own avatar, the look and the presets", async () => {
  replaceSelection(
    [
      buildSelectionItem('shirt', 'top'),
      buildSelectionItem('jeans', 'bottom', 'garment'),
      buildSelectionItem('media-1', 'shoes', 'photo'),
    ],
    'look-1',
  );
  renderScreen(StudioScreen);
  await pressControl('Background', 'tab');
  await pressControl('Beach', 'radio');

  await pressControl('Generate');

  expect(listRequestBodies('post', '/tryon')).toEqual([
    {
      avatarId: 'avatar-1',
      productIds: ['shirt'],
      garmentIds: ['jeans'],
      photos: [{ mediaId: 'media-1', category: 'shoes' }],
      lookId: 'look-1',
      pose: 'standing',
      background: 'beach',
      lighting: 'soft',
    },
  ]);
});

test('Generate opens the new job', async () => {
  const { onNavigate } = renderScreen(StudioScreen);

  await pressControl('Generate');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('TryOnResult', { jobId: 'job-1' }));
});

test("a friend's avatar can be chosen", async () => {
  renderScreen(StudioScreen);
  await pressControl('Avatar: Me');

  await pressControl('Noor', 'radio');

  expect(screen.getByRole('button', { name: 'Avatar: Noor' })).toBeOnTheScreen();
});

test('removing a garment empties its slot', async () => {
  renderScreen(StudioScreen);
  await pressControl('shirt');

  await pressControl('Remove');

  expect(screen.getByRole('button', { name: 'Add top' })).toBeOnTheScreen();
});

test('asks for a photo when there is no avatar', async () => {
  mockApi.onGet('/avatars').reply(200, []);
  const { onNavigate } = renderScreen(StudioScreen);

  await pressControl('Add your photo');

  expect(onNavigate).toHaveBeenCalledWith('AddAvatar', undefined);
});

test("a refused job shows the server's message", async () => {
  mockApi.onPost('/tryon').reply(429, { code: 'tryon_quota_exceeded', message: 'Come back tomorrow for more.' });
  renderScreen(StudioScreen);

  await pressControl('Generate');

  expect(await screen.findByText('Come back tomorrow for more.')).toBeOnTheScreen();
});

test('Generate is refused offline and is not sent on reconnection', async () => {
  renderScreen(StudioScreen);
  await screen.findByRole('button', { name: 'Generate' });
  setOnline(false);

  await pressControl('Generate');
  setOnline(true);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(listRequestBodies('post', '/tryon')).toEqual([]);
});

test('Swap keeps the garment until another one is chosen', async () => {
  renderScreen(StudioScreen);
  await pressControl('shirt');

  await pressControl('Swap');

  expect(screen.getByRole('button', { name: 'shirt' })).toBeOnTheScreen();
});
