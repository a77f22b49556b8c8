import type { LanguageChoice, ThemeChoice } from '@estate-pass/contract';
import { create } from 'zustand';
import { loadValue, saveValue } from '@/services/storage';

export interface Preferences {
  theme: ThemeChoice;
  locale: LanguageChoice;
}

const KEY = 'preferences';

/** They belong to the device, so they also hold on the Sign in screen and offline. */
export const usePreferences = create<Preferences>(() => ({ theme: 'system', locale: 'system' }));

export async function restorePreferences(): Promise<void> {
  usePreferences.setState((await loadValue<Preferences>(KEY)) ?? {});
}

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  saveValue(KEY, usePreferences.getState());
}
