import { fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { cameraService } from './camera';
import { DatePicker } from './DatePicker';
import { fileService } from './files';
import { galleryService } from './gallery';
import { mediaLibraryService } from './mediaLibrary';
import { paymentBrowserService } from './paymentBrowser';
import { sharingService } from './sharing';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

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

test("a picked video's duration is in seconds", async () => {
  mockPickedAssets([{ uri: 'file:///picked', type: 'video', duration: 61_500 }]);

  expect(await galleryService.pickVideo()).toMatchObject({ mimeType: 'video/mp4', durationSeconds: 61.5 });
});

test('a barcode that stays in view is reported once', () => {
  const onScan = jest.fn();
  render(<cameraService.BarcodeScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: '036000291452' });
  fireEvent(screen.root, 'barcodeScanned', { data: '036000291452' });

  expect(onScan.mock.calls).toEqual([['036000291452']]);
});

test('the date picker reports the local date', () => {
  const onChange = jest.fn();
  render(<DatePicker value="2027-05-01" onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2027, 4, 13, 0, 30));

  expect(onChange).toHaveBeenCalledWith('2027-05-13');
});

test('a shared link is in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareLink('https://example.com/look', 'See this');

  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { url: 'https://example.com/look', message: 'See this' },
      android: { message: 'See this https://example.com/look' },
    }),
  );
});

test('no image is saved when the photo library permission is denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await mediaLibraryService.saveImage('file:///result.jpg')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test.each([
  [{ type: 'success', url: 'twirl://payment-return?status=paid' }, 'twirl://payment-return?status=paid'],
  [{ type: 'cancel' }, null],
])('the payment browser result %j resolves to %j', async (result, expected) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);

  expect(await paymentBrowserService.openPaymentPage('https://example.com/pay', 'twirl://payment-return')).toBe(
    expected,
  );
});
