import { fields } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { object } from 'yup';
import { correctPerson } from '../accounts/corrections';
import { eraseResident } from '../accounts/deletion';
import { readPerson, searchPeople, type Person } from '../accounts/directory';
import { othersInUnit } from '../accounts/households';
import { invite, personInput, type Invitation } from '../accounts/invitations';
import { closeAccount, moveGuard, reissue, settleHousehold } from '../accounts/lifecycle';
import { addUnit } from '../communities/actions';
import { findUnitByLabel } from '../communities/changes';
import { gatesOf, lockUnit } from '../communities/queries';
import type { Field } from '../pages/forms';
import { html } from '../pages/html';
import { valid } from '../platform/refusal';
import { unitIdFrom, type Call, type Desk, type Next, type Screen } from './desk';
import { householdQuestion, readAnswer } from './household-question';
import { tickBox } from './view';

const searchInput = object({ q: fields.optionalText() });
const moveInput = object({ gate: fields.recordId() });
const confirmedInput = object({ confirmed: fields.requiredText() });

async function gateField({ work, by, view }: Call, value?: string | null): Promise<Field> {
  const gates = (await gatesOf(work, by.communityId)).filter((gate) => gate.active);
  const options = gates.map(({ id, name }) => ({ value: id, label: name }));
  return { name: 'gate', label: view.t('field.gate_id'), options, value: value ?? undefined };
}

const describe = (t: TFunction, person: Person): string[] => [
  person.email,
  t(`role.${person.role}`),
  person.unit_label ?? person.gate_name ?? '',
  t(`console.${person.standing === 'deleted' ? 'closed' : person.standing}`),
];

const whoFields = (t: TFunction, name?: string, email?: string): Field[] => [
  { name: 'name', label: t('field.name'), value: name },
  { name: 'email', label: t('field.email'), type: 'email', value: email },
];

const peopleScreen: Screen = async (call) => {
  const { work, by, view, body } = call;
  const { t, query } = view;
  const people = await searchPeople(
    work,
    by.communityId,
    { query: valid(searchInput, query).q ?? '', notJoined: query.show === 'not_joined' },
    query.cursor,
  );
  const who = whoFields(t);
  const isNewUnit =
    body.add_unit || view.refusal?.details?.fields?.some(({ cause }) => cause === 'no_such_unit');
  const extra = Boolean(isNewUnit) && tickBox('add_unit', t('console.addThisUnit'));
  const options = [
    { value: '', label: t('console.everyone') },
    { value: 'not_joined', label: t('console.notJoined') },
  ];
  const invitations = html`<div class="columns">
    ${view.form({ action: 'people/residents', submit: t('console.inviteResident'), fields: [...who, { name: 'unit', label: t('field.unit_id') }], extra })}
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
      !query.q && !query.show && !query.cursor && invitations,
      view.filters(
        [
          { name: 'q', label: t('console.search'), type: 'search' },
          { name: 'show', label: t('console.status'), options },
        ],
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
  const others = await othersInUnit(work, person);
  const erasure = view.form({
    action: `people/${id}/erase`,
    submit: t('move.erase'),
    danger: true,
    extra: html`<p>${t('move.eraseNote')}</p>
      ${tickBox('confirmed', t('move.eraseConfirm', { name }), true)}`,
  });
  const changes = [
    view.form({
      action: `people/${id}/reissue`,
      submit: t('console.reissue'),
      extra: html`<p>
        ${t(person.standing === 'shut_out' ? 'move.shutOutNote' : 'console.reissueNote')}
      </p>`,
    }),
    view.form({
      action: `people/${id}/details`,
      submit: t('console.correct'),
      fields: whoFields(t, name, person.email),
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
        ${others.length > 0 && householdQuestion(t, others)}
        ${tickBox('confirmed', t('console.closeConfirm', { name }), true)}`,
    }),
  ];
  const forms = person.status === 'closed' ? person.role === 'resident' && erasure : changes;
  return {
    title: name,
    content: html`<p>${describe(t, person).join(' · ')}</p>
      <div class="columns">${forms}</div>`,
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

/** The second step of inviting a resident, when the unit has people already. */
const newcomerScreen: Screen = async (call) => {
  const { work, body, view } = call;
  const { t } = view;
  const others = await othersInUnit(work, { unit_id: await unitIdFrom(call, body) });
  const fields = whoFields(t, String(body.name), String(body.email));
  return {
    title: t('move.inviteTo', { label: body.unit }),
    content: view.form({
      action: 'people/newcomers',
      submit: t('console.inviteResident'),
      fields,
      extra: html`<input type="hidden" name="unit" value="${String(body.unit)}" />
        ${others.length > 0 && householdQuestion(t, others)}`,
    }),
  };
};

async function inviteResident(call: Call, hasAnswered: boolean): Promise<Next> {
  const { work, by, body } = call;
  if (body.add_unit && !(await findUnitByLabel(work, by.communityId, String(body.unit)))) {
    await addUnit(work, by, { label: body.unit });
  }
  const unit = await unitIdFrom(call, body);
  const person = valid(personInput, body);
  await lockUnit(work, unit);
  const others = await othersInUnit(work, { unit_id: unit });
  if (others.length > 0) {
    if (!hasAnswered) return { ask: newcomerScreen };
    await settleHousehold(work, by, unit, readAnswer(body, others));
  }
  const invitation = await invite(work, by, { ...person, role: 'resident', unit });
  return invitationScreen(person.name, invitation);
}

async function close({ work, by, id, body }: Call): Promise<string> {
  const person = await readPerson(work, by.communityId, id);
  valid(confirmedInput, body);
  if (person.unit_id) await lockUnit(work, person.unit_id);
  const others = await othersInUnit(work, person);
  const answer = others.length > 0 && readAnswer(body, others);
  await closeAccount(work, by, id);
  if (person.unit_id && answer) await settleHousehold(work, by, person.unit_id, answer);
  return `people/${id}`;
}

export function addPeople(desk: Desk): void {
  desk.page('/people', peopleScreen);
  desk.page('/people/:id', personScreen);

  desk.form('/people/residents', peopleScreen, (call) => inviteResident(call, false));
  desk.form('/people/newcomers', newcomerScreen, (call) => inviteResident(call, true));
  desk.form('/people/guards', peopleScreen, async ({ work, by, body }) =>
    invitationScreen(body.name, await invite(work, by, { ...body, role: 'guard' })),
  );
  desk.form('/people/:id/reissue', personScreen, async ({ work, by, id }) => {
    const person = await readPerson(work, by.communityId, id);
    return invitationScreen(person.display_name, await reissue(work, by, id));
  });
  desk.form('/people/:id/details', personScreen, async ({ work, by, id, body }) => {
    await readPerson(work, by.communityId, id);
    await correctPerson(work, by, id, body);
    return `people/${id}`;
  });
  desk.form('/people/:id/move', personScreen, async ({ work, by, id, body }) => {
    await moveGuard(work, by, id, valid(moveInput, body).gate);
    return `people/${id}`;
  });
  desk.form('/people/:id/close', personScreen, close);
  desk.form('/people/:id/erase', personScreen, async ({ work, by, id, body }) => {
    valid(confirmedInput, body);
    await eraseResident(work, by, id);
    return 'people';
  });
}
