import { expect } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { clientFor } from '../../test/client';
import { commandLine } from '../../test/command';
import { test, times } from '../../test/fixtures';

test(
  '20 kills under load lose no acknowledged check-in and no event',
  { timeout: 300_000 },
  async ({ server }) => {
    const cli = commandLine(COMMAND, { ...server.environment, PORT: '0' });
    server.setTime(Date.now());
    const estate = await cli.joinEstate(server.url);
    const acknowledged = [];
    let cutShort = 0;

    for (let round = 0; round < 20; round += 1) {
      const waiting = await times(40, estate.newPass);
      // With no other process on the file, the next start must recover from SQLite's log.
      await server.stop();
      const victim = await cli.start('serve');
      const guard = clientFor(victim.url, estate.guard.token);
      const killAt = acknowledged.length + 3 + round;
      await times(8, async () => {
        for (let pass = waiting.pop(); pass; pass = waiting.pop()) {
          const answer = await guard.checkIn(pass).catch(() => undefined);
          if (!answer) return (cutShort += 1);
          expect(answer.status).toBe(200);
          if (acknowledged.push(pass.id) === killAt) void victim.stop('SIGKILL');
        }
      });
      await victim.stop('SIGKILL');
      await server.start();
    }

    const inside = (await estate.guard.items('/v1/gate/inside')).map((visit) => visit.id);
    const passOf = new Map((await server.rows('visits')).map(({ id, pass_id }) => [id, pass_id]));
    const logged = (await server.rows('gate_events')).map((event) => passOf.get(event.visit_id));
    expect(cutShort).toBeGreaterThanOrEqual(20);
    expect(inside).toEqual(expect.arrayContaining(acknowledged));
    expect(logged.sort()).toEqual(inside.sort());
  },
);
