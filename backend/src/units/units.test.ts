import { expect } from 'vitest';
import { tally, test } from '../../test/fixtures';

test('a household member is added, edited and deleted', async ({ resident }) => {
  const member = (
    await resident.post('/v1/household', { name: ' Rui Reis ', relation: 'Son', plate: 'MBX 215' })
  ).body;
  await resident.patch(`/v1/household/${member.id}`, { plate: null });
  expect(await resident.items('/v1/household')).toEqual([
    { id: member.id, name: 'Rui Reis', relation: 'Son', plate: null },
  ]);
  await resident.delete(`/v1/household/${member.id}`);
  expect(await resident.items('/v1/household')).toEqual([]);
});

test('a claim carries a thread between the resident and the administrator', async ({
  admin,
  resident,
}) => {
  const page = (await admin.post('claims', { unit: 'B-12', title: 'Leak' })).location.replace(
    '/console/',
    '',
  );
  await resident.post(`/v1/unit/${page}/messages`, { body: '<i>Any news?</i>' });
  expect((await admin.get(page)).text).toContain('&lt;i&gt;Any news?&lt;/i&gt;');
  await admin.post(`${page}/messages`, { body: 'Mended' });
  await admin.post(`${page}/status`, { status: 'resolved' });
  expect((await resident.get(`/v1/unit/${page}`)).body).toMatchObject({
    status: 'resolved',
    messages: [
      { author_name: 'Ana Reis', from_administrator: false },
      { body: 'Mended', from_administrator: true },
    ],
  });
});

test('a tenant request is answered once', async ({ estate, admin, resident }) => {
  const housemate = await estate.addResident();
  const created = await admin.post('requests', {
    unit: 'B-12',
    tenant_name: 'Ivo',
    subject: 'Parking',
    body: 'May I?',
  });
  const path = created.location.replace('/console', '/v1/unit');
  const answers = await Promise.all([
    resident.post(`${path}/accept`, { reply: 'Yes' }),
    housemate.post(`${path}/decline`, { reply: 'No' }),
  ]);
  expect(tally(answers)).toEqual({ ok: 1, already_answered: 1 });
  const { status, resident_reply } = answers.find((answer) => !answer.code).body;
  expect(await resident.items('/v1/unit/requests')).toMatchObject([{ status, resident_reply }]);
});
