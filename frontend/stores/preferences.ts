import type { Account } from '@estate-pass/contract';
import { create } from 'zustand';
import { request } from '@/services/api';
import { forgetValue, loadValue, saveValue } from '@/services/storage';

export type Preferences = Pick<Account, 'theme' | 'locale'>;

const KEY = 'preferences';
const NO_CHOICE: Preferences = { theme: 'system', locale: 'system' };

export const usePreferences = create<Preferences>(() => NO_CHOICE);

/** Choices that the server has not had yet. They wait for their account, also across a sign-out. */
let unsent: Partial<Preferences> = {};
let unsentKey = '';
let isSending = false;

function show(preferences: Partial<Preferences>): void {
  usePreferences.setState(preferences);
  saveValue(KEY, usePreferences.getState());
}

/** After a restart, what this phone showed last is newer than the account that it saved. */
export async function applyPreferences(
  { id, theme, locale }: Account,
  occasion: 'sign-in' | 'restart',
): Promise<void> {
  unsentKey = `unsent-preferences:${id}`;
  unsent = (await loadValue<Preferences>(unsentKey)) ?? {};
  const shown = occasion === 'restart' ? await loadValue<Preferences>(KEY) : null;
  show({ theme, locale, ...shown, ...unsent });
}

export function dropPreferences(): void {
  unsent = {};
  usePreferences.setState(NO_CHOICE);
  forgetValue(KEY);
}

/** A setting is no record, so unlike any other write it is sent when the signal is back. */
export async function sendPreferences(): Promise<void> {
  const body = unsent;
  if (isSending || Object.keys(body).length === 0) return;
  isSending = true;
  const { ok } = await request('savePreferences', { body });
  isSending = false;
  if (unsent !== body) return sendPreferences();
  if (!ok) return;
  unsent = {};
  forgetValue(unsentKey);
}

export function choosePreferences(changes: Partial<Preferences>): void {
  show(changes);
  unsent = { ...unsent, ...changes };
  saveValue(unsentKey, unsent);
  void sendPreferences();
}
