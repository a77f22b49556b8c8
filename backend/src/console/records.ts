import { CLAIM_STATUSES, messageInput } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import type { Field } from '../pages/forms';
import { html } from '../pages/html';
import { valid } from '../support/refusal';
import {
  addClaim,
  addRequest,
  handOver,
  postMessage,
  setClaimStatus,
} from '../units/actions/records';
import {
  listRecords,
  readRecord,
  type ThreadKind,
  type UnitRecord,
} from '../units/queries/records';
import { unitIdFrom, type ConsoleRoutes, type Screen } from './routes';

const KINDS = {
  claim: {
    add: addClaim,
    addLabel: 'console.newClaim',
    fields: (t: TFunction): Field[] => [{ name: 'title', label: t('console.subject') }],
  },
  request: {
    add: addRequest,
    addLabel: 'console.newRequest',
    fields: (t: TFunction): Field[] => [
      { name: 'tenant_name', label: t('console.tenant') },
      { name: 'subject', label: t('console.subject') },
      { name: 'body', label: t('field.body'), type: 'textarea' },
    ],
  },
} as const;

const subjectOf = (record: UnitRecord<ThreadKind>): string =>
  'title' in record ? record.title : record.subject;

const listScreen =
  (kind: ThreadKind): Screen =>
  async ({ work, by, view }) => {
    const { t, dates } = view;
    const records = await listRecords(work, kind, by, view.query.cursor);
    const fields = [{ name: 'unit', label: t('field.unit_id') }, ...KINDS[kind].fields(t)];
    const rows = records.items.map((record) => [
      html`<a href="/console/${kind}s/${record.id}">${subjectOf(record)}</a>`,
      record.is_former ? `${record.unit_label} · ${t('move.former')}` : record.unit_label,
      t(`status.${record.status}`),
      dates.moment(record.updated_at),
    ]);
    return {
      title: t(`unit.${kind}s`),
      content: [
        view.form({ action: `${kind}s`, submit: t(KINDS[kind].addLabel), fields }),
        view.table(
          [t('console.subject'), t('field.unit_id'), t('console.status'), t('console.time')],
          rows,
        ),
        view.nextPage(records),
      ],
    };
  };

const detailScreen =
  (kind: ThreadKind): Screen =>
  async ({ work, by, id, view, body }) => {
    const { t, dates } = view;
    const record = await readRecord(work, kind, by, id);
    const said = (who: string, text: string) =>
      html`<div class="card">
        <p class="muted">${who}</p>
        <p class="text">${text}</p>
      </div>`;
    const options = CLAIM_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
    const particulars =
      'subject' in record
        ? [
            said(t('unit.from', { name: record.tenant_name }), record.body),
            record.resident_reply && said(t('unit.answer'), record.resident_reply),
          ]
        : view.form({
            action: `claims/${id}/status`,
            submit: t('console.setStatus'),
            look: 'inline',
            fields: [{ name: 'status', label: t('console.status'), options, value: record.status }],
          });
    const nextStep = record.is_former
      ? view.form({
          action: `${kind}s/${id}/hand-over`,
          submit: t('move.handOver'),
          extra: html`<p>${t('move.handOverNote')}</p>`,
        })
      : view.form({
          action: `${kind}s/${id}/messages`,
          submit: t('unit.send'),
          fields: [{ name: 'body', label: t('field.body'), type: 'textarea' }],
        });
    // The household may have left while the reply was being written.
    const unsent = record.is_former && view.refusal && typeof body.body === 'string' && body.body;
    return {
      title: subjectOf(record),
      content: [
        html`<p>
          ${t('common.unit', { label: record.unit_label })} · ${t(`status.${record.status}`)}
        </p>`,
        record.is_former && html`<p class="notice wait">${t('move.formerNote')}</p>`,
        particulars,
        html`<h2>${t('unit.thread')}</h2>`,
        record.messages.map(({ author_name, at, body: words }) =>
          said(`${author_name ?? t('common.formerResident')} · ${dates.moment(at)}`, words),
        ),
        unsent && said(t('move.unsent'), unsent),
        nextStep,
      ],
    };
  };

export function addRecords(routes: ConsoleRoutes): void {
  for (const kind of ['claim', 'request'] as const) {
    routes.page(`/${kind}s`, listScreen(kind));
    routes.page(`/${kind}s/:id`, detailScreen(kind));
    routes.form(`/${kind}s`, listScreen(kind), async (context) => {
      const unit = await unitIdFrom(context, context.body);
      return `${kind}s/${await KINDS[kind].add(context.work, context.by, { ...context.body, unit })}`;
    });
    routes.form(
      `/${kind}s/:id/messages`,
      detailScreen(kind),
      async ({ work, id, body, administrator }) => {
        await postMessage(work, administrator, kind, id, valid(messageInput, body).body);
        return `${kind}s/${id}`;
      },
    );
    routes.form(`/${kind}s/:id/hand-over`, detailScreen(kind), async ({ work, by, id }) => {
      await handOver(work, by, kind, id);
      return `${kind}s/${id}`;
    });
  }
  routes.form('/claims/:id/status', detailScreen('claim'), async ({ work, by, id, body }) => {
    await setClaimStatus(work, by, id, body);
    return `claims/${id}`;
  });
}
