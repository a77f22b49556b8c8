import { HOUR, toWallTime, UTC } from '@estate-pass/contract';
import { addClaim } from '../backend/src/units/actions/records';
import { FAULTS } from './support/faulty-proxy';
import { agree, button, card, expect, field, openTab, test, text } from './support/fixtures';

const NO_ROUTE = FAULTS['a dropped request'];
const LOST_REPLY = FAULTS['a reply dropped after the commit'];
const PLATE = 'Vehicle plate (optional)';

async function fillWalkUp(page) {
  await button(page, 'Walk-up').click();
  await field(page, 'Visitor name').fill('Omar Bello');
  await page.getByRole('radio', { name: 'B-12' }).click();
  await field(page, 'Reason').fill('Delivery');
}

const column = (table, name) => async (server) =>
  (await server.rows(table)).map((row) => row[name]).sort();

/** Each form is saved with "FIRST" in one field, and then changed to "SECOND". */
const FORMS = {
  'New pass': {
    async open(page) {
      await button(page, 'New pass').click();
      await field(page, 'Visitor name').fill('Kofi');
      await page.getByRole('radio', { name: 'North Gate' }).click();
    },
    stored: column('passes', 'plate'),
  },
  'Edit pass': {
    async open(page, estate) {
      await estate.newPass();
      await card(page, /Lucía/).click();
      await button(page, 'Edit').click();
    },
    stored: column('passes', 'plate'),
  },
  'Add member': {
    async open(page) {
      await openTab(page, 'Household');
      await button(page, 'Add member').click();
      await field(page, 'Name').fill('Rui');
      await field(page, 'Relation').fill('Son');
    },
    stored: column('household_members', 'plate'),
  },
  'a reply': {
    async open(page, estate) {
      await estate.act(addClaim, { unit: estate.unit, title: 'Leak' });
      await openTab(page, 'Unit');
      await card(page, /Leak/).click();
    },
    ...{ label: 'Message', action: 'Send reply', ends: ['FIRST', 'SECOND'] },
    stored: column('thread_messages', 'body'),
  },
  'Walk-up': {
    ...{ role: 'guard', open: fillWalkUp, action: 'Save and admit' },
    stored: async (server) =>
      (await server.rows('visits')).flatMap(({ status, plate }) =>
        status === 'inside' ? plate : [],
      ),
  },
  'Add note': {
    async open(page) {
      await openTab(page, 'Log');
      await button(page, 'Add note').click();
    },
    ...{ role: 'guard', label: 'Note', ends: ['FIRST', 'SECOND'] },
    stored: column('gate_events', 'note'),
  },
};

const isRead = (path, method) => method === 'GET' && path.startsWith('/v1/');

/** The next write meets the fault, and nothing can be read until `network.faultFor` is set again. */
async function saveWith(fault, page, network, action) {
  network.faultFor = (path, method) =>
    isRead(path, method) ? NO_ROUTE : method !== 'GET' && fault;
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() !== 'GET'),
    button(page, action).click(),
  ]);
  await expect(text(page, 'No connection — action not saved')).toBeVisible();
}

for (const [name, form] of Object.entries(FORMS)) {
  const { role = 'resident', label = PLATE, action = 'Save', ends = ['SECOND'] } = form;
  for (const then of ['saving', 'waiting']) {
    test(`${name}, changed after a lost reply, keeps the change on ${then}`, async ({
      phone,
      network,
      server,
      estate,
    }) => {
      const page = await phone({ as: estate[role], url: network.url });
      await form.open(page, estate);
      await field(page, label).fill('FIRST');
      await saveWith(LOST_REPLY, page, network, action);
      await field(page, label).fill('SECOND');
      network.faultFor = (path, method) => then === 'saving' && isRead(path, method) && NO_ROUTE;
      if (then === 'saving') await button(page, action).click();

      await expect(text(page, 'Your changes since then are not saved yet.')).toBeVisible();
      await expect(text(page, /^Saved after all: /)).toBeVisible();
      await expect(field(page, label)).toHaveValue('SECOND');
      expect(await form.stored(server)).toEqual(['FIRST']);
      await page.screenshot({ path: `test-results/screens/light/changed-${name}.png` });
      await button(page, action).click();
      await expect.poll(() => form.stored(server)).toEqual(ends);
    });
  }
}

