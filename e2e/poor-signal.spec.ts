import { FAULTS } from './support/faulty-proxy';
import {
  button,
  expect,
  field,
  openTab,
  pinField,
  result,
  rows,
  signIn,
  test as base,
  text,
  typePin,
} from './support/fixtures';

const NOT_SAVED = 'No connection — action not saved';
const NO_ROUTE = FAULTS['a dropped request'];
const isApi = (path) => path.startsWith('/v1/');

const test = base.extend({
  page: async ({ phone, network, estate }, provide) =>
    provide(await phone({ as: estate.guard, url: network.url })),
});

const WRITES = {
  'check-in': {
    path: '/v1/gate/check-ins',
    log: ['check_in'],
    inside: 1,
    async prepare(page, estate) {
      await typePin(page, (await estate.newPass()).pin);
      return button(page, 'Confirm');
    },
  },
  'check-out': {
    path: '/v1/gate/check-outs',
    log: ['check_out', 'check_in'],
    inside: 0,
    async prepare(page, estate) {
      await estate.guard.checkIn(await estate.newPass());
      await openTab(page, 'Inside');
      return button(page, 'Check out Lucía Díaz');
    },
  },
  'walk-up': {
    path: '/v1/gate/walk-ups',
    log: ['walk_up'],
    inside: 1,
    async prepare(page) {
      await button(page, 'Walk-up').click();
      await field(page, 'Visitor name').fill('Omar Bello');
      await page.getByRole('radio', { name: 'B-12' }).click();
      await field(page, 'Reason').fill('Delivery');
      return button(page, 'Save and admit');
    },
  },
};

/** Breaks one write, and from then on takes the whole API away, as a fading signal does. */
async function failWrite(page, network, estate, write, fault) {
  const submit = await write.prepare(page, estate);
  await submit.click({ trial: true });
  network.dropSockets();
  network.faultFor = (path) => (path === write.path ? fault : isApi(path) && NO_ROUTE);
  await submit.click();
  await expect(text(page, NOT_SAVED)).toBeVisible();
  return submit;
}

async function expectOneRecordOnScreen(page, estate, write) {
  await openTab(page, 'Inside');
  await expect(page.getByRole('heading', { name: /^Inside · / })).toBeVisible();
  await expect(rows(page, 'inside')).toHaveCount(write.inside);
  await expect(text(page, NOT_SAVED)).toBeHidden();
  expect(await estate.logKinds()).toEqual(write.log);
}

for (const [writeName, write] of Object.entries(WRITES)) {
  for (const [faultName, fault] of Object.entries(FAULTS)) {
    test(`${writeName} meeting ${faultName} ends true`, async ({ page, network, estate }) => {
      const submit = await failWrite(page, network, estate, write, fault);
      network.faultFor = () => undefined;
      network.requests.length = 0;

      if (fault.reaches) {
        await expect(text(page, /Saved after all: .* checked (in|out)/)).toBeVisible();
      } else {
        await expect.poll(() => network.requests).toContain('/v1/gate/changes');
        await expect(text(page, 'The signal is back. Try again.')).toBeVisible();
        expect(network.requests).not.toContain(write.path);
        expect(await estate.logKinds()).toEqual(write.log.slice(1));
        await submit.click();
      }
      await expectOneRecordOnScreen(page, estate, write);
    });
  }

  test(`${writeName} tapped again after a lost reply is saved once`, async ({
    page,
    network,
    estate,
  }) => {
    const submit = await failWrite(
      page,
      network,
      estate,
      write,
      FAULTS['a reply dropped after the commit'],
    );
    network.faultFor = (path) => path !== write.path && isApi(path) && NO_ROUTE;
    await submit.click();
    await expect(submit).toBeHidden();
    network.faultFor = () => undefined;
    await expectOneRecordOnScreen(page, estate, write);
  });
}

const RARER_WRITES = {
  corrections: async (page, _estate, pass) => {
    await typePin(page, pass.pin);
    await button(page, 'Confirm').click();
    return button(page, 'Undo: Checked in, Lucía Díaz');
  },
  refusals: async (page, _estate, pass) => {
    await typePin(page, pass.pin);
    await button(page, 'Turn away').click();
    await field(page, 'Reason').fill('No ID');
    return button(page, 'Turn away');
  },
  'check-outs': async (page, estate) => {
    const pass = await estate.newPass({ gate_id: estate.south });
    await (await estate.addGuard({ gate: estate.south })).checkIn(pass);
    await typePin(page, pass.pin);
    return button(page, 'Record exit');
  },
};

