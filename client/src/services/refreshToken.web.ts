import type * as Native from './refreshToken';

const KEY = 'refreshToken';

/** A browser has no keychain. The website's cookie is not used, so that the two can hold different users. */
export const refreshTokens: typeof Native.refreshTokens = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => (token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY)),
};
