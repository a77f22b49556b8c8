import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY).catch(() => null),
  keep: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  forget: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
  /** Another copy of the app changed the token. Only a browser has other copies. */
  onChangedElsewhere: (_listener: () => void): void => undefined,
};
