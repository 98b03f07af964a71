import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import type { ViewfinderHandle } from '../types';
import { cameraService } from './camera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { requestCameraPermissionsAsync: jest.fn() } }));

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a permission response with granted=%s resolves to %s', async (granted, expected) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await cameraService.requestPermission()).toBe(expected);
});

test('a captured photo has a file name and a MIME type', async () => {
  const picture = { uri: 'file:///capture.jpg', width: 3024, height: 4032 };
  const viewfinderRef = createRef<ViewfinderHandle>();
  render(<cameraService.Viewfinder ref={viewfinderRef} facing="back" />, {
    createNodeMock: () => ({ takePictureAsync: async () => picture }),
  });

  const photo = await viewfinderRef.current.takePhoto();

  expect(photo).toEqual({ ...picture, fileName: 'photo.jpg', mimeType: 'image/jpeg' });
});

test('a barcode that stays in view is reported once', () => {
  const onScan = jest.fn();
  render(<cameraService.BarcodeScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: '036000291452' });
  fireEvent(screen.root, 'barcodeScanned', { data: '036000291452' });

  expect(onScan.mock.calls).toEqual([['036000291452']]);
});
