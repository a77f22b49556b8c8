import { i18n, type Visit, type WalkUpInput } from '@estate-pass/contract';
import { create } from 'zustand';
import type { Outcome } from '@/services/api';
import { device } from '@/services/device';
import { holdsAccountData } from './account-data';
import { createListStore } from './list-store';
import { save, type Intent } from './writes';

export const expectedList = createListStore('listExpected');
export const insideList = createListStore('listInside');
export const logList = createListStore('listLog');
export const unitList = createListStore('listUnits');

/** The last thing that the server confirmed, shown by the PIN field until the next car. */
export const useLastSaved = create<{ summary: string | null }>(() => ({ summary: null }));
holdsAccountData({ reset: () => useLastSaved.setState({ summary: null }) });

export const useExpectedSearch = create<{ query: string }>(() => ({ query: '' }));
export const setSearch = (query: string): void => useExpectedSearch.setState({ query });
holdsAccountData({ reset: () => setSearch('') });

type Party = Pick<Visit, 'id' | 'visitor_name'>;

export const visitorName = (party: Pick<Visit, 'visitor_name'>): string =>
  party.visitor_name ?? i18n.t('common.formerVisitor');

export const entrySummary = (party: Pick<Visit, 'visitor_name'>): string =>
  i18n.t('gate.checkedIn', { name: visitorName(party) });

export const exitIntent = (party: Party): Intent => ({
  id: `check-out:${party.id}`,
  summary: i18n.t('gate.checkedOut', { name: visitorName(party) }),
});

function acknowledge(summary: string): void {
  useLastSaved.setState({ summary });
  device.vibrate([40]);
  device.announce(summary);
}

export function showEntry(visit: Visit): void {
  expectedList.remove(visit.id);
  insideList.put(visit);
  // A search for this car would hide the next one.
  setSearch('');
  acknowledge(entrySummary(visit));
}

export async function checkOut(party: Party): Promise<Outcome<Visit> | null> {
  const intent = exitIntent(party);
  const outcome = await save('checkOut', { body: { visit_id: party.id } }, intent);
  if (outcome?.ok) acknowledge(intent.summary);
  if (outcome?.ok || outcome?.failure.code === 'not_inside') insideList.remove(party.id);
  return outcome;
}

export async function admitWalkUp(body: WalkUpInput, id: string): Promise<Outcome<Visit> | null> {
  const outcome = await save('logWalkUp', { body }, { id, summary: entrySummary(body) });
  if (outcome?.ok) showEntry(outcome.value);
  return outcome;
}

export async function addNote(
  body: { note: string },
  id: string,
): Promise<Outcome<unknown> | null> {
  const outcome = await save('addNote', { body }, { id, summary: i18n.t('gate.noted') });
  if (outcome?.ok) logList.put(outcome.value);
  return outcome;
}
