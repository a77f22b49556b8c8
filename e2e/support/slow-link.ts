import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const PACKET = 1400;
export const TWO_G = { bitsPerSecond: 50_000, roundTrip: 600 };

/**
 * Counts and slows the bytes between a phone and the test's own server, both on loopback. All
 * connections queue for the one link, and a new one costs a round trip, as on a real network.
 */
export async function startSlowLink(target) {
  const sockets = new Set();
  const freeAt = { up: 0, down: 0 };
  const link = {
    bitsPerSecond: Infinity,
    roundTrip: 0,
    bytes: 0,
    isCut: false,
    cut() {
      link.isCut = true;
      for (const socket of sockets) socket.destroy();
    },
  };

  function carry(from, to, direction, openAt) {
    let delivered = Promise.resolve();
    function send(size, deliver) {
      const start = Math.max(performance.now(), openAt, freeAt[direction]);
      freeAt[direction] = start + (size * 8000) / link.bitsPerSecond;
      const arrival = freeAt[direction] + link.roundTrip / 2;
      delivered = delivered.then(async () => {
        const wait = arrival - performance.now();
        if (wait > 1) await new Promise((resolve) => setTimeout(resolve, wait));
        deliver();
      });
    }
    sockets.add(from.setNoDelay());
    from.on('error', () => undefined);
    from.on('close', () => (sockets.delete(from), send(0, () => to.end())));
    from.on('data', (data) => {
      link.bytes += data.length;
      for (let start = 0; start < data.length; start += PACKET) {
        const packet = data.subarray(start, start + PACKET);
        send(packet.length, () => to.write(packet));
      }
    });
  }

  const server = createServer((phone) => {
    if (link.isCut) return phone.destroy();
    const upstream = connect(Number(new URL(target).port), '127.0.0.1');
    carry(phone, upstream, 'up', performance.now() + link.roundTrip);
    carry(upstream, phone, 'down', 0);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(link, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => (link.cut(), server.close()),
  });
}
