import { launchImageLibraryAsync } from 'expo-image-picker';

import { fileService } from './files';
import { galleryService } from './gallery';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

function mockPickedAssets(assets: object[] | null) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: assets === null, assets });
}

test('a picked image without a file name becomes a multipart part with a name and a full MIME type', async () => {
  mockPickedAssets([{ uri: 'file:///picked', type: 'image', fileName: null }]);

  const [photo] = await galleryService.pickPhotos(1);

  expect(await fileService.createMultipartFile(photo)).toEqual({
    uri: 'file:///picked',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('a cancelled gallery yields no photos', async () => {
  mockPickedAssets(null);

  expect(await galleryService.pickPhotos(3)).toEqual([]);
});

test('photos beyond maxCount are dropped', async () => {
  mockPickedAssets([{ uri: 'file:///1' }, { uri: 'file:///2' }, { uri: 'file:///3' }]);

  expect(await galleryService.pickPhotos(2)).toMatchObject([{ uri: 'file:///1' }, { uri: 'file:///2' }]);
});

test("a picked video's duration is in seconds", async () => {
  mockPickedAssets([{ uri: 'file:///picked', type: 'video', duration: 61_500 }]);

  expect(await galleryService.pickVideo()).toMatchObject({ mimeType: 'video/mp4', durationSeconds: 61.5 });
});

test('a video is requested in the compatible format', async () => {
  mockPickedAssets(null);

  await galleryService.pickVideo();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});
