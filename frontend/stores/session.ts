import {
  i18n,
  type Account,
  type InputOf,
  type InvitationPreview,
  type Session,
} from '@estate-pass/contract';
import { create } from 'zustand';
import { request, setCaller, type Outcome } from '@/services/api';
import { clockOffset, setClockOffset } from '@/services/clock';
import { device } from '@/services/device';
import { accountCache } from '@/services/storage';
import { tokenVault } from '@/services/token-vault';
import { restoreAccountData, wipeAccountData } from './account-data';
import { setPreferences, type Preferences } from './preferences';

interface SessionState {
  token: string | null;
  account: Account | null;
  online: boolean;
  /** Why the Sign in screen is showing, when the person did not sign out themselves. */
  farewell: 'ended' | 'deleted' | null;
}

interface SavedAccount {
  account: Account;
  clockOffset: number;
}

export const useSession = create<SessionState>(() => ({
  token: null,
  account: null,
  online: true,
  farewell: null,
}));

tokenVault.onChangedElsewhere(device.restart);

function setAccount(account: Account): void {
  accountCache.save('profile', { account, clockOffset: clockOffset() } satisfies SavedAccount);
  // An unchanged account keeps its identity, so that no screen draws again.
  if (JSON.stringify(account) !== JSON.stringify(useSession.getState().account)) {
    useSession.setState({ account });
  }
}

async function leave(farewell: SessionState['farewell']): Promise<void> {
  setCaller(null);
  useSession.setState({ token: null, account: null, online: true, farewell });
  await Promise.all([wipeAccountData(), tokenVault.forget()]);
}

function callAs(token: string): void {
  setCaller({
    token,
    onReach: (online) => useSession.setState({ online }),
    onSignedOut: () => void leave('ended'),
  });
  useSession.setState({ token, online: true, farewell: null });
}

/** Opens on what was saved, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  const token = await tokenVault.read();
  const saved = await accountCache.load<SavedAccount>('profile');
  if (!token || !saved) return leave(null);
  setClockOffset(saved.clockOffset);
  await restoreAccountData();
  callAs(token);
  useSession.setState({ account: saved.account });
}

async function enter(outcome: Outcome<Session>): Promise<Outcome<Session>> {
  if (!outcome.ok) return outcome;
  const { token, account } = outcome.value;
  await wipeAccountData();
  await tokenVault.keep(token);
  if (account.theme !== 'system') setPreferences({ theme: account.theme });
  if (account.locale !== 'system') setPreferences({ locale: account.locale });
  callAs(token);
  setAccount(account);
  return outcome;
}

export const signIn = async (body: InputOf<'signIn'>['body']): Promise<Outcome<Session>> =>
  enter(await request('signIn', { body }));

export const join = async (body: InputOf<'join'>['body']): Promise<Outcome<Session>> =>
  enter(await request('join', { body }));

export const previewInvitation = (code: string): Promise<Outcome<InvitationPreview>> =>
  request('previewInvitation', { body: { code } });

async function tellServerOfSignOut(): Promise<boolean> {
  const outcome = await request('signOut', {});
  return outcome.ok || outcome.failure.code !== 'no_connection';
}

/** Works offline too, after a warning: the next person could not sign in. */
export async function signOut(): Promise<void> {
  if (!(useSession.getState().online && (await tellServerOfSignOut()))) {
    const question = {
      text: i18n.t('settings.offlineSignOut'),
      yes: i18n.t('settings.signOut'),
      no: i18n.t('settings.stay'),
    };
    if (!(await device.ask(question))) return;
    void tellServerOfSignOut();
  }
  await leave(null);
}

export async function deleteAccount(): Promise<Outcome<unknown>> {
  const outcome = await request('deleteAccount', {});
  if (outcome.ok) await leave('deleted');
  return outcome;
}

export async function refreshAccount(): Promise<boolean> {
  const outcome = await request('readAccount', {});
  if (!outcome.ok) return false;
  const before = useSession.getState().account;
  // What a guard saw of their former gate is no longer theirs to see.
  if (before?.gate?.id !== outcome.value.gate?.id) await wipeAccountData();
  if (useSession.getState().token) setAccount(outcome.value);
  return true;
}

export function lockPinField(until: string): void {
  const { account } = useSession.getState();
  if (account) setAccount({ ...account, pin_locked_until: until });
}

export function choosePreferences(changes: Partial<Preferences>): void {
  setPreferences(changes);
  void request('savePreferences', { body: changes });
}
