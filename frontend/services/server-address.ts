import Constants from 'expo-constants';

export function serverUrl(): string {
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof url !== 'string')
    throw new Error('Set ESTATE_PASS_URL before starting or building the app.');
  return url.replace(/\/$/, '');
}
