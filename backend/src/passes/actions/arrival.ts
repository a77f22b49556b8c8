import type { PassStatus } from '@estate-pass/contract';
import type { Work } from '../../platform/platform';
import { found } from '../../support/refusal';
import { findLinkedPass, LINK_TOKEN, tidy } from '../queries/link';
import { lockPass } from '../queries/passes';
import { announcePass, nextStatus, updatePass } from './passes';

/** Pressing again changes nothing: the host's ten minutes run from the first press. */
export async function arrive(work: Work, given: string): Promise<PassStatus> {
  const token = tidy(given);
  if (LINK_TOKEN.test(token)) await lockPass(work, 'link_token', token);
  const pass = found(await findLinkedPass(work, token));
  const status = nextStatus(pass, 'arrive', work.now);
  if (status !== pass.status) {
    await updatePass(work, pass.id, { status, arrived_at: work.now });
    announcePass(work, 'pass:arrived', pass);
  }
  return status;
}
