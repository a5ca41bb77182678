import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/platform/native/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(async (key) => (key === 'sessionToken' ? 'secret' : null)),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('secureStorage', () => {
  it('stores a value that stays readable on a locked phone', async () => {
    await secureStorage.setItem('sessionToken', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });

  it('reads a stored value', async () => {
    await expect(secureStorage.getItem('sessionToken')).resolves.toBe('secret');
  });

  it('deletes a value', async () => {
    await secureStorage.removeItem('sessionToken');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken', expect.anything());
  });
});
