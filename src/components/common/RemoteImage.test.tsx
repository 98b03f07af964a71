import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen, setOnline } from '@/testing';

import { RemoteImage } from './RemoteImage';

beforeEach(() => {
  setOnline(false);
  renderScreen(<RemoteImage url="/media/1" accessibilityLabel="Coat" />);
});

test('a failed image is mounted again on reconnection', () => {
  const failedImage = screen.getByLabelText('Coat');
  fireEvent(failedImage, 'error', { nativeEvent: { error: 'no connection' } });

  setOnline(true);

  expect(screen.getByLabelText('Coat') === failedImage).toBe(false);
});

test('a loaded image stays mounted on reconnection', () => {
  const loadedImage = screen.getByLabelText('Coat');

  setOnline(true);

  expect(screen.getByLabelText('Coat') === loadedImage).toBe(true);
});
