import {
  i18n,
  type Account,
  type InputOf,
  type InvitationPreview,
  type Session,
} from '@estate-pass/contract';
import { create } from 'zustand';
import { leavesDoubt, request, setCaller, type Outcome } from '@/services/api';
import { clockOffset, setClockOffset } from '@/services/clock';
import { device } from '@/services/device';
import { accountCache, loadValue, saveValue } from '@/services/storage';
import { tokenVault } from '@/services/token-vault';
import { restoreAccountData, wipeAccountData } from './account-data';
import { applyPreferences, dropPreferences } from './preferences';

interface SessionState {
  token: string | null;
  account: Account | null;
  online: boolean;
  /** Why the Sign in screen is showing, when the person did not sign out themselves. */
  signedOutBecause: 'ended' | 'deleted' | null;
}

interface SavedAccount {
  account: Account;
  clockOffset: number;
}

export const useSession = create<SessionState>(() => ({
  token: null,
  account: null,
  online: true,
  signedOutBecause: null,
}));

tokenVault.onChangedElsewhere(device.restart);

function setAccount(account: Account): void {
  accountCache.save('profile', { account, clockOffset: clockOffset() } satisfies SavedAccount);
  // An unchanged account keeps its identity, so that no screen draws again.
  if (JSON.stringify(account) !== JSON.stringify(useSession.getState().account)) {
    useSession.setState({ account });
  }
}

async function leave(signedOutBecause: SessionState['signedOutBecause']): Promise<void> {
  setCaller(null);
  dropPreferences();
  useSession.setState({ token: null, account: null, online: true, signedOutBecause });
  await Promise.all([wipeAccountData(), tokenVault.forget()]);
}

function callAs(token: string): void {
  setCaller({
    token,
    onConnection: (online) => useSession.setState({ online }),
    onSignedOut: (wasDeleted) => void leave(wasDeleted ? 'deleted' : 'ended'),
  });
  useSession.setState({ token, online: true, signedOutBecause: null });
}

/** Opens on what was saved, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  const token = await tokenVault.read();
  const saved = await accountCache.load<SavedAccount>('profile');
  if (!token || !saved) return leave(null);
  setClockOffset(saved.clockOffset);
  await Promise.all([restoreAccountData(), applyPreferences(saved.account, 'restart')]);
  callAs(token);
  useSession.setState({ account: saved.account });
}

/** It stays after a sign-out, so that others' wrong passwords cannot lock this phone's users out. */
const DEVICE_KEY = 'device';

const fromThisDevice = async <Body>(body: Body) => ({
  body: { ...body, device: await loadValue<string>(DEVICE_KEY) },
});

async function enter(outcome: Outcome<Session>): Promise<Outcome<Session>> {
  if (!outcome.ok) return outcome;
  const { token, account } = outcome.value;
  await wipeAccountData();
  await tokenVault.keep(token);
  saveValue(DEVICE_KEY, outcome.value.device);
  await applyPreferences(account, 'sign-in');
  callAs(token);
  setAccount(account);
  return outcome;
}

export const signIn = async (body: InputOf<'signIn'>['body']): Promise<Outcome<Session>> =>
  enter(await request('signIn', await fromThisDevice(body)));

let codeInDoubt: string | undefined;

/** A try whose reply was lost may have used the code up. Then the password opens the account. */
export async function join(
  body: InputOf<'join'>['body'],
  email: string,
): Promise<Outcome<Session>> {
  const outcome = await enter(await request('join', await fromThisDevice(body)));
  if (outcome.ok) return outcome;
  if (leavesDoubt(outcome.failure)) codeInDoubt = body.code;
  if (outcome.failure.code !== 'invitation_invalid' || codeInDoubt !== body.code) return outcome;
  const signedIn = await signIn({ email, password: body.password });
  const isOtherPassword = !signedIn.ok && signedIn.failure.code === 'wrong_credentials';
  return isOtherPassword ? { ok: false, failure: { code: 'joined_already' } } : signedIn;
}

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
