import { errorText, i18n, LIMITS, plainDigits } from '@estate-pass/contract';
import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { leavesDoubt, request, type Failure, type Outcome } from '@/services/api';
import { serverNow } from '@/services/clock';
import { device } from '@/services/device';
import { expectUrgentWork } from '@/services/right-of-way';
import { holdsAccountData } from './account-data';
import { acknowledge, clearConfirmation } from './confirmation';
import { checkOut, entrySummary, exitSummary, showEntry } from './gate';
import { useGateLists } from './gate-lists';
import { visitorName } from './names';
import { lockPinField } from './session';
import { refusalResult, updatedResult, resultOf, type PinResult } from './pin-result';
import { clearFailure, save, settleDoubts, useWrites, type Draft, type Intent } from './writes';

export interface CheckInState {
  digits: string;
  /** The number pad has made way for the list. */
  isFolded: boolean;
  /** The look-up has taken long enough to be worth a word on the screen. */
  isSlow: boolean;
  /** Why the digits have no result. */
  trouble: Failure | 'not_a_pin' | 'no_clipboard' | null;
  result: PinResult | null;
  /** The form of a rarer action, open over the result. */
  aside: 'turn_away' | 'afterwards' | null;
}

const READY: CheckInState = {
  digits: '',
  isFolded: false,
  isSlow: false,
  trouble: null,
  result: null,
  aside: null,
};
const NOTICEABLE_WAIT = 150;
// An answer this quick should not have to wait for the sixth digit to be drawn.
const QUICK_ANSWER = 50;
export const REFUSAL_PULSES = [200, 200, 200];

export const useCheckIn = create<CheckInState>(() => READY);
const { getState, setState } = useCheckIn;

/** Trying a look-up again after a lost reply reuses its key, so a wrong PIN counts once. */
let unanswered: { pin: string; key: string } | null = null;

/** The look-up under way. */
let looking: Promise<unknown> | null = null;

/** Names the result's write. Were it named by the pass, an entry after an undo would replay the first. */
let lookupId = '';

export const setAside = (aside: CheckInState['aside']): void => setState({ aside });

export const setFolded = (isFolded: boolean): void => setState({ isFolded });

export function nextVisitor(): void {
  looking = null;
  setState(READY);
}
holdsAccountData({ reset: nextVisitor });

export function intentOf({ pass, action }: PinResult): Intent | null {
  if (action === 'check_out') return { id: `check-out:${lookupId}`, summary: exitSummary(pass) };
  return action && pass ? { id: `check-in:${lookupId}`, summary: entrySummary(pass) } : null;
}

function alarm(failure: Failure): void {
  device.vibrate(REFUSAL_PULSES);
  device.announce(errorText(i18n.t, failure));
}

function lockIfTold(failure: Failure): boolean {
  if (failure.code !== 'pin_locked' || !failure.details?.retry_at) return false;
  lockPinField(failure.details.retry_at);
  nextVisitor();
  alarm(failure);
  return true;
}

export async function lookUp(pin = getState().digits): Promise<void> {
  if (looking) return;
  const key = unanswered?.pin === pin ? unanswered.key : nanoid();
  const reply = request('lookUpPin', { body: { pin } }, { key });
  looking = reply;
  const showAfter = (wait: number, state: Partial<CheckInState>) =>
    setTimeout(() => looking === reply && setState(state), wait);
  const timers = [
    showAfter(QUICK_ANSWER, { digits: pin, trouble: null }),
    showAfter(NOTICEABLE_WAIT, { isSlow: true }),
  ];
  const outcome = await reply;
  timers.forEach(clearTimeout);
  unanswered = !outcome.ok && leavesDoubt(outcome.failure) ? { pin, key } : null;
  if (looking !== reply || (!outcome.ok && lockIfTold(outcome.failure))) return;
  looking = null;

  const result = outcome.ok
    ? resultOf(outcome.value, serverNow())
    : refusalResult(outcome.failure, serverNow());
  const trouble = outcome.ok || result ? null : outcome.failure;
  lookupId = nanoid();
  // With no answer, the guard needs the list and the advice more than the pad.
  setState({ digits: pin, isSlow: false, result, trouble, ...(trouble && { isFolded: true }) });
  if (trouble) alarm(trouble);
}

const takesKeys = ({ result }: CheckInState): boolean => !looking && !result;

function setDigits(digits: string): void {
  // The request goes first, and the screen is drawn while it travels.
  if (digits.length === LIMITS.pinLength) void lookUp(digits);
  else {
    expectUrgentWork();
    setState({ digits, trouble: null });
  }
  clearConfirmation();
}

