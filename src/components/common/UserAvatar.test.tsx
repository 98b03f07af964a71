import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderScreen } from '@/testing';

import { UserAvatar } from './UserAvatar';

test('a profile picture that fails to load is replaced by the initial', () => {
  renderScreen(<UserAvatar url="/media/1" name="noor" />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'status 404' });

  expect(screen.getByText('N', { includeHiddenElements: true })).toBeOnTheScreen();
});
