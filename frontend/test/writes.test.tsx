import { MINUTE } from '@estate-pass/contract';
import { PASSWORD } from '../../backend/test/client';
import { restoreAccountData } from '../stores/account-data';
import { refreshAccount, signIn } from '../stores/session';
import { isCorrection, save, settleDoubts, useWrites } from '../stores/writes';
import { newEstate, server } from './harness';

const realFetch = globalThis.fetch;
const lose = {
  request: () => Promise.reject(new TypeError('Network request failed')),
  reply: (...given) => realFetch(...given).then(lose.request),
};

let estate;
beforeEach(async () => {
  estate = await newEstate();
  await signIn({ email: estate.guard.email, password: PASSWORD });
});

function note(words, loss = undefined) {
  if (loss) jest.spyOn(globalThis, 'fetch').mockImplementationOnce(loss);
  return save('addNote', { body: { note: words } }, { id: 'note', summary: words });
}
const write = () => useWrites.getState().note;
const logged = async () => (await estate.guard.items('/v1/gate/log')).map((event) => event.note);
const wait = (ms) => server('advance', ms).then(refreshAccount);

test.each(['request', 'reply'])('a tap after a lost %s saves once', async (what) => {
  expect(await note('One', lose[what])).toMatchObject({ failure: { code: 'no_connection' } });
  const [first, second] = await Promise.all([note('One'), note('One')]);
  expect([first.ok, second, write(), await logged()]).toEqual([true, null, undefined, ['One']]);
});

test('a lost reply is found saved, also after a restart, and the next tap is a new action', async () => {
  await note('One', lose.reply);
  useWrites.setState({}, true);
  await restoreAccountData();
  expect([await settleDoubts(), isCorrection(write())]).toEqual([true, true]);
  await note('One');
  expect(await logged()).toEqual(['One', 'One']);
});

test('a changed write after a lost reply is not saved, and the first is reported', async () => {
  await note('One', lose.reply);
  expect(await note('Two')).toBeNull();
  expect([write(), await logged()]).toMatchObject([
    { stage: 'saved_after_all', summary: 'One' },
    ['One'],
  ]);
  await wait(11 * MINUTE);
  await settleDoubts();
  expect(isCorrection(write())).toBe(false);
});

test('a lost request is never sent by itself, and is forgotten once it cannot arrive', async () => {
  await note('One', lose.request);
  expect([await settleDoubts(), write().stage]).toEqual([false, 'in_doubt']);
  await wait(3 * MINUTE);
  await settleDoubts();
  expect([write(), await logged()]).toEqual([undefined, []]);
});
