import { errorText, i18n, LIMITS } from '@estate-pass/contract';
import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { leavesDoubt, request, type Failure } from '@/services/api';
import { serverNow } from '@/services/clock';
import { device } from '@/services/device';
import { holdsAccountData } from './account-data';
import { checkOut, entrySummary, exitIntent, showEntry, useLastSaved } from './gate';
import { lockPinField } from './session';
import { refusalVerdict, updatedVerdict, verdictOf, type Verdict } from './verdict';
import { clearFailure, save, settleDoubts, useWrites, type Intent } from './writes';

interface CheckInState {
  digits: string;
  looking: boolean;
  /** The look-up has taken long enough to be worth a word on the screen. */
  isSlow: boolean;
  /** Why the digits have no verdict. */
  trouble: Failure | 'not_a_pin' | null;
  verdict: Verdict | null;
}

const READY: CheckInState = {
  digits: '',
  looking: false,
  isSlow: false,
  trouble: null,
  verdict: null,
};
const NOTICEABLE_WAIT = 150;
export const REFUSAL_PULSES = [200, 200, 200];

export const useCheckIn = create<CheckInState>(() => READY);
const { getState, setState } = useCheckIn;

/** Trying a look-up again after a lost reply reuses its key, so a wrong PIN counts once. */
let unanswered: { pin: string; key: string } | null = null;

export function nextVisitor(): void {
  setState(READY);
}
holdsAccountData({ reset: nextVisitor });

export function intentOf({ pass, action }: Verdict): Intent | null {
  if (!pass || !action) return null;
  if (action === 'check_out') return exitIntent(pass);
  return { id: `check-in:${pass.id}`, summary: entrySummary(pass) };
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

export async function lookUp(): Promise<void> {
  const { digits: pin, looking } = getState();
  if (looking) return;
  const key = unanswered?.pin === pin ? unanswered.key : nanoid();
  const reply = request('lookUpPin', { body: { pin } }, key);
  setState({ looking: true, trouble: null });
  const patience = setTimeout(() => setState({ isSlow: getState().looking }), NOTICEABLE_WAIT);
  const outcome = await reply;
  clearTimeout(patience);
  unanswered = !outcome.ok && leavesDoubt(outcome.failure) ? { pin, key } : null;
  if (!getState().looking || (!outcome.ok && lockIfTold(outcome.failure))) return;

  const verdict = outcome.ok
    ? verdictOf(outcome.value, serverNow())
    : refusalVerdict(outcome.failure, serverNow());
  const trouble = outcome.ok || verdict ? null : outcome.failure;
  const intent = verdict && intentOf(verdict);
  if (intent) clearFailure(intent.id);
  setState({ looking: false, isSlow: false, verdict, trouble });
  if (trouble) alarm(trouble);
}

/** Takes the field's whole text, typed or pasted, and looks the PIN up on its sixth digit. */
export function typePin(text: string): void {
  const { digits: before, looking, verdict } = getState();
  if (looking || verdict) return;
  const typed = text.normalize('NFKC').replace(/\D/g, '');
  const added = typed.startsWith(before) ? typed.slice(before.length) : '';
  // A pasted PIN replaces what was there, and so does typing on after six digits that stayed.
  const startsOver =
    added.length === LIMITS.pinLength || (added !== '' && before.length === LIMITS.pinLength);
  const digits = startsOver ? added : typed;
  if (digits.length > LIMITS.pinLength) return setState({ digits: '', trouble: 'not_a_pin' });
  if (digits === before && !startsOver) return;

  useLastSaved.setState({ summary: null });
  setState({ digits, trouble: null });
  if (digits.length === LIMITS.pinLength) void lookUp();
}

const isSending = (verdict: Verdict): boolean =>
  useWrites.getState()[intentOf(verdict)?.id ?? '']?.stage === 'sending';

/** Decides again for the PIN on the screen, since the host or another guard may have acted. */
export async function recheck(): Promise<void> {
  const { verdict: shown, digits: pin } = getState();
  if (!shown?.pass || !(shown.action || shown.kind === 'awaiting_host') || isSending(shown)) return;
  const outcome = await request('lookUpPin', { body: { pin } });
  // "Already inside" may be this guard's own confirm, whose reply was lost.
  await settleDoubts();
  if (getState().verdict !== shown || isSending(shown)) return;
  if (!outcome.ok && lockIfTold(outcome.failure)) return;
  const now = serverNow();
  const fresh = outcome.ok ? verdictOf(outcome.value, now) : refusalVerdict(outcome.failure, now);
  if (fresh) setState({ verdict: updatedVerdict(shown, fresh, now) });
}

/** The result screen's one button. */
export async function confirm(): Promise<void> {
  const { verdict, digits: pin } = getState();
  const intent = verdict && intentOf(verdict);
  if (!verdict?.pass || !intent) return;
  const leaving = verdict.action === 'check_out';
  const body = {
    pin,
    revision: verdict.pass.revision,
    admit_early: verdict.action === 'admit_early',
  };
  const outcome = await (leaving ? checkOut(verdict.pass) : save('checkIn', { body }, intent));
  if (outcome?.ok && !leaving) showEntry(outcome.value);
  if (!outcome || getState().verdict !== verdict) return;
  if (outcome.ok) return nextVisitor();

  const { failure } = outcome;
  if (failure.code === 'not_inside') return recheck();
  if (lockIfTold(failure)) return;
  const refusal = refusalVerdict(failure, serverNow());
  if (!refusal) return alarm(failure);
  clearFailure(intent.id);
  setState({ verdict: refusal });
}

useWrites.subscribe((writes, before) => {
  const { verdict } = getState();
  const id = (verdict && intentOf(verdict)?.id) ?? '';
  if (writes[id]?.stage === 'saved_after_all' && before[id]?.stage !== 'saved_after_all')
    nextVisitor();
});
