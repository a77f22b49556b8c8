import { HOUR } from '@estate-pass/contract';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { io } from 'socket.io-client';
import { PASSWORD } from '../../backend/test/client';
import { expectFresh, randomMoves, takeMove } from '../../backend/test/gate-traffic';
import { logList, useGateLists } from '../stores/gate-lists';
import { signIn, useSession } from '../stores/session';
import { startSync } from '../stores/sync';
import { newEstate, server } from './harness';

jest.mock('socket.io-client', () => jest.requireActual('./socket-stand-in'));

let stopSync;
afterEach(() => stopSync());

/** With its interval timer dead, the phone has only the socket to go by. */
async function syncWithoutPolling({ email }) {
  await signIn({ email, password: PASSWORD });
  jest.spyOn(globalThis, 'setInterval').mockReturnValueOnce(0);
  stopSync = startSync(useSession.getState().token, 'guard');
  await waitFor(() => expect(useGateLists.getState().loadedAt).not.toBeNull());
}

test("after random changes, dropped events and reconnections to two servers, the phone's lists equal a fresh fetch", async () => {
  const estate = await newEstate();
  const urls = [globalThis.testServerUrl, await server('twinUrl')];
  const world = { ...estate, urls, passes: [], events: [] };
  await syncWithoutPolling(estate.guard);

  const [moves] = fc.sample(randomMoves(fc, 120), { seed: 10, numRuns: 1 });
  for (const [index, move] of moves.entries()) {
    await takeMove(world, move);
    if (move.size === 0) io().emit('lists:changed', {});
    if (index % 10 < 9) continue;
    if (move.flag) await server('advance', [1, 3, 13][move.size % 3] * HOUR);
    globalThis.testServerUrl = urls[move.via];
    io().emit(index % 20 < 10 ? 'connect' : 'lists:changed', {});
    await waitFor(() => expectFresh(expect, useGateLists.getState().copy, estate.guard), {
      interval: 200,
    });
  }
  globalThis.testServerUrl = urls[0];
});

test('each Show more in Log costs one request, and so does each change after it', async () => {
  const estate = await newEstate();
  const note = (words) => estate.guard.post('/v1/gate/notes', { note: words });
  for (let count = 0; count < 160; count += 1) await note('Quiet');
  await syncWithoutPolling(estate.guard);
  const calls = jest.spyOn(globalThis, 'fetch');
  for (let count = 0; count < 3; count += 1) await logList.showMore();
  await note('Last');
  io().emit('lists:changed', {});
  await waitFor(() => expect(logList.use.getState().items).toHaveLength(161));
  expect(calls.mock.calls.map(([url]) => new URL(url).pathname.slice(9))).toEqual([
    ...['log', 'log', 'log'],
    ...['notes', 'changes'],
  ]);
});
