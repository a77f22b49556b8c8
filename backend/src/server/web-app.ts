import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../support/refusal';
import type { Settings } from '../support/settings';

/** With these two files, a phone opens invitation links in the app when it is installed. */
function registerAppLinks(app: FastifyInstance, { iosAppId, androidApp }: Settings): void {
  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/join' }] }] },
    }));
  }
  if (androidApp) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: [androidApp.certificate],
        },
      },
    ]);
  }
}

const NOT_A_SCREEN = /^\/(v1|_expo|assets|\.well-known)(\/|$)/;

export async function webApp(
  app: FastifyInstance,
  { root, settings }: { root?: string; settings: Settings },
): Promise<void> {
  registerAppLinks(app, settings);
  const isBuilt = root !== undefined && existsSync(root);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const isHashed = /[0-9a-f]{32}/.test(path.slice(root.length));
        response.setHeader(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  // The app routes by itself, so any other address that a browser opens gets the same page.
  app.setNotFoundHandler((request, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url);
    if (isBuilt && isScreen) return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
}
