import { DAY, MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { clientFor, PASSWORD } from '../../test/client';
import { everyStoredValue, tally, test, times } from '../../test/fixtures';
import { closeAccount, reissue } from './actions/lifecycle';

const inviteResident = (estate, email) =>
  estate.invite({ role: 'resident', name: 'Mei Tan', unit: estate.unit, email });
const join = (server, code, password = PASSWORD) =>
  server.anyone.post('/v1/join', { code, password });
const signIn = (server, email, password = PASSWORD) =>
  server.anyone.post('/v1/sessions', { email, password });

test('a code can be previewed freely, typed loosely and used once', async ({ server, estate }) => {
  const { code, link } = await inviteResident(estate);
  expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  expect(link).toBe(`${server.url}/join?code=${code}`);
  const preview = await server.anyone.post('/v1/invitation-previews', { code });
  expect(preview.body).toMatchObject({ community_name: 'Cedar Hills', role: 'resident' });
  expect((await join(server, code, 'too-short')).body.error.message).toBe(
    'password: Use at least 10 characters.',
  );

  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `
    .toLowerCase()
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  const answers = await times(4, () => join(server, typed));
  expect(tally(answers)).toEqual({ ok: 1, invitation_invalid: 3 });
  const stored = await everyStoredValue(server);
  for (const secret of [code, PASSWORD, answers.find((answer) => !answer.code).body.token])
    expect(stored).not.toContain(secret);
  expect(stored).toContain('$argon2id$');
});

test('a code lasts seven days', async ({ server, estate }) => {
  const [first, second] = [await inviteResident(estate), await inviteResident(estate)];
  server.advance(7 * DAY - 1);
  expect((await join(server, first.code)).status).toBe(200);
  server.advance(1);
  expect((await join(server, second.code)).body.error.message).toBe(
    'Invitation not valid — contact your administrator.',
  );
});

test('an email names one account, whatever its case and spaces', async ({ server, estate }) => {
  await join(server, (await inviteResident(estate, 'Name@Example.com')).code);
  expect((await signIn(server, ' name@example.com')).body.account.email).toBe('name@example.com');
  await expect(inviteResident(estate, 'NAME@example.com')).rejects.toThrow(
    'email: This is already in use.',
  );
});

test('failed sign-ins are throttled alike for known and unknown emails', async ({
  server,
  resident,
}) => {
  for (const email of [resident.email, 'nobody@example.com']) {
    expect(tally(await times(25, () => signIn(server, email, 'wrong-password')))).toEqual({
      wrong_credentials: 10,
      too_many_tries: 15,
    });
  }
  expect((await signIn(server, resident.email)).headers.get('retry-after')).toBe('900');
  server.advance(15 * MINUTE);
  expect(tally(await times(15, () => signIn(server, resident.email)))).toEqual({ ok: 15 });
});

test('guessing codes is throttled, and a forwarded address is not believed', async ({
  server,
  estate,
}) => {
  const { code } = await inviteResident(estate);
  const guess = (index) =>
    server.anyone.post(
      '/v1/invitation-previews',
      { code: `WRONG${100 + index}` },
      { headers: { 'x-forwarded-for': `192.0.2.${index}` } },
    );
  expect(tally(await times(105, guess))).toEqual({ invitation_invalid: 100, too_many_tries: 5 });
  expect((await join(server, code)).code).toBe('too_many_tries');
});

test('a code of the wrong length, or one already used, is no guess', async ({ server, estate }) => {
  const [used, fresh] = [await inviteResident(estate), await inviteResident(estate)];
  await join(server, used.code);
  for (const code of [fresh.code.slice(1), used.code])
    for (let count = 0; count < 101; count += 1) await join(server, code);
  expect((await join(server, fresh.code)).status).toBe(200);
});

test("others' failures never lock out a phone that the account has used, and its own do", async ({
  server,
  guard,
  resident,
}) => {
  const from = (device, password = PASSWORD) =>
    server.anyone.post('/v1/sessions', { email: guard.email, password, device });
  const [own, another] = [
    (await from()).body.device,
    (await signIn(server, resident.email)).body.device,
  ];
  for (let count = 0; count < 100; count += 1)
    await signIn(server, count < 10 ? guard.email : `${count}@example.com`, 'wrong');
  expect([(await from()).status, (await from(another)).status, (await from(own)).status]).toEqual([
    429, 429, 200,
  ]);
  expect(tally(await times(12, () => from(own, 'wrong')))).toEqual({
    wrong_credentials: 10,
    too_many_tries: 2,
  });
});

test('a session in use lives on, and an idle one ends after 90 days', async ({
  server,
  guard,
  resident,
}) => {
  server.advance(60 * DAY);
  await guard.get('/v1/me');
  await expect
    .poll(() => server.rows('sessions'))
    .toContainEqual(expect.objectContaining({ expires_at: server.now() + 90 * DAY }));
  server.advance(30 * DAY);
  expect([(await guard.get('/v1/me')).status, (await resident.get('/v1/me')).status]).toEqual([
    200, 401,
  ]);
});

test('reissuing keeps the records and ends the password, sessions and older codes', async ({
  server,
  estate,
  resident,
}) => {
  const pass = await estate.newPass();
  const older = await estate.act(reissue, resident.id);
  const newer = await estate.act(reissue, resident.id);
  expect((await resident.get('/v1/me')).status).toBe(401);
  expect((await signIn(server, resident.email)).status).toBe(401);
  expect((await join(server, older.code)).code).toBe('invitation_invalid');
  const { token } = (await join(server, newer.code)).body;
  expect(await clientFor(server.url, token).items('/v1/passes')).toEqual([pass]);
});

test('a closed guard is signed out, and their records keep their name', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  await guard.checkIn(await estate.newPass());
  expect((await guard.delete('/v1/me')).status).toBe(403);
  await estate.act(closeAccount, guard.id);
  expect([(await guard.get('/v1/me')).status, (await signIn(server, guard.email)).status]).toEqual([
    401, 401,
  ]);
  expect(await resident.items('/v1/unit/events')).toMatchObject([{ guard_name: 'Sam Okoro' }]);
});
