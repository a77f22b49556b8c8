import Constants from 'expo-constants';

/** Empty when the app was built without ESTATE_PASS_URL. */
export const serverUrl = (): string =>
  String(Constants.expoConfig?.extra?.serverUrl ?? '').replace(/\/$/, '');
