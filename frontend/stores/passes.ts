import { i18n, type Pass, type PassInput } from '@estate-pass/contract';
import { create } from 'zustand';
import { request, type Outcome } from '@/services/api';
import { push } from '@/services/push';
import { holdsAccountData } from './account-data';
import { visitorName } from './names';
import { createListStore } from './list-store';
import { putRecord } from './records';
import { save, type Intent } from './writes';

export const passList = createListStore('listPasses');
export const gateList = createListStore('listGates');

export const useNotifications = create<{ refused: boolean }>(() => ({ refused: false }));

function shown(outcome: Outcome<Pass> | null): Outcome<Pass> | null {
  if (outcome?.ok) {
    passList.put(outcome.value);
    putRecord(outcome.value);
  }
  return outcome;
}

export const createPass = async (body: PassInput, intent: Intent): Promise<Outcome<Pass> | null> =>
  shown(await save('createPass', { body }, intent));

export const editPass = async (
  id: string,
  body: Partial<PassInput>,
  intent: Intent,
): Promise<Outcome<Pass> | null> => shown(await save('editPass', { id, body }, intent));

export type PassMove = 'approvePass' | 'denyPass' | 'cancelPass';
const RESULT_OF = { approvePass: 'approved', denyPass: 'denied', cancelPass: 'cancelled' } as const;

export const moveIntentId = (move: PassMove, pass: Pass): string => `${move}:${pass.id}`;

export async function movePass(move: PassMove, pass: Pass): Promise<void> {
  const summary = `${visitorName(pass)} · ${i18n.t(`status.${RESULT_OF[move]}`)}`;
  shown(await save(move, { id: pass.id }, { id: moveIntentId(move, pass), summary }));
}

export async function registerForArrivals(): Promise<void> {
  const token = await push.register().catch(() => null);
  useNotifications.setState({ refused: token === null });
  if (token) await request('savePreferences', { body: { push_token: token } });
}

holdsAccountData({ reset: () => push.withdraw() });

// Watching the list rather than the socket also catches arrivals missed while the link was down.
passList.use.subscribe(({ items }, before) => {
  if (before.loadedAt === null) return;
  const waiting = (pass: Pass): boolean => pass.status === 'arrived_pending';
  const known = new Set(before.items.filter(waiting).map((pass) => pass.id));
  for (const id of known)
    if (!items.some((one) => one.id === id && waiting(one))) push.withdraw(id);
  for (const pass of items.filter((one) => waiting(one) && !known.has(one.id))) {
    const title = i18n.t('passes.atGate', { name: visitorName(pass) });
    void push.present({ passId: pass.id, title, body: i18n.t('passes.arrivalBody') });
  }
});
