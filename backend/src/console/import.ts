import { LIMITS } from '@estate-pass/contract';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyInstance } from 'fastify';
import { html, type Content } from '../pages/html';
import type { Platform } from '../platform/platform';
import { invitationsCsv, prepareImport, type RosterInvitation } from '../roster/actions';
import { readRoster, type Roster } from '../roster/entries';
import { lookAlikeUnits, skippedLines } from '../roster/notes';
import { fileRefusal, RosterRefusal } from '../roster/problems';
import { notYetJoined, planImport } from '../roster/queries';
import { tooLarge } from '../roster/sheet';
import { LONG_WAIT, Patience } from '../support/patience';
import { Refusal } from '../support/refusal';
import { describeOccupant } from './household-question';
import { ConsoleRoutes, type Screen } from './routes';
import { tickBox } from './view';

// The previewed file comes back in the form, as base64, so the server keeps nothing in between.
const CONFIRMATION_BYTES = Math.ceil((LIMITS.rosterBytes * 4) / 3 / 1024 + 1) * 1024;

const SAMPLE = `unit,name,email,role,gate
B-12,Ana Reis,ana@example.com,resident,
,Sam Okoro,sam@example.com,guard,North Gate`;

const uploadScreen: Screen = async ({ view }) => {
  const { t, refusal } = view;
  const problems = refusal instanceof RosterRefusal ? refusal.lines(t) : [];
  return {
    title: t('console.import'),
    content: [
      problems.length > 0 &&
        html`<div class="card">
          <p>${t('roster.refused')}</p>
          <ul>
            ${problems.map((line) => html`<li>${line}</li>`)}
          </ul>
        </div>`,
      html`<p>${t('console.importHelp')}</p>`,
      html`<pre class="card text">${SAMPLE}</pre>`,
      view.form({
        action: 'import/preview',
        submit: t('console.preview'),
        fields: [{ name: 'roster', label: t('console.file'), type: 'file' }],
      }),
    ],
  };
};

const listed = (tone: 'wait' | 'info', heading: string, lines: string[]): Content =>
  lines.length > 0 &&
  html`<div class="card stack">
    <p class="notice ${tone}">${heading}</p>
    <ul>
      ${lines.map((line) => html`<li>${line}</li>`)}
    </ul>
  </div>`;

const previewScreen =
  (file: Buffer, roster: Roster): Screen =>
  async ({ work, by, view }) => {
    const { t } = view;
    const plan = await planImport(work, by.communityId, roster);
    const number = notYetJoined(plan).length;
    const housemates = plan.housemates.map(
      (occupant) => `${occupant.unit}: ${describeOccupant(t, occupant)}`,
    );
    const counts = { newPeople: plan.newPeople, newUnits: plan.newUnits, known: plan.known };
    const extra = html`<dl>
        ${(['newPeople', 'newUnits', 'known'] as const).map(
          (key) =>
            html`<dt>${t(`console.${key}`)}</dt>
              <dd>${counts[key].length}</dd>`,
        )}
      </dl>
      <input type="hidden" name="roster" value="${file.toString('base64url')}" />
      ${number > 0 && tickBox('renew', t('console.renew', { number }))}`;
    const rows = plan.newPeople
      .slice(0, LIMITS.pageSize)
      .map(({ name, email, role, unit, gate }) => [name, email, t(`role.${role}`), unit ?? gate]);
    return {
      title: t('console.preview'),
      content: [
        html`<p class="notice info">${t('console.notYetSaved')}</p>`,
        listed('wait', t('move.rosterNote'), housemates),
        listed('wait', t('roster.lookAlike'), await lookAlikeUnits(plan)),
        view.form({ action: 'import', submit: t('console.importNow'), extra }),
        rows.length < plan.newPeople.length &&
          html`<p>
            ${t('roster.firstRows', { shown: rows.length, total: plan.newPeople.length })}
          </p>`,
        rows.length > 0 &&
          view.table(
            [t('field.name'), t('field.email'), t('console.role'), t('console.place')],
            rows,
          ),
        listed('info', t('roster.skipped'), skippedLines(t, roster, plan)),
      ],
    };
  };

/** Codes are stored hashed, so this page is the only place that the file can come from. */
const doneScreen =
  (invitations: RosterInvitation[]): Screen =>
  async ({ view: { t } }) => {
    const file = `data:text/csv;base64,${Buffer.from(await invitationsCsv(invitations)).toString('base64')}`;
    return {
      title: t('console.imported', { count: invitations.length }),
      content:
        invitations.length > 0 &&
        html`<p class="notice wait">${t('console.shownOnce')}</p>
          <p>
            <a class="button" download="invitations.csv" href="${file}">${t('console.download')}</a>
          </p>`,
    };
  };

/** A plugin of its own, so that no other form accepts uploads. */
export async function rosterImport(
  app: FastifyInstance,
  { platform }: { platform: Platform },
): Promise<void> {
  const routes = new ConsoleRoutes(app, platform);
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: LIMITS.rosterBytes, files: 1, fields: 4, fieldSize: 1024 },
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE')
      return routes.show(uploadScreen, request, reply, tooLarge());
    // The multipart parser's own errors carry no code or status.
    throw !error.code && request.isMultipart() ? new Refusal('invalid_request') : error;
  });
  routes.page('/import', uploadScreen);

  routes.submission('/import/preview', uploadScreen, async (request) => {
    const { roster: file } = request.body as { roster?: unknown };
    if (!Buffer.isBuffer(file)) throw fileRefusal({ cause: 'required' });
    return previewScreen(file, await readRoster(file));
  });

  routes.submission(
    '/import',
    uploadScreen,
    async (request, reply) => {
      const { roster: encoded, renew } = request.body as { roster?: unknown; renew?: unknown };
      const roster = await readRoster(Buffer.from(String(encoded), 'base64url'));
      const { invitations, save } = await platform.read(async (work) => {
        const { by } = await routes.open(work, request, reply);
        return prepareImport(
          work,
          by,
          await planImport(work, by.communityId, roster),
          Boolean(renew),
        );
      }, new Patience(LONG_WAIT));
      return routes.once(request, reply, ({ work }) =>
        save(work).then(() => doneScreen(invitations)),
      );
    },
    { bodyLimit: CONFIRMATION_BYTES },
  );
}
