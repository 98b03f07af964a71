import { useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

import type { BarcodeScannerProps, DatePickerProps, LocalMedia, Services, ViewfinderProps } from '@/services/types';

import { createFakePushService } from './fakePush';

export const TEST_PHOTO: LocalMedia = {
  uri: 'file:///photo.jpg',
  fileName: 'photo.jpg',
  mimeType: 'image/jpeg',
  width: 960,
  height: 1280,
};

function FakeViewfinder({ ref }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => TEST_PHOTO }));
  return null;
}

function FakeBarcodeScanner({ onScan }: BarcodeScannerProps) {
  return <TextInput accessibilityLabel="Fake barcode" onChangeText={onScan} />;
}

function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput accessibilityLabel="Date" value={value} onChangeText={onChange} />;
}

/** Every function is a Jest mock that succeeds. */
export function createFakeServices() {
  const secureItems = new Map<string, string>();
  return jest.mocked<Services>({
    apiUrl: 'https://api.test',
    secureStorage: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key) => void secureItems.delete(key)),
    },
    files: {
      copyToDocuments: jest.fn(async (file) => ({ ...file, uri: `file:///documents/${file.fileName}` })),
      resolveFileUri: jest.fn((uri) => uri),
      deleteFile: jest.fn(async () => undefined),
      createMultipartFile: jest.fn(async () => new Blob()),
      downloadFile: jest.fn(async (_url, fileName) => `file:///downloads/${fileName}`),
      resolveVideoSource: jest.fn(async (source) => source),
      cacheImage: jest.fn(async () => undefined),
      clearCaches: jest.fn(async () => undefined),
      deleteUserFiles: jest.fn(async () => undefined),
    },
    sharing: {
      shareLink: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      shareView: jest.fn(async () => undefined),
      copyText: jest.fn(async () => undefined),
    },
    gallery: { pickPhotos: jest.fn(async () => [TEST_PHOTO]), pickVideo: jest.fn(async () => null) },
    camera: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      Viewfinder: FakeViewfinder,
      BarcodeScanner: FakeBarcodeScanner,
    },
    DatePicker: FakeDatePicker,
    openDateDialog: undefined,
    mediaLibrary: { saveImage: jest.fn(async () => 'saved') },
    paymentBrowser: { openPaymentPage: jest.fn(async () => undefined) },
    push: createFakePushService(),
    openSettings: jest.fn(async () => undefined),
  });
}

/** Its members are replaced before each test. */
export const fakeServices = createFakeServices();
