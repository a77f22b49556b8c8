import { fields } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { object } from 'yup';
import { readPerson, searchPeople } from '../accounts/directory';
import { invite, type Invitation } from '../accounts/invitations';
import { closeAccount, moveGuard, reissue } from '../accounts/lifecycle';
import type { Actor } from '../accounts/queries';
import { gatesOf } from '../communities/queries';
import type { Field } from '../pages/forms';
import { html } from '../pages/html';
import { valid } from '../platform/refusal';
import { unitIdFrom, type Call, type Desk, type Screen } from './desk';
import { tickBox } from './view';

const searchInput = object({ q: fields.optionalText() });
const moveInput = object({ gate: fields.recordId() });
const closeInput = object({ confirmed: fields.requiredText() });

async function gateField({ work, by, view }: Call, value?: string | null): Promise<Field> {
  const gates = (await gatesOf(work, by.communityId)).filter((gate) => gate.active);
  const options = gates.map(({ id, name }) => ({ value: id, label: name }));
  return { name: 'gate', label: view.t('field.gate_id'), options, value: value ?? undefined };
}

const describe = (t: TFunction, person: Actor): string[] => [
  person.email,
  t(`role.${person.role}`),
  person.unit_label ?? person.gate_name ?? '',
  t(`console.${person.status === 'deleted' ? 'closed' : person.status}`),
];

const peopleScreen: Screen = async (call) => {
  const { work, by, view } = call;
  const { t, query } = view;
  const people = await searchPeople(
    work,
    by.communityId,
    valid(searchInput, query).q ?? '',
    query.cursor,
  );
  const who: Field[] = [
    { name: 'name', label: t('field.name') },
    { name: 'email', label: t('field.email'), type: 'email' },
  ];
  const invitations = html`<div class="columns">
    ${view.form({ action: 'people/residents', submit: t('console.inviteResident'), fields: [...who, { name: 'unit', label: t('field.unit_id') }] })}
    ${view.form({ action: 'people/guards', submit: t('console.inviteGuard'), fields: [...who, await gateField(call)] })}
  </div>`;
  const headings = [
    t('field.name'),
    t('field.email'),
    t('console.role'),
    t('console.place'),
    t('console.status'),
  ];
  const rows = people.items.map((person) => [
    html`<a href="/console/people/${person.id}">${person.display_name}</a>`,
    ...describe(t, person),
  ]);
  return {
    title: t('console.people'),
    content: [
      !query.q && !query.cursor && invitations,
      view.filters(
        [{ name: 'q', label: t('console.search'), type: 'search' }],
        html`<button>${t('console.search')}</button>`,
      ),
      view.table(headings, rows),
      view.nextPage(people),
    ],
  };
};

const personScreen: Screen = async (call) => {
  const { work, by, id, view } = call;
  const { t } = view;
  const person = await readPerson(work, by.communityId, id);
  const name = person.display_name;
  const forms = [
    view.form({
      action: `people/${id}/reissue`,
      submit: t('console.reissue'),
      extra: html`<p>${t('console.reissueNote')}</p>`,
    }),
    person.role === 'guard' &&
      view.form({
        action: `people/${id}/move`,
        submit: t('console.move'),
        fields: [await gateField(call, person.gate_id)],
      }),
    view.form({
      action: `people/${id}/close`,
      submit: t('console.close'),
      danger: true,
      extra: html`<p>${t('console.closeNote')}</p>
        ${tickBox('confirmed', t('console.closeConfirm', { name }), true)}`,
    }),
  ];
  return {
    title: name,
    content: html`<p>${describe(t, person).join(' · ')}</p>
      ${person.status !== 'closed' && html`<div class="columns">${forms}</div>`}`,
  };
};

const invitationScreen =
  (name: unknown, { code, link }: Invitation): Screen =>
  async ({ view: { t } }) => ({
    title: t('console.invitation', { name }),
    content: html`<p class="notice wait">${t('console.shownOnce')}</p>
      <dl class="card">
        <dt>${t('field.code')}</dt>
        <dd id="code">${code}</dd>
        <dt>${t('passes.link')}</dt>
        <dd id="link" class="text">${link}</dd>
      </dl>`,
  });

export function addPeople(desk: Desk): void {
  desk.page('/people', peopleScreen);
  desk.page('/people/:id', personScreen);

  desk.form('/people/residents', peopleScreen, async (call) => {
    const { work, by, body } = call;
    const unit = await unitIdFrom(call, body);
    return invitationScreen(body.name, await invite(work, by, { ...body, role: 'resident', unit }));
  });
  desk.form('/people/guards', peopleScreen, async ({ work, by, body }) =>
    invitationScreen(body.name, await invite(work, by, { ...body, role: 'guard' })),
  );
  desk.form('/people/:id/reissue', personScreen, async ({ work, by, id }) => {
    const person = await readPerson(work, by.communityId, id);
    return invitationScreen(person.display_name, await reissue(work, by, id));
  });
  desk.form('/people/:id/move', personScreen, async ({ work, by, id, body }) => {
    await moveGuard(work, by, id, valid(moveInput, body).gate);
    return `people/${id}`;
  });
  desk.form('/people/:id/close', personScreen, async ({ work, by, id, body }) => {
    await readPerson(work, by.communityId, id);
    valid(closeInput, body);
    await closeAccount(work, by, id);
    return `people/${id}`;
  });
}
