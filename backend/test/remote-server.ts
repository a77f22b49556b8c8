import { addEstate, startTestServer } from './estate';

// The real backend in a process of its own, for the app's tests, which cannot load it themselves.
const server = await startTestServer({ running: true });

const commands = {
  url: () => server.url,
  now: server.now,
  advance: server.advance,
  async addEstate(details) {
    const { resident, guard, north, south, unit, invite } = await addEstate(server, details);
    const invitation = await invite({ role: 'resident', name: 'Mei Tan', unit });
    return { resident, guard, north, south, invitation };
  },
};

process.on('message', async ([name, argument]) =>
  process.send({ result: await commands[name](argument) }),
);
process.on('disconnect', () => void server.close());
process.send({ result: 'ready' });
