import { fields } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { object } from 'yup';
import { invite, personInput, type Invitation } from '../accounts/actions/invitations';
import { othersInUnit } from '../accounts/queries/households';
import { addUnit } from '../communities/actions';
import { activeGatesOf, findUnitByLabel } from '../communities/queries';
import type { Field } from '../pages/forms';
import { html } from '../pages/html';
import { correctPerson } from '../people/actions/corrections';
import { eraseResident } from '../people/actions/deletion';
import { moveGuard, reissue } from '../people/actions/lifecycle';
import { closePerson, inviteIntoUnit } from '../people/actions/moves';
import { readPerson, searchPeople, type Person } from '../people/queries';
import { valid } from '../support/refusal';
import { householdQuestion, readAnswer } from './household-question';
import { unitIdFrom, type PageContext, type ConsoleRoutes, type Next, type Screen } from './routes';
import { tickBox } from './view';

const searchInput = object({ q: fields.optionalText() });
const moveInput = object({ gate: fields.recordId() });
const confirmedInput = object({ confirmed: fields.requiredText() });

async function gateField({ work, by, view }: PageContext, value?: string | null): Promise<Field> {
  const gates = await activeGatesOf(work, by.communityId);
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

const peopleScreen: Screen = async (context) => {
  const { work, by, view, body } = context;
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
    ${view.form({ action: 'people/guards', submit: t('console.inviteGuard'), fields: [...who, await gateField(context)] })}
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

const personScreen: Screen = async (context) => {
  const { work, by, id, view } = context;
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
        fields: [await gateField(context, person.gate_id)],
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
const newcomerScreen: Screen = async (context) => {
  const { work, body, view } = context;
  const { t } = view;
  const others = await othersInUnit(work, { unit_id: await unitIdFrom(context, body) });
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

async function inviteResident(context: PageContext, hasAnswered: boolean): Promise<Next> {
  const { work, by, body } = context;
  if (body.add_unit && !(await findUnitByLabel(work, by.communityId, String(body.unit)))) {
    await addUnit(work, by, { label: body.unit });
  }
  const unit = await unitIdFrom(context, body);
  const person = valid(personInput, body);
  const invitation = await inviteIntoUnit(work, by, { ...person, unit }, (others) =>
    hasAnswered ? readAnswer(body, others) : undefined,
  );
  return invitation ? invitationScreen(person.name, invitation) : { ask: newcomerScreen };
}

async function close({ work, by, id, body }: PageContext): Promise<string> {
  valid(confirmedInput, body);
  await closePerson(work, by, id, (others) => readAnswer(body, others));
  return `people/${id}`;
}

export function addPeople(routes: ConsoleRoutes): void {
  routes.page('/people', peopleScreen);
  routes.page('/people/:id', personScreen);

  routes.form('/people/residents', peopleScreen, (context) => inviteResident(context, false));
  routes.form('/people/newcomers', newcomerScreen, (context) => inviteResident(context, true));
  routes.form('/people/guards', peopleScreen, async ({ work, by, body }) =>
    invitationScreen(body.name, await invite(work, by, { ...body, role: 'guard' })),
  );
  routes.form('/people/:id/reissue', personScreen, async ({ work, by, id }) => {
    const person = await readPerson(work, by.communityId, id);
    return invitationScreen(person.display_name, await reissue(work, by, id));
  });
  routes.form('/people/:id/details', personScreen, async ({ work, by, id, body }) => {
    await correctPerson(work, by, id, body);
    return `people/${id}`;
  });
  routes.form('/people/:id/move', personScreen, async ({ work, by, id, body }) => {
    await moveGuard(work, by, id, valid(moveInput, body).gate);
    return `people/${id}`;
  });
  routes.form('/people/:id/close', personScreen, close);
  routes.form('/people/:id/erase', personScreen, async ({ work, by, id, body }) => {
    valid(confirmedInput, body);
    await eraseResident(work, by, id);
    return 'people';
  });
}
