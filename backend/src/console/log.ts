import { Readable } from 'node:stream';
import {
  because,
  daySpan,
  eventMarks,
  eventTitle,
  fields,
  LIMITS,
  toWallTime,
  type List,
  type Zone,
} from '@estate-pass/contract';
import type { FastifyReply } from 'fastify';
import type { TFunction } from 'i18next';
import { object } from 'yup';
import { gatesOf } from '../communities/queries';
import { pageFrom } from '../database/paging';
import { recordExport } from '../gate/actions/events';
import { logWords, searchLog, type LogFilter, type LoggedEvent } from '../gate/queries/log-search';
import { html } from '../pages/html';
import type { Platform } from '../platform/platform';
import { toCsv } from '../support/csv';
import { invalidField, Refusal, valid } from '../support/refusal';
import { standInLine } from '../support/turns';
import { unitIdFrom, type PageContext, type ConsoleRoutes, type Screen } from './routes';

// Small, since check-ins wait while one batch is read and written out.
const EXPORT_BATCH = 100;

const isDate = (text: string): boolean =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
const date = () =>
  fields.optionalText().test('date', because('not_a_date'), (text) => !text || isDate(text));
const filterInput = object({
  q: fields.optionalText(),
  from: date(),
  to: date(),
  gate: fields.optionalText(),
  unit: fields.optionalText(),
  cursor: fields.recordId().optional(),
});

async function filterOf(context: PageContext): Promise<LogFilter> {
  const { work, by, view } = context;
  const { q, from, to, gate, unit } = valid(filterInput, view.query);
  if (from && to && to < from) throw invalidField('to', 'end_before_start');
  if (gate && !(await gatesOf(work, by.communityId)).some(({ id }) => id === gate))
    throw invalidField('gate', 'not_found');
  return {
    communityId: by.communityId,
    gateId: gate,
    unitId: unit && (await unitIdFrom(context, { unit })),
    start: from ? daySpan(from, view.zone).start : null,
    end: to ? daySpan(to, view.zone).end : null,
    words: logWords(q ?? ''),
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
  t('fact.host'),
  t('console.marks'),
];

const stamp = (at: string, zone: Zone): string =>
  toWallTime(Date.parse(at), zone).replace('T', ' ') + at.slice(16, 19);

function cellWriter(t: TFunction, zone: Zone): (event: LoggedEvent) => (string | number | null)[] {
  // Most of an export's time would otherwise go on looking up the same few words.
  const words = t('event', { returnObjects: true });
  const [formerVisitor, formerResident] = [t('common.formerVisitor'), t('common.formerResident')];
  const titleOf = (event: LoggedEvent): string =>
    event.undoes || event.turned_away || event.unseen
      ? eventTitle(t, event)
      : words[event.early ? 'early' : event.kind];
  return (event) => [
    event.happened_at && stamp(event.happened_at, zone),
    event.gate_name,
    titleOf(event),
    event.former_resident ? formerVisitor : event.visitor_name,
    event.unit_label,
    event.party_size,
    event.plate,
    event.guard_name,
    event.undoes ? null : (event.note ?? event.reason),
    event.former_resident ? formerResident : event.host_name,
    eventMarks(t, { ...event, early: false }, (at) => stamp(at, zone)).join(' · '),
  ];
}

const logScreen: Screen = async (context) => {
  const { work, by, view } = context;
  const { t, zone } = view;
  let events: List<LoggedEvent> = { items: [], next_cursor: null };
  try {
    const page = {
      direction: 'desc',
      cursor: view.query.cursor,
      count: LIMITS.pageSize + 1,
    } as const;
    events = pageFrom(await searchLog(work, await filterOf(context), page), (last) => last.id);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    view.refusal = error;
  }
  const rows = events.items
    .map(cellWriter(t, zone))
    .map(([time, ...cells]) => [html`<time>${time}</time>`, ...cells]);
  const gates = (await gatesOf(work, by.communityId)).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return {
    title: t('console.log'),
    content: [
      view.filters(
        [
          { name: 'q', label: t('console.nameOrPlate'), type: 'search' },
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
      html`<p class="muted">${t('passes.zoneHint', { zone: zone.name })}</p>`,
      !view.refusal && view.table(headings(t), rows),
      view.nextPage(events),
    ],
  };
};

/** Reads a batch only when the last one has been sent, so memory stays flat at any size. */
async function* csvOf(
  platform: Platform,
  filter: LogFilter,
  t: TFunction,
  zone: Zone,
): AsyncGenerator<string> {
  yield toCsv([[...headings(t), t('console.recorded'), t('console.zone')]], { opensFile: true });
  const cellsOf = cellWriter(t, zone);
  for (let cursor: string | undefined; ; await standInLine()) {
    const batch = { direction: 'asc', cursor, count: EXPORT_BATCH } as const;
    const events: LoggedEvent[] = await platform.read((work) => searchLog(work, filter, batch));
    if (events.length === 0) return;
    cursor = events.at(-1)?.id;
    const rows = events.map((event) => [...cellsOf(event), stamp(event.at, zone), zone.name]);
    yield toCsv(rows, { opensFile: false });
  }
}

export function addLog(routes: ConsoleRoutes): void {
  const { platform } = routes;
  // A download can take any time, so a server that is stopping does not wait for one.
  const downloads = new Set<FastifyReply['raw']>();
  routes.app.addHook('preClose', async () => downloads.forEach((response) => response.destroy()));
  routes.page('/log', logScreen);
  routes.app.get('/log/export', { exposeHeadRoute: false }, async (request, reply) => {
    try {
      const csv = await platform.write(async (work) => {
        const context = await routes.open(work, request, reply);
        const filter = await filterOf(context);
        await recordExport(work, context.by);
        return csvOf(platform, filter, context.view.t, context.view.zone);
      });
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="gate-log.csv"');
      downloads.add(reply.raw.on('close', () => downloads.delete(reply.raw)));
      return reply.send(Readable.from(csv, { objectMode: false }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return routes.show(logScreen, request, reply);
    }
  });
}
