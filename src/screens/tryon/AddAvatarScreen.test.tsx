import { screen } from '@testing-library/react-native';

import { fakeServices, fillField, listRequestBodies, mockApi, pressControl, renderScreen, TEST_USER } from '@/testing';
import { buildAvatar } from '@/testing/tryOnFixtures';

import { AddAvatarScreen } from './AddAvatarScreen';

function mockAnalysisResult(fields = {}) {
  mockApi.onGet('/avatars').reply(() => [200, listRequestBodies('post', '/avatars').map(() => buildAvatar(fields))]);
}

async function pickGalleryPhoto() {
  await pressControl('Add a photo');
  await pressControl('Choose from gallery');
}

beforeEach(() => {
  mockAnalysisResult();
  mockApi.onPut('/me/photo-consent').reply(200, TEST_USER);
  mockApi.onPost('/media').reply(201, { id: 'media-1' });
  mockApi.onPost('/avatars').reply(201, buildAvatar({ status: 'pending' }));
});

test('a camera photo becomes an avatar', async () => {
  renderScreen(AddAvatarScreen);
  await pressControl('Add a photo');
  await pressControl('Take a photo');
  await pressControl('Take photo');

  await pressControl('Save avatar');

  expect(await screen.findByText('Your avatar is ready.')).toBeOnTheScreen();
});

test('the gallery is offered when the camera is denied', async () => {
  fakeServices.camera.requestPermission.mockResolvedValue('denied');
  renderScreen(AddAvatarScreen);
  await pressControl('Add a photo');
  await pressControl('Take a photo');
  await screen.findByText('Camera access is off');

  await pressControl('Choose from gallery');

  expect(await screen.findByRole('button', { name: 'Save avatar' })).toBeOnTheScreen();
});

test('a gallery failure is reported inside the camera', async () => {
  fakeServices.gallery.pickPhotos.mockRejectedValue(new Error('decoding failed'));
  renderScreen(AddAvatarScreen);
  await pressControl('Add a photo');
  await pressControl('Take a photo');

  await pressControl('Open gallery');

  expect(screen.getByLabelText('Camera')).toHaveTextContent(/We couldn't open that photo/);
});

test('a rejected photo says what to change', async () => {
  mockAnalysisResult({ status: 'rejected', rejectionMessage: 'We need the whole body.' });
  renderScreen(AddAvatarScreen);
  await pickGalleryPhoto();

  await pressControl('Save avatar');

  expect(await screen.findByText('We need the whole body.')).toBeOnTheScreen();
});

test('a failed upload keeps the name', async () => {
  mockApi.onPost('/media').reply(413, { code: 'too_large', message: 'This photo is too large.' });
  renderScreen(AddAvatarScreen);
  await pickGalleryPhoto();
  await fillField('Name', 'Summer me');

  await pressControl('Save avatar');

  await screen.findByText('This photo is too large.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer me');
});

describe('the first photo', () => {
  beforeEach(async () => {
    renderScreen(AddAvatarScreen, { me: { photoConsentAt: null } });
    await pickGalleryPhoto();
  });

  test('is not uploaded without consent to processing', async () => {
    await pressControl('Save avatar');

    expect(await screen.findByText('Tick the box to let us use this photo.')).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });

  test('is uploaded after the consent has been recorded', async () => {
    await pressControl(/^I agree/, 'checkbox');

    await pressControl('Save avatar');

    const writes = mockApi.history.filter(({ method }) => method !== 'get');
    expect(writes.map(({ url }) => url)).toEqual(['/me/photo-consent', '/media', '/avatars']);
  });
});

describe("another person's photo", () => {
  beforeEach(async () => {
    renderScreen(AddAvatarScreen);
    await pickGalleryPhoto();
    await pressControl('Someone else', 'radio');
    await fillField('Name', 'Noor');
  });

  test('is not uploaded without their consent', async () => {
    await pressControl('Save avatar');

    expect(await screen.findByText('Tick the box to confirm that they agree.')).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });

  test('is saved with their consent', async () => {
    await pressControl(/^This person/, 'checkbox');

    await pressControl('Save avatar');

    expect(listRequestBodies('post', '/avatars')).toEqual([
      { name: 'Noor', isSelf: false, consentGiven: true, mediaId: 'media-1' },
    ]);
  });
});
