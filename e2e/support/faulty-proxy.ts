import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';

const BAD_GATEWAY = '<html><body><h1>502 Bad Gateway</h1></body></html>';

/** Whether the server sees the request, and what the phone gets. */
export const FAULTS = {
  'a dropped request': { reaches: false, answer: (response) => response.destroy() },
  'a reply dropped after the commit': { reaches: true, answer: (response) => response.destroy() },
  'a hang before the server': { reaches: false, answer: () => undefined },
  'a hang after the commit': { reaches: true, answer: () => undefined },
  'a 502 page': { reaches: false, answer: (response) => response.writeHead(502).end(BAD_GATEWAY) },
  'a 502 page after the commit': {
    reaches: true,
    answer: (response) => response.writeHead(502).end(BAD_GATEWAY),
  },
};

/** Stands between a phone and the test's own server, both on loopback. */
export async function startFaultyProxy(target) {
  const { port } = new URL(target);
  const tunnels = new Set();
  const proxy = {
    /** Gives the fault for a request, if any. */
    faultFor: (_path, _method) => undefined,
    requests: [],
    socketsAllowed: true,
    dropSockets() {
      proxy.socketsAllowed = false;
      for (const tunnel of tunnels) tunnel.destroy();
    },
    openSockets: () => tunnels.size,
  };

  const server = createServer((request, response) => {
    const { url: path, method, headers } = request;
    const fault = proxy.faultFor(path, method);
    proxy.requests.push(path.split('?')[0]);
    // Chromium resends by itself on a reused connection, which would hide the fault.
    response.shouldKeepAlive = false;
    if (fault && !fault.reaches) return fault.answer(response);
    const upstream = forward(
      { host: '127.0.0.1', port, path, method, headers, agent: false },
      (reply) => {
        if (fault) return reply.resume().on('end', () => fault.answer(response));
        const { connection: _, ...replyHeaders } = reply.headers;
        reply.pipe(response.writeHead(reply.statusCode, replyHeaders));
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  });

  server.on('upgrade', (request, socket) => {
    if (!proxy.socketsAllowed) return socket.destroy();
    const upstream = connect(Number(port), '127.0.0.1');
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    tunnels.add(socket);
    for (const [from, to] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      from
        .on('error', () => undefined)
        .on('close', () => (tunnels.delete(socket), to.destroy()))
        .pipe(to);
    }
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      proxy.dropSockets();
      server.close().closeAllConnections();
    },
  });
}