for (const [route, prepare] of Object.entries(RARER_WRITES)) {
  test(`a write to ${route} whose reply is lost is reported and saved once`, async ({
    page,
    network,
    server,
    estate,
  }) => {
    const pass = await estate.newPass();
    const write = { path: `/v1/gate/${route}`, prepare: () => prepare(page, estate, pass) };
    await failWrite(page, network, estate, write, FAULTS['a reply dropped after the commit']);
    const events = await server.rows('gate_events');
    network.faultFor = () => undefined;
    await expect(text(page, /^Saved after all/)).toBeVisible();
    await expect(result(page)).toBeHidden();
    await expect(text(page, NOT_SAVED)).toBeHidden();
    expect(await server.rows('gate_events')).toEqual(events);
  });
}

for (const name of ['check-in', 'check-out']) {
  test(`a ${name} made again after a lost reply and an undo is not a replay`, async ({
    page,
    network,
    estate,
  }) => {
    const write = WRITES[name];
    const submit = await failWrite(
      page,
      network,
      estate,
      write,
      FAULTS['a reply dropped after the commit'],
    );
    network.faultFor = () => undefined;
    await expect(text(page, /^Saved after all/)).toBeVisible();
    const [{ id: event_id }] = await estate.guard.items('/v1/gate/log');
    await estate.guard.undo({ event_id });
    if (name === 'check-in')
      await typePin(page, (await estate.resident.items('/v1/passes'))[0].pin);
    await submit.click();
    await expect.poll(estate.logKinds).toEqual([write.log[0], 'note', ...write.log]);
  });
}

test('a cold start with no connection shows the cached lists, then corrects a lost reply', async ({
  page,
  network,
  estate,
}) => {
  await estate.newPass({ visitor_name: 'Noor Haddad' });
  await expect(rows(page, 'expected')).toHaveCount(1);
  await failWrite(
    page,
    network,
    estate,
    WRITES['check-in'],
    FAULTS['a reply dropped after the commit'],
  );
  await page.reload();
  await expect(text(page, /Offline · lists from \d\d:\d\d/)).toBeVisible();
  await expect(rows(page, 'expected').first()).toContainText('Noor Haddad');

  network.faultFor = () => undefined;
  await expect(text(page, 'Saved after all: Lucía Díaz checked in')).toBeVisible();
  await expect(text(page, /Offline/)).toBeHidden();
  await expect(rows(page, 'expected')).toHaveText([/Noor Haddad/]);
});

test('a look-up whose reply was lost keeps its digits and counts once', async ({
  page,
  network,
  estate,
}) => {
  const [wrong] = await estate.unusedPins(1);
  network.faultFor = (path) =>
    path.endsWith('lookups') && FAULTS['a reply dropped after the commit'];
  await typePin(page, wrong);
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(pinField(page)).toHaveText(wrong);
  network.faultFor = () => undefined;
  await button(page, 'Try again').click();
  await expect(result(page)).toContainText('4 tries left');
});

test('a denial missed while the socket was down arrives, and so do later events', async ({
  page,
  network,
  server,
  estate,
}) => {
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await expect(rows(page, 'expected')).toContainText('Arrived');
  network.dropSockets();
  await estate.resident.answer(pass, 'deny');
  network.socketsAllowed = true;
  await expect(rows(page, 'expected')).toContainText('Denied');
  await expect(rows(page, 'expected')).toHaveCSS('background-color', 'rgb(251, 227, 225)');

  await expect.poll(network.openSockets).toBe(1);
  await estate.newPass({ visitor_name: 'Noor Haddad' });
  await expect(rows(page, 'expected')).toHaveCount(2);
});

test("check-in works with no socket, and the host's answer still shows", async ({
  page,
  network,
  server,
  estate,
}) => {
  network.dropSockets();
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await typePin(page, pass.pin);
  await expect(result(page)).toContainText('Waiting for the host');
  await estate.resident.answer(pass, 'approve');
  await button(page, 'Confirm').click();
  await expectOneRecordOnScreen(page, estate, WRITES['check-in']);
});

test('a burst of gate events causes one refetch', async ({ phone, network, estate }) => {
  const page = await phone({ url: network.url });
  await page.clock.install();
  const [socket] = await Promise.all([page.waitForEvent('websocket'), signIn(page, estate.guard)]);
  await openTab(page, 'Inside');
  await page.clock.runFor(3000);
  await expect(page.getByRole('heading', { name: 'Inside · 0 people' })).toBeVisible();
  await page.clock.runFor(3000);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));

  let heard = 0;
  socket.on('framereceived', ({ payload }) => (heard += Number(payload.includes('lists:changed'))));
  network.requests.length = 0;
  for (let count = 1; count <= 20; count += 1) {
    await estate.guard.post('/v1/gate/walk-ups', estate.walkUpInput());
    await expect.poll(() => heard).toBe(count);
  }
  await page.clock.runFor(300);
  await expect(page.getByRole('heading', { name: 'Inside · 20 people' })).toBeVisible();
  expect(network.requests.filter((path) => path === '/v1/gate/changes')).toHaveLength(1);
});
