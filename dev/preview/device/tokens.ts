import type { TokenStore } from '../../../frontend/src/services/device/types';

const KEY = 'dagsro.token';

export const tokens: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  save: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
  canUseBiometrics: async () => false,
};
