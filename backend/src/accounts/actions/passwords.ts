import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { randomToken } from '../../support/ids';

// Two at a time, so that a burst of sign-ins leaves cores and pool threads for the gate.
const queue = pLimit(2);
let decoy: Promise<string> | undefined;

/** The library's default is argon2id at 19 MiB and two passes. NFKC evens out keyboards. */
export const hashPassword = (password: string): Promise<string> =>
  queue(() => hash(password.normalize('NFKC')));

/** With no stored hash this takes as long as a real check, so timing reveals no email. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  decoy ??= hashPassword(randomToken(32));
  const against = stored ?? (await decoy);
  return queue(() => verify(against, password.normalize('NFKC')));
}
