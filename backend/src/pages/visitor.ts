import {
  datesFor,
  decidePass,
  EARLY_ALLOWANCE,
  eventMarks,
  eventTitle,
  HOST_ANSWER_TIME,
  hostWaitLeft,
  isCurrent,
  statusAt,
  translator,
  UNDO_TIME,
  type Dates,
  type Language,
  type PassStatus,
} from '@estate-pass/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { zoneNamed } from '../communities/zones';
import { jsonErrors, withStatus } from '../http/errors';
import { arrive } from '../passes/actions/arrival';
import { readLinkedPass, type LinkedPass } from '../passes/queries/link';
import type { Platform } from '../platform/platform';
import { Refusal } from '../support/refusal';
import { html, type Html } from './html';
import { languageOf, sendPage, type Page } from './layout';

type LinkRequest = FastifyRequest<{ Params: { token: string } }>;

const TONES = {
  arrived_pending: 'wait',
  approved: 'go',
  inside: 'go',
  denied: 'stop',
  cancelled: 'stop',
  expired: 'stop',
  departed: 'info',
} as const;

// Keeps the page small, however often a visitor is turned away.
const LISTED_EVENTS = 8;

const STYLES = `
.pin{font-size:2.75rem;font-weight:700;letter-spacing:.06em;font-variant-numeric:tabular-nums}
dd .muted{font-weight:400}
#notices{margin-top:auto}
button{min-height:56px;letter-spacing:.04em;text-transform:uppercase}`;

// Swaps only the parts that changed, so that a finger or a screen reader is not disturbed. Arrived
// is sent from here too, since a form that fails would replace the page and its PIN.
const FOLLOW_SCRIPT = `
const part = (id) => document.getElementById(id);
let latest = 0;
async function load(address, method) {
  const turn = ++latest;
  const reply = await fetch(address, { method, headers: { accept: 'text/html' }, signal: AbortSignal.timeout?.(5000) });
  const next = new DOMParser().parseFromString(await reply.text(), 'text/html');
  if (next.getElementById('unknown')) return location.reload();
  const markups = ['pass', 'state'].map((id) => [id, next.getElementById(id).innerHTML]);
  if (turn !== latest) return true;
  for (const [id, markup] of markups) if (part(id).innerHTML !== markup) part(id).innerHTML = markup;
  part('offline').hidden = true;
  if (!document.forms[0]) part('unsent').hidden = true;
  return next.querySelector('[data-follow]');
}
addEventListener('submit', (event) => {
  event.preventDefault();
  part('unsent').hidden = true;
  load(event.target.action, 'POST').catch(() => (part('unsent').hidden = !document.forms[0]));
});
(function follow() {
  setTimeout(() => load(document.querySelector('main').dataset.follow).then(
    (isLive) => isLive && follow(),
    () => ((part('offline').hidden = false), follow()),
  ), 3000);
})();`;

const datesOf = (pass: LinkedPass, language: Language, now: number): Dates =>
  datesFor(language, zoneNamed(pass.time_zone), () => now);

function waitingAdvice(pass: LinkedPass, language: Language, now: number): Html {
  const t = translator(language);
  const time = datesOf(pass, language, now).moment((pass.arrived_at ?? now) + HOST_ANSWER_TIME);
  const isOver = hostWaitLeft(pass, now) === 0;
  return html`<p>${isOver ? t('visitor.unanswered') : t('visitor.guardDecidesAt', { time })}</p>`;
}

function stateOf(pass: LinkedPass, status: PassStatus, language: Language, now: number): Html {
  const t = translator(language);
  if (status !== 'expected') {
    return html`<p class="notice ${TONES[status]}">${t(`visitor.status.${status}`)}</p>
      ${status === 'arrived_pending' && waitingAdvice(pass, language, now)}`;
  }
  const decision = decidePass(pass, 'arrive', now);
  const opening = datesOf(pass, language, now).moment(pass.window_start - EARLY_ALLOWANCE);
  const closed =
    !decision.ok && decision.refusal === 'too_early'
      ? t('visitor.opensAt', { time: opening })
      : t('visitor.late');
  return html`<form method="post" action="/p/${pass.link_token}/arrive">
    <button ${!decision.ok && 'disabled'}>${t('visitor.arrived')}</button>
    <p class="muted">${decision.ok ? t('visitor.arrivedHint') : closed}</p>
  </form>`;
}

