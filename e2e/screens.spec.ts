import { DAY, HOUR, MINUTE, translator } from '@estate-pass/contract';
import { addClaim, addRequest } from '../backend/src/units/actions/records';
import { PASSWORD } from '../backend/test/client';
import { addConsoleUser } from '../backend/test/console-client';
import {
  button,
  expect,
  field,
  openTab,
  pinField,
  result,
  signIn,
  test,
  text,
  typePin,
} from './support/fixtures';
import { brokenWords, doubleTextSize, inspect } from './support/inspection';

const LOOKS = {
  light: { colorScheme: 'light', viewport: { width: 360, height: 640 } },
  dark: { colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  'french-320': { colorScheme: 'dark', locale: 'fr-FR', viewport: { width: 320, height: 640 } },
};

const LONG_WORD = 'W'.repeat(120);
const LARGE_LOOKS = { 'large-light': LOOKS.light, 'large-dark': LOOKS.dark };

async function busyEvening(server, estate) {
  const { resident, guard } = estate;
  const arrived = async (details) => {
    const pass = await estate.newPass(details);
    await server.anyone.arrive(pass);
    return pass;
  };
  const south = await estate.addGuard({ name: 'Lena Park', gate: estate.south });
  server.setTime('2027-01-06T15:00Z');
  await guard.post('/v1/gate/walk-ups', estate.walkUpInput({ visitor_name: 'Ivo Costa' }));
  server.setTime('2027-01-08T15:00Z');
  await south.checkIn(await estate.newPass({ gate_id: estate.south }));
  await south.post('/v1/gate/walk-ups', estate.walkUpInput({ visitor_name: 'Mei Tan' }));
  const inside = await estate.newPass({ visitor_name: 'Greta Lund', plate: 'TRN 907' });
  const late = await estate.newPass({ visitor_name: 'Paul Roy', end: server.now() + 3 * HOUR });
  await guard.checkIn(inside);
  server.advance(3.5 * HOUR);
  const unanswered = await arrived({ visitor_name: 'Tomás Vega', party_size: 1 });
  server.advance(12 * MINUTE);
  const denied = await arrived({
    visitor_name: 'Rex Dunn',
    party_size: 2,
    start: server.now() - 12 * MINUTE,
  });
  await resident.answer(denied, 'deny');
  await guard.post('/v1/gate/walk-ups', estate.walkUpInput());
  await guard.post('/v1/gate/notes', { note: 'Barrier arm is slow to rise.' });
  const used = await estate.newPass({ visitor_name: 'Kofi Mensah' });
  await guard.turnAway(used, 'No ID');
  await guard.checkIn(used, { happened_at: new Date(server.now() - HOUR).toISOString() });
  await south.undo((await south.exit({ pin: used.pin })).body);
  await guard.exit({ visit_id: used.id, unseen: true });
  const justIn = await estate.newPass({ visitor_name: 'Inês Reis', plate: 'MBX 215' });
  await guard.checkIn(justIn);
  const start = Date.parse('2027-01-08T19:00Z');
  return {
    valid: await estate.newPass({ plate: 'KJA 482', visitor_phone: '+1 555 0142', start }),
    early: await estate.newPass({ plate: 'KJA 482', start: start + DAY }),
    waiting: await arrived({ visitor_name: 'Maximiliana Wolfeschlegelsteinhausen', start }),
    'wrong-gate': await estate.newPass({
      visitor_name: 'Noor Haddad',
      gate_id: estate.south,
      start,
    }),
    unknown: { pin: (await estate.unusedPins(1))[0] },
    late,
    unanswered,
    denied,
    inside,
    used,
    'just-in': justIn,
  };
}

for (const [look, options] of Object.entries({ ...LOOKS, ...LARGE_LOOKS })) {
  const t = translator(options.locale ? 'fr' : 'en');

  test(`the guard's screens, ${look}`, async ({ phone, server, estate }) => {
    const passes = await busyEvening(server, estate);
    const page = await phone({ as: estate.guard, ...options });
    page.on('dialog', (question) => question.accept());
    if (look.startsWith('large')) await page.evaluate(doubleTextSize);
    await expect(text(page, 'Tomás Vega')).toBeVisible();
    await typePin(page, '0482');
    await inspect(page, look, 'expected');
    await field(page, t('gate.search')).focus();
    await inspect(page, look, 'expected-folded');
    await pinField(page).click();
    for (let count = 0; count < 4; count += 1) await page.keyboard.press('Backspace');
    for (const [name, pass] of Object.entries(passes)) {
      await typePin(page, pass.pin);
      await expect(result(page)).toBeVisible();
      await inspect(page, look, `result-${name}`);
      if (pass.gate_id === estate.north && !look.startsWith('large')) {
        for (const fact of [pass.visitor_name, pass.plate, t('fact.party'), 'B-12'].filter(Boolean))
          await expect(result(page).getByText(fact)).toBeInViewport({ ratio: 1 });
      }
      await button(page, t('result.next'))
        .or(button(page, t('common.back')))
        .click();
    }
    await typePin(page, passes.late.pin);
    for (const [name, opener] of [
      ['turn-away', 'result.turnAway'],
      ['afterwards', 'gate.enteredEarlier'],
    ]) {
      await button(page, t(opener)).click();
      await inspect(page, look, name);
      await button(page, t('common.back')).click();
    }
    await button(page, t('result.confirm')).click();
    await expect(result(page)).toBeHidden();
    await inspect(page, look, 'confirmation');
    for (const wrong of await estate.unusedPins(4)) await estate.guard.lookUp(wrong);
    await typePin(page, passes.valid.pin);
    await expect(text(page, t('gate.locked'))).toBeVisible();
    await inspect(page, look, 'locked');

    for (const [name, tab, opener] of [
      ['walk-up', 'expected', 'gate.walkUp'],
      ['note', 'log', 'gate.addNote'],
    ]) {
      await openTab(page, t(`tab.${tab}`));
      await button(page, t(opener)).click();
      if (name === 'walk-up') await field(page, t('field.visitor_name')).fill('Rex Dunn');
      await inspect(page, look, name);
      await button(page, t('common.back')).click();
    }
    for (const tab of ['log', 'settings', 'inside']) {
      await openTab(page, t(`tab.${tab}`));
      await inspect(page, look, `guard-${tab}`);
    }
    await page.getByRole('checkbox').click();
    await inspect(page, look, 'inside-overdue');
    await page.getByRole('link', { name: /Greta Lund/ }).click();
    await inspect(page, look, 'visit');
    await button(page, t('gate.checkOut')).click();
    await page.getByRole('checkbox').click();
    await field(page, t('gate.findInside')).fill('mei');
    await inspect(page, look, 'inside-elsewhere');
    await field(page, t('gate.findInside')).fill('omar');
    await page.context().setOffline(true);
    await button(page, t('gate.checkOutName', { name: 'Omar Bello' })).click();
    await expect(text(page, t('error.no_connection'))).toBeVisible();
    await inspect(page, look, 'inside-offline');
    await page.context().setOffline(false);
    server.advance(5 * MINUTE);
    await openTab(page, t('tab.expected'));
    await expect(pinField(page)).toBeVisible();
    await page.context().setOffline(true);
    await typePin(page, passes.valid.pin);
    await expect(text(page, t('gate.outageSteps'))).toBeVisible();
    await inspect(page, look, 'expected-offline');
    for (const words of [t('error.no_connection'), 'Tomás Vega'])
      await expect(text(page, words)).toBeInViewport({ ratio: 1 });
  });
}

for (const [look, options] of Object.entries(LOOKS)) {
  const t = translator(options.locale ? 'fr' : 'en');

  test(`the resident's and the visitor's screens, ${look}`, async ({ phone, server, estate }) => {
    const { valid, unanswered, early, used } = await busyEvening(server, estate);
    const { unit, resident } = estate;
    const member = (
      await resident.post('/v1/household', { name: 'Rui Reis', relation: 'Son', plate: 'MBX 215' })
    ).body;
    const claim = await estate.act(addClaim, { unit, title: 'Water damage in the garage' });
    await estate.act(addClaim, { unit, title: LONG_WORD });
    await resident.post('/v1/household', { name: LONG_WORD, relation: LONG_WORD });
    await estate.newPass({ visitor_name: LONG_WORD, plate: LONG_WORD });
    await resident.post(`/v1/unit/claims/${claim}/messages`, { body: 'Friday morning suits me.' });
    const request = await estate.act(addRequest, {
      unit,
      tenant_name: 'Ivo Costa',
      subject: 'Second parking space',
      body: 'May I use it from next month?',
    });
    const invitation = await estate.invite({ role: 'resident', name: 'Mei Tan', unit });
    const page = await phone(options);

    async function visit(name, address, words) {
      await page.goto(new URL(address, server.url).href);
      await expect(text(page, words)).toBeVisible();
      await inspect(page, look, name);
    }
    await visit('visitor', valid.link, valid.pin);
    await visit('visitor-waiting', unanswered.link, t('visitor.status.arrived_pending'));
    await visit('visitor-early', early.link, early.pin);
    await visit('visitor-used', used.link, t('event.unseen'));
    await visit('visitor-unknown', '/p/nothing', t('visitor.unknown'));
    await visit('deletion-page', '/delete-account', t('deletion.warning'));
    await visit('join-code', '/join', t('join.intro'));
    await visit('join', invitation.link, 'Cedar Hills');
    await visit('sign-in', '/', t('signIn.tagline'));
    await button(page, t('signIn.lostAccess')).click();
    await expect(text(page, t('signIn.lostAccessNote'))).toBeVisible();
    await inspect(page, look, 'lost-access');
    await signIn(page, resident);
    await expect(page.getByRole('tablist')).toBeVisible();
    await visit('passes', '/passes', 'Tomás Vega');
    await visit('pass-new', '/pass/new', 'South Gate');
    await visit('pass', `/pass/${valid.id}`, valid.pin);
    await visit('pass-arrived', `/pass/${unanswered.id}`, t('passes.approve'));
    await visit('pass-used', `/pass/${used.id}`, t('passes.timeline'));
    await page.getByTestId('timeline').scrollIntoViewIfNeeded();
    await inspect(page, look, 'pass-timeline');
    await visit('pass-edit', `/pass/${valid.id}/edit`, 'South Gate');
    await visit('not-found', '/nowhere', t('common.pageMissing'));
    await visit('household', '/household', 'Rui Reis');
    await visit('member', `/member/${member.id}`, t('field.relation'));
    await visit('unit', '/unit', 'Kofi Mensah');
    await visit('claim', `/claim/${claim}`, 'Friday morning');
    await visit('request', `/request/${request}`, t('unit.noMessages'));
    await visit('settings', '/settings', t('settings.support'));
    await visit('delete-account', '/account/delete', t('deletion.warning'));
  });

  test(`the console, ${look}`, async ({ phone, server, estate }) => {
    await busyEvening(server, estate);
    const claim = await estate.act(addClaim, {
      unit: estate.unit,
      title: 'Water damage in the garage',
    });
    await estate.resident.post(`/v1/unit/claims/${claim}/messages`, {
      body: 'Friday morning suits me.',
    });
    const { email } = await addConsoleUser(server, estate);
    const page = await phone({
      url: `${server.url}/console`,
      ...options,
      ...(!options.locale && { viewport: { width: 1000, height: 740 } }),
    });
    await inspect(page, look, 'console-sign-in');
    await page.getByLabel(t('field.email')).fill(email);
    await page.getByLabel(t('field.password')).fill(PASSWORD);
    await button(page, t('signIn.title')).click();
    await page.waitForURL('**/people');

    await estate.invite({ role: 'resident', name: 'Rui Reis', unit: estate.unit });
    await estate.invite({ role: 'resident', name: LONG_WORD, unit: estate.unit });
    await estate.act(addClaim, { unit: estate.unit, title: LONG_WORD });
    const paths = {
      person: `people/${estate.guard.id}`,
      resident: `people/${estate.resident.id}`,
      claim: `claims/${claim}`,
    };
    for (const name of [
      'people',
      'person',
      'resident',
      'inside',
      'places',
      'claims',
      'claim',
      'requests',
      'log',
      'import',
    ]) {
      await page.goto(`${server.url}/console/${paths[name] ?? name}`);
      await inspect(page, look, `console-${name}`);
      expect([name, await page.locator('td').evaluateAll(brokenWords)]).toEqual([name, []]);
      const hidden = (tables) => tables.filter((one) => one.scrollWidth > one.clientWidth).length;
      if (!options.locale)
        expect([name, await page.locator('.scroll').evaluateAll(hidden)]).toEqual([name, 0]);
    }
    const buffer = Buffer.from(
      'unit,name,email,role\n007,Mei Tan,mei@example.com,resident\nB-12,Ivo,ivo@example.com,resident\nb 12,Al,al@example.com,resident\nB-12,Ivo,ivo@example.com,resident',
    );
    await page
      .getByLabel(t('console.file'))
      .setInputFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer });
    for (const [step, next] of [
      ['preview', t('console.notYetSaved')],
      ['importNow', t('console.shownOnce')],
    ]) {
      await button(page, t(`console.${step}`)).click();
      await expect(text(page, next)).toBeVisible();
      await inspect(page, look, `console-${step}`);
    }
  });
}
