import { resolve } from 'node:path';
import { boolean, number, object, string, ValidationError } from 'yup';

export interface Settings {
  port: number;
  host: string;
  /** Links are built on this, never on a request's Host header. */
  publicUrl: string;
  dataDir: string;
  databaseUrl?: string;
  trustProxy: boolean;
  rateLimitPerMinute: number;
  iosAppId?: string;
  androidApp?: { packageName: string; certificate: string };
}

/** A fault in the set-up, which the operator can mend from the message alone. */
export class SetupError extends Error {}

function whole(min: number, max: number) {
  const message = `\${path} must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function isOrigin(value: string | undefined): boolean {
  if (value === undefined) return true;
  const url = URL.parse(value);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

const environment = object({
  PORT: whole(0, 65535).default(8080),
  HOST: string().default('127.0.0.1'),
  PUBLIC_URL: string().test(
    'origin',
    'PUBLIC_URL must be an address with no path, such as https://gate.example.com',
    isOrigin,
  ),
  DATA_DIR: string().default('./data'),
  DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  TRUST_PROXY: boolean()
    .transform((cast, raw) => (raw === 'on' || raw === 'off' ? raw === 'on' : cast))
    .typeError('TRUST_PROXY must be on or off')
    .default(false),
  RATE_LIMIT_PER_MINUTE: whole(1, 1_000_000_000).default(600),
  IOS_APP_ID: string().matches(/^\w{10}\.[\w.-]+$/, 'IOS_APP_ID must be TEAMID.bundle.id'),
  ANDROID_PACKAGE: string().when('ANDROID_CERT_SHA256', ([certificate], field) =>
    certificate ? field.required('ANDROID_CERT_SHA256 needs ANDROID_PACKAGE') : field,
  ),
  ANDROID_CERT_SHA256: string().matches(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'ANDROID_CERT_SHA256 must be 32 pairs of capital hex digits joined by colons',
  ),
});

export function localUrl(host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(environment.fields).map((name) => [name, env[name] || undefined]);
  try {
    const set = environment.validateSync(Object.fromEntries(given), { abortEarly: false });
    return {
      port: set.PORT,
      host: set.HOST,
      publicUrl: set.PUBLIC_URL ? new URL(set.PUBLIC_URL).origin : localUrl(set.HOST, set.PORT),
      dataDir: resolve(set.DATA_DIR),
      databaseUrl: set.DATABASE_URL,
      trustProxy: set.TRUST_PROXY,
      rateLimitPerMinute: set.RATE_LIMIT_PER_MINUTE,
      iosAppId: set.IOS_APP_ID,
      androidApp:
        set.ANDROID_PACKAGE && set.ANDROID_CERT_SHA256
          ? { packageName: set.ANDROID_PACKAGE, certificate: set.ANDROID_CERT_SHA256 }
          : undefined,
    };
  } catch (error) {
    throw ValidationError.isError(error) ? new SetupError(error.errors.join('\n')) : error;
  }
}
