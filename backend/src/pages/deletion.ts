import { deletionInput, fields, ROLES, signInInput, translator } from '@estate-pass/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { openSession } from '../accounts/actions/sessions';
import { withPassword } from '../accounts/actions/sign-in';
import { whyEnded } from '../accounts/queries/sessions';
import { withStatus } from '../http/errors';
import { deleteResident } from '../people/actions/deletion';
import type { Platform } from '../platform/platform';
import { randomToken } from '../support/ids';
import { Refusal, valid } from '../support/refusal';
import { credentialFields, field, refusalNotice } from './forms';
import { html } from './html';
import { languageOf, sendPage } from './layout';

const PATH = '/delete-account';
const deletionForm = signInInput.concat(deletionInput).shape({ once: fields.optionalText() });

function show(
  request: FastifyRequest,
  reply: FastifyReply,
  outcome?: Refusal | 'deleted',
): FastifyReply {
  const language = languageOf(request);
  const t = translator(language);
  const form = {
    t,
    values: request.body as Record<string, unknown>,
    refusal: outcome === 'deleted' ? undefined : outcome,
  };
  const content =
    outcome === 'deleted'
      ? html`<p class="notice go" role="status">${t('deletion.done')}</p>`
      : html`<p>${t('deletion.warning')}</p>
          <form method="post" action="${PATH}">
            ${refusalNotice(form)} ${credentialFields(t).map((spec) => field(form, spec))}
            ${field(form, { name: 'confirmation', label: t('field.confirmation') })}
            <input type="hidden" name="once" value="${randomToken(32)}" />
            <button class="danger">${t('deletion.title')}</button>
          </form>
          <p class="muted">${t('settings.support')}</p>`;
  const title = t('deletion.title');
  return sendPage(reply, {
    language,
    title,
    body: html`<main class="narrow">
      <h1 class="centre">${title}</h1>
      ${content}
    </main>`,
  });
}

/** A second tap or a reload finds no account, so the form's own token says what became of it. */
async function deleteOnce(platform: Platform, request: FastifyRequest): Promise<void> {
  const { once, ...credentials } = valid(deletionForm, request.body ?? {});
  const token = `${once ?? randomToken(32)} ${credentials.email}`;
  try {
    const entrance = { address: request.ip, roles: ROLES };
    await withPassword(platform, entrance, credentials, async (work, account) => {
      await openSession(work, account, token);
      await deleteResident(work, account);
    });
  } catch (error) {
    if (!(await platform.read((work) => whyEnded(work, token)))?.deleted) throw error;
  }
}

export async function deletionPage(
  app: FastifyInstance,
  { platform }: { platform: Platform },
): Promise<void> {
  app.get(PATH, (request, reply) => show(request, reply));

  app.post(PATH, async (request, reply) => {
    try {
      await deleteOnce(platform, request);
      return show(request, reply, 'deleted');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return show(request, withStatus(reply, error, platform.clock()), error);
    }
  });
}
