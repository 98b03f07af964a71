import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { mediaLibraryService } from './mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test('saving requests write-only access', async () => {
  await mediaLibraryService.saveImage('file:///result.jpg');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('an image is added to the library when the permission is granted', async () => {
  await mediaLibraryService.saveImage('file:///result.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///result.jpg');
});

test('no image is saved when the permission is denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false });

  expect(await mediaLibraryService.saveImage('file:///result.jpg')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