test('of two different tries, the one that arrived is the one reported', async ({
  phone,
  network,
  server,
  estate,
}) => {
  const page = await phone({ as: estate.guard, url: network.url });
  await FORMS['Add note'].open(page);
  for (const [words, fault] of [
    ['One', NO_ROUTE],
    ['Two', LOST_REPLY],
    ['Three', NO_ROUTE],
  ]) {
    await field(page, 'Note').fill(words);
    await saveWith(fault, page, network, 'Save');
  }
  await field(page, 'Note').fill('Two');
  network.faultFor = () => undefined;
  await expect(field(page, 'Note')).toBeHidden();
  await expect(text(page, 'Saved after all: “Two”')).toBeVisible();
  expect(await server.rows('gate_events')).toHaveLength(1);
});

for (const when of ['before', 'after']) {
  test(`Walk-up reopened ${when} a lost reply is explained enters the visitor once`, async ({
    phone,
    network,
    estate,
  }) => {
    const page = await phone({ as: estate.guard, url: network.url });
    await fillWalkUp(page);
    await saveWith(LOST_REPLY, page, network, 'Save and admit');
    agree(page);
    await button(page, 'Back').click();
    network.faultFor = (path, method) => when === 'before' && isRead(path, method) && NO_ROUTE;
    if (when === 'after') await expect(text(page, /^Saved after all/)).toBeVisible();
    await fillWalkUp(page);
    if (when === 'after')
      await expect(page.getByRole('checkbox', { name: 'Replace that entry' })).toBeChecked();
    await button(page, 'Save and admit').click();
    await expect(field(page, 'Reason')).toBeHidden();
    expect(await estate.guard.items('/v1/gate/inside')).toHaveLength(1);
  });
}

test('an edit leaves alone what another phone changed meanwhile', async ({
  residentPhone: page,
  server,
  estate,
}) => {
  const { resident } = estate;
  const pass = await estate.newPass();
  const member = (await resident.post('/v1/household', { name: 'Rui', relation: 'Son' })).body;
  for (const [screen, path, theirs] of [
    [`pass/${pass.id}/edit`, `/v1/passes/${pass.id}`, { party_size: 9, gate_id: estate.south }],
    [`member/${member.id}`, `/v1/household/${member.id}`, { relation: 'Nephew' }],
  ]) {
    await page.goto(`${server.url}/${screen}`);
    await field(page, PLATE).fill('KJA 482');
    await resident.patch(path, theirs);
    await button(page, 'Save').click();
    await expect
      .poll(async () => (await resident.get(path)).body)
      .toMatchObject({ ...theirs, plate: 'KJA 482' });
  }
});

test('a refused field is scrolled into view with its cause', async ({ phone, server, estate }) => {
  const pass = await estate.newPass();
  server.advance(HOUR);
  const page = await phone({ as: estate.resident, viewport: { width: 360, height: 480 } });
  await page.goto(`${server.url}/pass/${pass.id}/edit`);
  for (const [label, bad, good, cause] of [
    ['Party size', '1e1', '٤', 'Enter a whole number.'],
    [
      'Window end',
      ...[-0.5, 1].map((hours) => toWallTime(server.now() + hours * HOUR, UTC)),
      'The end must lie ahead.',
    ],
  ]) {
    await field(page, label).fill(bad);
    await field(page, label === 'Party size' ? 'Description (optional)' : 'Visitor name').fill(
      'Ivo',
    );
    await button(page, 'Save').click();
    await expect(text(page, cause)).toBeInViewport({ ratio: 1 });
    await field(page, label).fill(good);
  }
  await button(page, 'Save').click();
  await expect.poll(() => server.rows('passes')).toMatchObject([{ party_size: 4 }]);
});
