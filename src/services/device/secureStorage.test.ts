import { setItemAsync } from 'expo-secure-store';

import { secureStorageService } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

test('a stored item is readable while the phone is locked', async () => {
  await secureStorageService.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 'after-first-unlock' });
});
