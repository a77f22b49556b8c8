import { errorText, translator } from '@estate-pass/contract';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { adminConsole } from '../console/console';
import { refusalFor, withStatus } from '../http/errors';
import { deletionPage } from '../pages/deletion';
import { html } from '../pages/html';
import { languageOf, sendPage } from '../pages/layout';
import { visitorPage } from '../pages/visitor';
import type { Platform } from '../platform/platform';

export async function pages(
  app: FastifyInstance,
  { platform }: { platform: Platform },
): Promise<void> {
  await app.register(formBody);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      vary: 'accept-language',
    });
  });
  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(platform, error, request);
    const language = languageOf(request);
    const t = translator(language);
    const title = errorText(t, refusal);
    const start = /^\/(console|delete-account|p\/\w+)/.exec(request.url)?.[0] ?? '/';
    const body = html`<main class="narrow centre">
      <h1>${title}</h1>
      <p><a href="${start}">${t('common.home')}</a></p>
    </main>`;
    return sendPage(withStatus(reply, refusal, platform.clock()), { language, title, body });
  });

  await app.register(visitorPage, { platform });
  await app.register(deletionPage, { platform });
  await app.register(adminConsole, { platform, prefix: '/console' });
}
