const KEY = 'session';

// Browsers have no keychain.
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async text => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