/** Takes a key's digit or pasted text, and looks the PIN up on its sixth digit. */
export function enterDigits(text: string): void {
  if (!takesKeys(getState())) return;
  const added = plainDigits(text).replace(/\D/g, '');
  if (text.length > 1 && added.length !== LIMITS.pinLength) {
    return setState({ digits: '', trouble: 'not_a_pin' });
  }
  const { digits } = getState();
  // A pasted PIN replaces what was there, and so does typing on after six digits that stayed.
  if (added) setDigits(digits.length + added.length > LIMITS.pinLength ? added : digits + added);
}

export function pastePin(): void {
  const refused = (): void => setState({ trouble: 'no_clipboard' });
  // With the spaces, even an empty clipboard counts as a paste and gets its message.
  void device.readClipboard().then((text) => enterDigits(`${text}  `), refused);
}

export function deleteDigit(): void {
  const { digits } = getState();
  if (digits && takesKeys(getState())) setDigits(digits.slice(0, -1));
}

/** The next car's digits must not be added to a PIN that was abandoned. */
export function dropHalfTypedPin(): void {
  if (takesKeys(getState()) && getState().digits.length < LIMITS.pinLength) nextVisitor();
}

const isSending = (result: PinResult): boolean =>
  useWrites.getState()[intentOf(result)?.id ?? '']?.stage === 'sending';

/** Decides again for the PIN on the screen, since the host or another guard may have acted. */
export async function recheck(): Promise<void> {
  const { result: shown, digits: pin } = getState();
  if (!shown?.pass || isSending(shown)) return;
  const outcome = await request('lookUpPin', { body: { pin } });
  // "Already inside" may be this guard's own confirm, whose reply was lost.
  await settleDoubts();
  if (getState().result !== shown || isSending(shown)) return;
  if (!outcome.ok && lockIfTold(outcome.failure)) return;
  const now = serverNow();
  const fresh = outcome.ok ? resultOf(outcome.value, now) : refusalResult(outcome.failure, now);
  if (fresh) replaceResult(updatedResult(shown, fresh, now));
}

/** A form stays open for as long as the new result still offers its action. */
function replaceResult(result: PinResult): void {
  const { result: shown, aside } = getState();
  const isOffered = aside === 'turn_away' ? result.pass : result === shown;
  setState({ result, aside: isOffered ? aside : null });
}

async function act(
  { action, pass }: PinResult,
  intent: Intent,
  happened_at?: string,
): Promise<Outcome<unknown> | null> {
  const { digits: pin } = getState();
  if (action === 'check_out' || !pass) {
    return checkOut({ ...(pass ? { visit_id: pass.id } : { pin }), happened_at }, intent);
  }
  const body = { pin, revision: pass.revision, admit_early: action === 'admit_early', happened_at };
  const outcome = await save('checkIn', { body }, intent);
  if (outcome?.ok) showEntry(outcome.value);
  return outcome;
}

/** Takes the result's action: now, or as of a time that the guard wrote down. */
export async function confirm(happenedAt?: string): Promise<Outcome<unknown> | null> {
  const { result } = getState();
  const intent = result && intentOf(result);
  if (!result || !intent) return null;
  const outcome = await act(result, intent, happenedAt);
  if (!outcome || getState().result !== result) return null;
  if (outcome.ok) nextVisitor();
  else await showRefusal(outcome.failure, result, intent);
  return outcome;
}

async function showRefusal(failure: Failure, result: PinResult, intent: Intent): Promise<void> {
  if (failure.code === 'not_inside' && result.pass) return recheck();
  if (lockIfTold(failure)) return;
  const refusal = refusalResult(failure, serverNow());
  if (refusal || failure.code === 'invalid_input') clearFailure(intent.id);
  if (refusal) replaceResult(refusal);
  else alarm(failure);
}

export async function turnAway(reason: string, draft: Draft): Promise<Outcome<unknown> | null> {
  const { result, digits: pin } = getState();
  const summary = i18n.t('gate.turnedAway', { name: visitorName(result?.pass ?? {}) });
  const outcome = await save('turnAway', { body: { pin, reason } }, { ...draft, summary });
  if (outcome?.ok) acknowledge({ summary, unit: outcome.value.unit_label });
  else if (outcome) lockIfTold(outcome.failure);
  return outcome;
}

// This also catches an event that was missed, or that came while the look-up was under way.
useGateLists.subscribe(({ changed, copy }, before) => {
  const shown = getState().result?.pass;
  if (!shown || changed === before.changed) return;
  const listed = copy.expected.find(({ id }) => id === shown.id);
  const isInside = copy.inside.some(({ id }) => id === shown.id);
  const agrees = listed
    ? listed.status === shown.status && listed.revision === shown.revision
    : isInside === (shown.status === 'inside') && (isInside || !changed.includes(shown.id));
  if (!agrees) void recheck();
});

useWrites.subscribe((writes, before) => {
  const { result } = getState();
  const id = (result && intentOf(result)?.id) ?? '';
  if (writes[id]?.stage === 'saved_after_all' && before[id]?.stage !== 'saved_after_all')
    nextVisitor();
});
