import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.ESTATE_PASS_URL;
const appId = process.env.ESTATE_PASS_APP_ID ?? 'org.example.estatepass';
// Only an https server can vouch for the app, so that its invitation links open here.
const linkHost = serverUrl?.startsWith('https:') ? new URL(serverUrl).host : undefined;

const config: ExpoConfig = {
  name: 'Estate Pass',
  slug: 'estate-pass',
  scheme: 'estatepass',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, associatedDomains: linkHost ? [`applinks:${linkHost}`] : [] },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0F1115' },
    // Cached lists hold visitors' details, which must not reach a cloud backup.
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, path: '/join' }],
          },
        ]
      : [],
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6D43F0' }],
    // Built with the iOS 27 SDK, an app without scenes crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 120, backgroundColor: '#0F1115' },
    ],
  ],
  extra: { serverUrl: serverUrl ?? '' },
};

export default config;
