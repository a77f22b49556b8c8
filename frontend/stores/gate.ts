import {
  i18n,
  insideOrder,
  logOrder,
  mergeRows,
  type CheckOutInput,
  type Departure,
  type Visit,
  type WalkUpInput,
} from '@estate-pass/contract';
import { create } from 'zustand';
import type { Outcome } from '@/services/api';
import { holdsAccountData } from './account-data';
import { acknowledge, type Undoable } from './confirmation';
import { refreshGateLists, showAtOnce } from './gate-lists';
import { visitorName } from './names';
import { excerpt, save, type Draft, type Intent } from './writes';

export const useExpectedSearch = create<{ query: string }>(() => ({ query: '' }));
export const setSearch = (query: string): void => useExpectedSearch.setState({ query });
holdsAccountData({ reset: () => setSearch('') });

type Named = Pick<Visit, 'visitor_name'>;

export const entrySummary = (party: Named): string =>
  i18n.t('gate.checkedIn', { name: visitorName(party) });

/** Without a party, it is the exit of another gate's pass. */
export const exitSummary = (party?: Named): string =>
  party ? i18n.t('gate.checkedOut', { name: visitorName(party) }) : i18n.t('gate.exitRecorded');

/** Named by the visit's latest event, so that an exit after an undo cannot replay the first. */
export const exitIntent = (visit: Visit): Intent => ({
  id: `check-out:${visit.event_id}`,
  summary: exitSummary(visit),
});

export function showEntry(visit: Visit): void {
  showAtOnce(({ expected, inside }) => ({
    expected: expected.filter(({ id }) => id !== visit.id),
    inside: mergeRows(inside, [visit], insideOrder(visit.gate_id)),
  }));
  // A search for this car would hide the next one.
  setSearch('');
  const kind = visit.kind === 'pass' ? 'check_in' : 'walk_up';
  acknowledge({
    summary: entrySummary(visit),
    unit: visit.unit_label,
    undo: { eventId: visit.event_id, kind, name: visitorName(visit) },
  });
}

export async function checkOut(
  body: CheckOutInput,
  intent: Intent,
): Promise<Outcome<Departure> | null> {
  const outcome = await save('checkOut', { body }, intent);
  const isOut = outcome?.ok || outcome?.failure.code === 'not_inside';
  if (isOut)
    showAtOnce(({ inside }) => ({ inside: inside.filter(({ id }) => id !== body.visit_id) }));
  if (outcome?.ok) {
    const { id, event_id, unit_label, visitor_name } = outcome.value;
    const name = visitorName({ visitor_name, withheld: !id });
    acknowledge({
      summary: intent.summary,
      unit: unit_label,
      undo: { eventId: event_id, kind: 'check_out', name },
    });
  }
  return outcome;
}

export const CLOSING_OVERDUE = 'close-overdue';

export async function closeOverdue(): Promise<void> {
  const intent = { id: CLOSING_OVERDUE, summary: i18n.t('event.unseen') };
  const outcome = await save('closeOverdue', {}, intent);
  if (!outcome?.ok) return;
  acknowledge({ summary: i18n.t('gate.closedOverdue', { count: outcome.value.parties }) });
  await refreshGateLists();
}

export const undoIntentId = (eventId: string): string => `undo:${eventId}`;

export async function undo({ eventId, kind, name }: Undoable): Promise<Outcome<unknown> | null> {
  const summary = `${i18n.t(`event.undo.${kind}`)} · ${name}`;
  const intent = { id: undoIntentId(eventId), summary };
  const outcome = await save('undoEvent', { body: { event_id: eventId } }, intent);
  if (outcome?.ok) {
    acknowledge({ summary, unit: outcome.value.unit_label });
    void refreshGateLists();
  }
  return outcome;
}

export async function admitWalkUp(body: WalkUpInput, draft: Draft): Promise<Outcome<Visit> | null> {
  const outcome = await save('logWalkUp', { body }, { ...draft, summary: entrySummary(body) });
  if (outcome?.ok) showEntry(outcome.value);
  return outcome;
}

export async function addNote(
  body: { note: string },
  draft: Draft,
): Promise<Outcome<unknown> | null> {
  const outcome = await save('addNote', { body }, { ...draft, summary: excerpt(body.note) });
  if (outcome?.ok) showAtOnce(({ log }) => ({ log: mergeRows(log, [outcome.value], logOrder) }));
  return outcome;
}
