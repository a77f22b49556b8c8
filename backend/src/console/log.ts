import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { because, daySpan, fields, toWallTime, type List } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { object } from 'yup';
import { audit } from '../audit/actions';
import { gatesOf } from '../communities/queries';
import { eventQuery, type EventRow } from '../gate/events';
import { html } from '../pages/html';
import { toCsv } from '../platform/csv';
import type { Db } from '../platform/database';
import { firstIdAt } from '../platform/ids';
import { iso } from '../platform/iso';
import { newestFirst } from '../platform/paging';
import { invalidField, Refusal, valid } from '../platform/refusal';
import { unitIdFrom, type Call, type Desk, type Screen } from './desk';

// Small, since check-ins wait while one batch is read and written out.
const EXPORT_BATCH = 250;

const isDate = (text: string): boolean =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
const date = () =>
  fields.optionalText().test('date', because('not_a_date'), (text) => !text || isDate(text));
const filterInput = object({
  from: date(),
  to: date(),
  gate: fields.optionalText(),
  unit: fields.optionalText(),
});

type Selection = (db: Db) => ReturnType<typeof eventQuery>;

/** An event's id carries its time, so a range of dates is a range of ids. */
async function selectionOf(call: Call): Promise<Selection> {
  const { work, by, view, administrator } = call;
  const { from, to, gate, unit } = valid(filterInput, view.query);
  if (from && to && to < from) throw invalidField('to', 'end_before_start');
  if (gate && !(await gatesOf(work, by.communityId)).some(({ id }) => id === gate))
    throw invalidField('gate', 'not_found');
  const unitId = unit && (await unitIdFrom(call, { unit }));
  const first = from && firstIdAt(daySpan(from, administrator.time_zone).start);
  const beyond = to && firstIdAt(daySpan(to, administrator.time_zone).end);

  return (db) => {
    // The unit and the gate were found in this community, and have narrower indexes.
    let events = unitId ? eventQuery(db).where('event.unit_id', '=', unitId) : eventQuery(db);
    if (gate) events = events.where('event.gate_id', '=', gate);
    if (!unitId && !gate) events = events.where('event.community_id', '=', by.communityId);
    if (first) events = events.where('event.id', '>=', first);
    return beyond ? events.where('event.id', '<', beyond) : events;
  };
}

const headings = (t: TFunction): string[] => [
  t('console.time'),
  t('field.gate_id'),
  t('console.event'),
  t('field.visitor_name'),
  t('field.unit_id'),
  t('fact.party'),
  t('fact.plate'),
  t('role.guard'),
  t('field.note'),
];

function cellWriter(t: TFunction, zone: string): (event: EventRow) => (string | number | null)[] {
  const words = t('event', { returnObjects: true });
  const formerVisitor = t('common.formerVisitor');
  return (event) => [
    toWallTime(event.at, zone).replace('T', ' ') + iso(event.at).slice(16, 19),
    event.gate_name,
    event.early ? words.early : words[event.kind],
    event.visitor_name ?? (event.pass_id && formerVisitor),
    event.unit_label,
    event.party_size,
    event.plate,
    event.guard_name,
    event.note ?? event.reason,
  ];
}

const logScreen: Screen = async (call) => {
  const { work, by, view, administrator } = call;
  const { t } = view;
  let events: List<EventRow> = { items: [], next_cursor: null };
  try {
    events = await newestFirst((await selectionOf(call))(work.db), 'event.id', view.query.cursor);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    view.refusal = error;
  }
  const gates = (await gatesOf(work, by.communityId)).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return {
    title: t('console.log'),
    content: [
      view.filters(
        [
          { name: 'from', label: t('console.from'), type: 'date' },
          { name: 'to', label: t('console.to'), type: 'date' },
          {
            name: 'gate',
            label: t('field.gate_id'),
            options: [{ value: '', label: t('console.allGates') }, ...gates],
          },
          { name: 'unit', label: t('field.unit_id') },
        ],
        html`<button>${t('console.show')}</button
          ><button formaction="/console/log/export">${t('console.download')}</button>`,
      ),
      view.table(headings(t), events.items.map(cellWriter(t, administrator.time_zone))),
      view.nextPage(events),
    ],
  };
};

/** Reads a batch only when the last one has been sent, so memory stays flat at any size. */
async function* csvOf(
  db: Db,
  selection: Selection,
  t: TFunction,
  zone: string,
): AsyncGenerator<string> {
  yield toCsv([headings(t)], { opensFile: true });
  const cellsOf = cellWriter(t, zone);
  for (let after: string | undefined = firstIdAt(0); after; await setImmediate()) {
    const events: EventRow[] = await selection(db)
      .where('event.id', '>', after)
      .orderBy('event.id')
      .limit(EXPORT_BATCH)
      .execute();
    after = events.at(-1)?.id;
    if (after) yield toCsv(events.map(cellsOf), { opensFile: false });
  }
}

export function addLog(desk: Desk): void {
  const { platform } = desk;
  desk.page('/log', logScreen);
  desk.app.get('/log/export', { exposeHeadRoute: false }, async (request, reply) => {
    try {
      const csv = await platform.write(async (work) => {
        const call = await desk.open(work, request, reply);
        const selection = await selectionOf(call);
        await audit(work, call.by, 'log_exported', null);
        return csvOf(platform.database.db, selection, call.view.t, call.administrator.time_zone);
      });
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="gate-log.csv"');
      return reply.send(Readable.from(csv, { objectMode: false }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return desk.show(logScreen, request, reply);
    }
  });
}
