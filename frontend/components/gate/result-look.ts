import { daysBetween, type Dates, type Tone, type Zone } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import { REFUSAL_PULSES } from '@/stores/check-in';
import type { PinResult, ResultKind } from '@/stores/pin-result';

export interface ResultLook {
  tone: Tone;
  icon: IconName;
  /** One, two or three, so that a guard can feel the answer without looking. */
  pulses: readonly number[];
  title: string;
  step?: string;
}

const GO = { tone: 'go', icon: 'checkmark-circle', pulses: [80] } as const;
const WAIT = { tone: 'wait', icon: 'time', pulses: [100, 100] } as const;
const STOP = { tone: 'stop', icon: 'close-circle', pulses: REFUSAL_PULSES } as const;
const LEAVING = { tone: 'info', icon: 'exit', pulses: WAIT.pulses } as const;

export const BLANK_LOOK: ResultLook = { ...GO, title: '' };

const SIGNALS: Record<ResultKind, Pick<ResultLook, 'tone' | 'icon' | 'pulses'>> = {
  valid: GO,
  approved: GO,
  early: WAIT,
  late: WAIT,
  unanswered: { ...WAIT, icon: 'alert-circle' },
  awaiting_host: { ...WAIT, icon: 'hourglass' },
  pass_changed: { ...WAIT, icon: 'create' },
  host_denied: { ...STOP, icon: 'hand-left' },
  pass_cancelled: STOP,
  pass_expired: STOP,
  pass_used: STOP,
  already_inside: STOP,
  wrong_gate: STOP,
  pin_unknown: { ...STOP, icon: 'help-circle' },
};

const BUTTONS = {
  check_in: 'result.confirm',
  admit_early: 'result.admitEarly',
  check_out: 'gate.checkOut',
} as const;

export function actionLabel(t: TFunction, { action, kind }: PinResult): string {
  if (kind === 'wrong_gate') return t('result.recordExit');
  return t(action ? BUTTONS[action] : 'result.next');
}

export const afterwardsLabel = (t: TFunction, { action }: PinResult): string =>
  t(action === 'check_out' ? 'gate.leftEarlier' : 'gate.enteredEarlier');

export function lookOf(
  { kind, action, pass }: PinResult,
  { t, dates, zone, now }: { t: TFunction; dates: Dates; zone: Zone; now: number },
): ResultLook {
  const look = { ...SIGNALS[kind], title: t(`result.title.${kind}`) };
  if (kind === 'already_inside' && action)
    return { ...look, ...LEAVING, step: t('result.step.leaving') };
  if (kind === 'valid' || kind === 'approved') return look;
  if (kind !== 'early') return { ...look, step: t(`result.step.${kind}`) };

  const start = Date.parse(pass?.window_start ?? '');
  const daysAway = daysBetween(now, start, zone);
  if (daysAway === 0) return look;
  return {
    ...look,
    title:
      daysAway === 1
        ? t('result.title.earlyTomorrow')
        : t('result.title.earlyLater', { date: dates.date(start) }),
  };
}
