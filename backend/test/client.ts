import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export const PASSWORD = 'ten-chars!';

/** An HTTP client for one person. Each write gets a fresh key unless the test gives one. */
export function clientFor(baseUrl, token = undefined) {
  async function send(method, path, body, { key = randomUUID(), headers = {} } = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(method !== 'GET' && { 'content-type': 'application/json', 'idempotency-key': key }),
        ...headers,
      },
    });
    const text = await response.text();
    const json = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : undefined;
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: json,
      code: json?.error?.code,
    };
  }

  const post = (path, body, options) => send('POST', path, body, options);
  return {
    token,
    send,
    post,
    get: (path, options) => send('GET', path, undefined, options),
    patch: (path, body, options) => send('PATCH', path, body, options),
    delete: (path, options) => send('DELETE', path, undefined, options),
    items: async (path) => (await send('GET', path)).body.items,
    lookUp: (pin, options) => post('/v1/gate/lookups', { pin }, options),
    checkIn: ({ pin, revision }, extra, options) =>
      post('/v1/gate/check-ins', { pin, revision, ...extra }, options),
    checkOut: ({ id }, options) => post('/v1/gate/check-outs', { visit_id: id }, options),
    exit: (body, options) => post('/v1/gate/check-outs', body, options),
    undo: ({ event_id }, options) => post('/v1/gate/corrections', { event_id }, options),
    turnAway: ({ pin }, reason = 'No ID', options = undefined) =>
      post('/v1/gate/refusals', { pin, reason }, options),
    answer: ({ id }, action) => post(`/v1/passes/${id}/${action}`),
    arrive: ({ link }) => post(`${new URL(link).pathname}/arrive`),

    async listen() {
      const socket = io(baseUrl, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      const heard = [];
      socket.onAny((event, payload) => heard.push([event, payload]));
      await new Promise((resolve, reject) =>
        socket.on('connect', resolve).on('connect_error', reject),
      );
      return { socket, heard };
    },
  };
}

export function succeeded(response) {
  if (response.status !== 200)
    throw new Error(`Expected 200, got ${response.status}: ${response.text}`);
  return response.body;
}
