import { addAdministrator } from '../src/people/actions/lifecycle';
import { PASSWORD } from './client';

/** A browser without scripts: it keeps cookies and sends the last page's hidden fields. */
export function consoleClient(baseUrl) {
  const cookies = new Map();
  let csrf = '';
  let listed = '';
  const cookieHeader = () => [...cookies].map((pair) => pair.join('=')).join('; ');

  async function send(path, { headers, ...init } = {}) {
    const response = await fetch(`${baseUrl}/console/${path}`, {
      ...init,
      redirect: 'manual',
      headers: { cookie: cookieHeader(), ...headers },
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(...line.split(';')[0].split('='));
    const text = await response.text();
    csrf = /name="_csrf" value="([^"]+)"/.exec(text)?.[1] ?? csrf;
    listed = /name="listed" value="([^"]+)"/.exec(text)?.[1] ?? listed;
    return {
      status: response.status,
      headers: response.headers,
      location: response.headers.get('location'),
      text,
    };
  }

  return {
    cookies,
    cookieHeader,
    get: send,
    post: (path, fields = {}, headers = {}) =>
      send(path, {
        method: 'POST',
        headers,
        body: new URLSearchParams({ _csrf: csrf, listed, ...fields }),
      }),
    upload(content) {
      const body = new FormData();
      body.set('_csrf', csrf);
      body.set('roster', new Blob([content]), 'roster.csv');
      return send('import/preview', { method: 'POST', body });
    },
  };
}

export async function joinConsole(baseUrl, link) {
  const client = consoleClient(baseUrl);
  const code = new URL(link).searchParams.get('code');
  await client.get(`join?code=${code}`);
  await client.post('join', { code, password: PASSWORD, repeat: PASSWORD });
  return client;
}

export async function addConsoleUser(server, estate) {
  const email = `dana.${estate.id}@example.com`;
  const { link } = await estate.act(addAdministrator, { name: 'Dana Cole', email });
  return { ...(await joinConsole(server.url, link)), email };
}
