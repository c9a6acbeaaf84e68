import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';
// The outbox may still be sending when the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshTokens = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string | null) =>
    token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
