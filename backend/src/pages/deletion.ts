import { deletionInput, ROLES, signInInput, translator } from '@estate-pass/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { deleteResident } from '../accounts/deletion';
import { withPassword } from '../accounts/sign-in';
import { withStatus } from '../http/errors';
import type { Platform } from '../platform/platform';
import { Refusal, valid } from '../platform/refusal';
import { credentialFields, field, refusalNotice } from './forms';
import { html } from './html';
import { languageOf, sendPage } from './layout';

const PATH = '/delete-account';
const deletionForm = signInInput.concat(deletionInput);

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

export async function deletionPage(
  app: FastifyInstance,
  { platform }: { platform: Platform },
): Promise<void> {
  app.get(PATH, (request, reply) => show(request, reply));

  app.post(PATH, async (request, reply) => {
    try {
      const entrance = { address: request.ip, roles: ROLES };
      await withPassword(
        platform,
        entrance,
        valid(deletionForm, request.body ?? {}),
        (work, account) => {
          if (account.role !== 'resident') throw new Refusal('forbidden');
          return deleteResident(work, account);
        },
      );
      return show(request, reply, 'deleted');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return show(request, withStatus(reply, error, platform.clock()), error);
    }
  });
}
