import { addEstate, startTestServer } from './estate';

// The real backend in a process of its own, for the app's tests, which cannot load it themselves.
const server = await startTestServer({ running: true });
let twin;

const commands = {
  url: () => server.url,
  twinUrl: async () => (twin ??= await startTestServer({ twinOf: server })).url,
  now: server.now,
  advance: server.advance,
  async addEstate(details) {
    const { resident, guard, north, south, unit, invite, addGuard } = await addEstate(
      server,
      details,
    );
    const invitation = await invite({ role: 'resident', name: 'Mei Tan', unit });
    const southGuard = await addGuard({ gate: south });
    return { resident, guard, southGuard, north, south, unit, invitation };
  },
};

process.on('message', async ([name, argument]) =>
  process.send({ result: await commands[name](argument) }),
);
process.on('disconnect', () => void Promise.resolve(twin?.stop()).then(server.close));
process.send({ result: 'ready' });
