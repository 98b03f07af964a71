import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { showToast } from '@/stores/toastStore';
import { fakeServices, fillField, mockApi, pressControl, renderScreen, TEST_PHOTO } from '@/testing';

import { ScanBarcodeScreen } from './ScanBarcodeScreen';

async function scanUnknownBarcode() {
  fireEvent.changeText(await screen.findByLabelText('Fake barcode'), '4006381333931');
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
}

test('a known barcode opens Add Garment with its product', async () => {
  mockApi.onGet('/barcode/036000291452').reply(200, { id: 'product-1' });
  const { onNavigate } = renderScreen(ScanBarcodeScreen);

  await fillField('Fake barcode', '036000291452');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('AddGarment', { product: { id: 'product-1' } }));
});

test('an unknown barcode opens the camera with an explanation', async () => {
  renderScreen(ScanBarcodeScreen);

  await scanUnknownBarcode();

  expect(screen.getByText("We don't know that barcode. Take a photo instead.")).toBeOnTheScreen();
});

test('an unknown barcode continues with a photo', async () => {
  const { onNavigate } = renderScreen(ScanBarcodeScreen);
  await scanUnknownBarcode();

  await pressControl('Take photo');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('AddGarment', { file: TEST_PHOTO }));
});

test('a lookup without a connection is not reported as an unknown barcode', async () => {
  mockApi.onGet().networkError();
  renderScreen(ScanBarcodeScreen);

  await fillField('Fake barcode', '036000291452');

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
});

test('a denied camera offers the gallery', async () => {
  fakeServices.camera.requestPermission.mockResolvedValue('denied');
  const { onNavigate } = renderScreen(ScanBarcodeScreen);

  await pressControl('Choose from gallery');

  expect(onNavigate).toHaveBeenCalledWith('AddGarment', { file: TEST_PHOTO });
});

test("an earlier toast does not cover the camera's explanation", async () => {
  showToast('Added 1 piece to your wardrobe');
  renderScreen(ScanBarcodeScreen);

  await scanUnknownBarcode();

  expect(screen.queryByText('Added 1 piece to your wardrobe')).toBeNull();
});
