import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_PREFIX = 'account:';

// Nothing here is the only copy of a record, so a full or damaged store must not stop the app.
export async function loadValue<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export function saveValue(key: string, value: unknown): void {
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => AsyncStorage.removeItem(key));
}

export const forgetValue = (key: string): void =>
  void AsyncStorage.removeItem(key).catch(() => undefined);

/** Raised when rows gain fields, so that a new release never draws the last one's lists. */
const LIST_FORMAT = 3;

/** What belongs to the signed-in account, and goes when they do. */
export const accountCache = {
  load: <Value>(name: string): Promise<Value | null> => loadValue<Value>(ACCOUNT_PREFIX + name),
  save: (name: string, value: unknown): void => saveValue(ACCOUNT_PREFIX + name, value),
  async loadList<Value>(name: string): Promise<Value | null> {
    const saved = await loadValue<Value & { format?: number }>(ACCOUNT_PREFIX + name);
    return saved?.format === LIST_FORMAT ? saved : null;
  },
  saveList: (name: string, value: object): void =>
    saveValue(ACCOUNT_PREFIX + name, { ...value, format: LIST_FORMAT }),
  async wipe(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
  },
};
