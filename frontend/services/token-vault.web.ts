import type { tokenVault as native } from './token-vault';

const KEY = 'session-token';

export const tokenVault: typeof native = {
  read: async () => localStorage.getItem(KEY),
  keep: async (token) => localStorage.setItem(KEY, token),
  forget: async () => localStorage.removeItem(KEY),
  onChangedElsewhere(listener) {
    window.addEventListener('storage', ({ key }) => key === KEY && listener());
  },
};
