import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { fileService } from './files';

jest.mock('expo-image', () => ({
  Image: { getCachePathAsync: jest.fn(), prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const HEADERS = { Authorization: 'Bearer test-token' };

async function copyPickedPhoto(userId: string) {
  const source = new File(Paths.cache, 'ImagePicker', 'picked.jpg');
  source.create({ intermediates: true, overwrite: true });
  const { uri } = await fileService.copyToDocuments(
    { uri: source.uri, fileName: 'picked.jpg', mimeType: 'image/jpeg' },
    userId,
  );
  return { source, copy: new File(uri) };
}

test('clearing the caches deletes a picked photo but not its copy', async () => {
  const { source, copy } = await copyPickedPhoto('user-1');

  await fileService.clearCaches();

  expect([source.exists, copy.exists]).toEqual([false, true]);
});

test.each([
  ['user-1', false],
  ['user-2', true],
])("after deleting the files of %s, user-1's copy exists: %s", async (userId, expected) => {
  const { copy } = await copyPickedPhoto('user-1');

  await fileService.deleteUserFiles(userId);

  expect(copy.exists).toBe(expected);
});

test('a URI from before an iOS update resolves into the current document directory', () => {
  const uri = fileService.resolveFileUri('file:///Application/OLD-ID/Documents/uploads/user-1/photo.jpg');

  expect(uri).toBe('file:///mock/document/uploads/user-1/photo.jpg');
});

test('a download sends the given headers', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => destination);

  await fileService.downloadFile('https://api.test/result', 'result.jpg', HEADERS);

  expect(download).toHaveBeenCalledWith('https://api.test/result', expect.any(File), {
    headers: HEADERS,
    idempotent: true,
  });
});

test.each([
  [null, 1],
  ['/cache/image', 0],
])('an image whose cache path is %s is prefetched %d times', async (cachePath, prefetchCount) => {
  jest.mocked(Image.getCachePathAsync).mockResolvedValue(cachePath);

  await fileService.cacheImage({ uri: 'https://api.test/image', headers: HEADERS });

  expect(Image.prefetch).toHaveBeenCalledTimes(prefetchCount);
});
