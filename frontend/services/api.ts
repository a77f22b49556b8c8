import {
  DAY,
  routes,
  SECOND,
  SERVER_TIME_HEADER,
  type ApiError,
  type ErrorDetails,
  type InputOf,
  type ReplyOf,
  type Route,
  type RouteName,
} from '@estate-pass/contract';
import { serverNow, setClockOffset } from './clock';
import { urgently } from './right-of-way';
import { serverUrl } from './server-address';

const GIVE_UP_AFTER = 5 * SECOND;
const LONGEST_HONEST_LEAP = 30 * DAY;

export interface Failure {
  code: ApiError['code'] | 'no_connection' | 'no_server' | 'joined_already';
  details?: ErrorDetails;
}

export type Outcome<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };

interface Caller {
  token: string;
  onConnection(isOnline: boolean): void;
  onSignedOut(wasDeleted: boolean): void;
}

let caller: Caller | null = null;

export function setCaller(next: Caller | null): void {
  caller = next;
}

const NO_CONNECTION = { ok: false, failure: { code: 'no_connection' } } as const;

/** After these, nobody knows whether the server saved the write. */
export const leavesDoubt = ({ code }: Failure): boolean =>
  code === 'no_connection' || code === 'internal';

async function watchBytes(response: Response, onBytes: () => void): Promise<void> {
  const reader = response.clone().body?.getReader();
  while (reader && !(await reader.read()).done) onBytes();
}

async function exchange(
  route: Route,
  { id = '', body, cursor }: { id?: string; body?: object; cursor?: string | null },
  headers: Record<string, string>,
): Promise<Outcome<unknown>> {
  if (!serverUrl()) return { ok: false, failure: { code: 'no_server' } };
  const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
  const url = serverUrl() + route.path.replace(':id', encodeURIComponent(id)) + query;
  const abort = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => abort.abort(), GIVE_UP_AFTER);
  }
  restartTimer();
  try {
    const response = await fetch(url, {
      method: route.method,
      headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
      signal: abort.signal,
    });
    // Without our header it came from a proxy or a captive portal, whatever its status.
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTime) return NO_CONNECTION;
    const hasLeapt = serverTime > serverNow() + LONGEST_HONEST_LEAP;
    const offset = serverTime - Date.now();
    // A list may take as long as it needs, while its bytes keep coming.
    const watching = route.method === 'GET' && watchBytes(response, restartTimer);
    const [json]: unknown[] = await Promise.all([response.json(), watching]);
    const { error } = json as { error?: ApiError };
    // The session will be good again once the server's clock has been put right.
    if (hasLeapt && error?.details?.expired) return NO_CONNECTION;
    setClockOffset(offset);
    if (!error) return { ok: true, value: json };
    return error.code === 'unavailable' ? NO_CONNECTION : { ok: false, failure: error };
  } catch {
    return NO_CONNECTION;
  } finally {
    clearTimeout(timer);
  }
}

/** The app's one way to the network. It tries once, and never throws. */
export async function request<Name extends RouteName>(
  name: Name,
  input: InputOf<Name> & object,
  { key, attempt }: { key?: string; attempt?: string } = {},
): Promise<Outcome<ReplyOf<Name>>> {
  const route: Route = routes[name];
  const sentAs = route.role === 'public' ? null : caller;
  const reply = exchange(route, input, {
    ...(sentAs && { authorization: `Bearer ${sentAs.token}` }),
    ...(key && { 'idempotency-key': key }),
    ...(attempt && { 'idempotency-attempt': attempt }),
  });
  const outcome = await (route.method === 'GET' ? reply : urgently(reply));
  if (sentAs) {
    // A reply for someone who has since signed out must not reach the next person's screen.
    if (sentAs !== caller) return { ok: false, failure: { code: 'unauthenticated' } };
    sentAs.onConnection(outcome !== NO_CONNECTION);
    if (!outcome.ok && outcome.failure.code === 'unauthenticated')
      sentAs.onSignedOut(outcome.failure.details?.deleted === true);
  }
  return outcome as Outcome<ReplyOf<Name>>;
}
