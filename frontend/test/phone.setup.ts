import { configure } from '@testing-library/react-native';

// Hermes lacks these, so the app must not lean on Node's.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'])
  delete Intl[name];
// Its zone data is the phone's, and may be old.
delete Intl.DateTimeFormat;
delete Array.prototype.toSorted;
jest.requireActual('../services/intl');

configure({ asyncUtilTimeout: 30_000 });

// React's act() cannot wrap replies that come from a real server in their own time.
const report = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || report(...parts);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../services/server-address', () => ({ serverUrl: () => globalThis.testServerUrl }));

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const state = { granted: true, tap: undefined };
  const permission = async () => ({ granted: state.granted });
  return {
    state,
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: permission,
    getPermissionsAsync: permission,
    scheduleNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(async () => undefined),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener(listener) {
      state.tap = listener;
      return { remove: () => (state.tap = undefined) };
    },
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