function gateRecord(pass: LinkedPass, language: Language, now: number): Html {
  const t = translator(language);
  const { moment } = datesOf(pass, language, now);
  const lines = pass.events.slice(-LISTED_EVENTS).map((event) => {
    const facts = [event.happened_at && moment(event.happened_at), event.gate_name];
    const details = [...facts, ...eventMarks(t, event, moment)].filter(Boolean).join(' · ');
    const title = event.undone ? html`<s>${eventTitle(t, event)}</s>` : eventTitle(t, event);
    return html`<dd>${title}<br /><span class="muted">${details}</span></dd>`;
  });
  return html`${lines.length > 0 && [html`<dt>${t('visitor.atTheGate')}</dt>`, lines]}`;
}

function passPage(pass: LinkedPass, language: Language, now: number): Page {
  const t = translator(language);
  const status = statusAt(pass, now);
  const isLive = isCurrent(status);
  const mayBeUndone = pass.events.some(({ at }) => now < Date.parse(at) + UNDO_TIME);
  const follows = isLive || (status === 'departed' && mayBeUndone);
  const path = `/p/${pass.link_token}`;
  const window = datesOf(pass, language, now).window(pass.window_start, pass.window_end);
  return {
    language,
    title: `${t('visitor.title')} · ${pass.community_name}`,
    styles: STYLES,
    script: follows ? FOLLOW_SCRIPT : undefined,
    head:
      follows && html`<noscript><meta http-equiv="refresh" content="15; url=${path}" /></noscript>`,
    body: html`<main class="narrow" ${follows && html`data-follow="${path}"`}>
      <header class="centre">
        <h1>${pass.community_name}</h1>
        <p class="muted">${t('visitor.subtitle')}</p>
      </header>
      <div id="pass" class="stack">
        ${
          isLive &&
          html`<div class="card centre">
            <p class="label">${t('visitor.givePin')}</p>
            <p class="pin">${pass.pin}</p>
          </div>`
        }
        <dl>
          <dt>${t('fact.gate')}</dt>
          <dd>${pass.gate_name}</dd>
          <dt>${t('fact.hostUnit')}</dt>
          <dd>${pass.unit_label}</dd>
          <dt>${t('fact.window')}</dt>
          <dd>${window}</dd>
          ${gateRecord(pass, language, now)}
        </dl>
      </div>
      <div id="notices" class="stack">
        <p id="offline" class="notice wait" role="status" hidden>${t('visitor.offline')}</p>
        <p id="unsent" class="notice stop" role="alert" hidden>${t('visitor.notSent')}</p>
      </div>
      <div id="state" class="stack centre" aria-live="polite">
        ${stateOf(pass, status, language, now)}
      </div>
    </main>`,
  };
}

function unknownPage(language: Language): Page {
  const t = translator(language);
  return {
    language,
    title: t('visitor.title'),
    body: html`<main id="unknown" class="narrow centre">
      <h1>${t('visitor.unknown')}</h1>
      <p>${t('visitor.unknownHint')}</p>
    </main>`,
  };
}

export async function visitorPage(
  app: FastifyInstance,
  { platform }: { platform: Platform },
): Promise<void> {
  async function show(request: LinkRequest, reply: FastifyReply): Promise<FastifyReply> {
    const pass = await platform.read((work) => readLinkedPass(work, request.params.token));
    if (!pass) return sendPage(reply.code(404), unknownPage(languageOf(request)));
    return sendPage(
      reply,
      passPage(pass, languageOf(request, pass.default_locale), platform.clock()),
    );
  }

  app.get('/p/:token', show);

  app.post('/p/:token/arrive', async (request: LinkRequest, reply) => {
    const isBrowser = request.headers.accept?.includes('text/html');
    try {
      const status = await platform.write((work) => arrive(work, request.params.token));
      return isBrowser ? reply.redirect(`/p/${request.params.token}`, 303) : { status };
    } catch (error) {
      if (!isBrowser) jsonErrors(platform)(error, request, reply);
      else if (error instanceof Refusal)
        await show(request, withStatus(reply, error, platform.clock()));
      else throw error;
      return reply;
    }
  });
}
