import {
  datesFor,
  translator,
  UTC,
  type Dates,
  type Language,
  type List,
  type Zone,
} from '@estate-pass/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { TFunction } from 'i18next';
import type { Actor } from '../accounts/queries/actors';
import { zoneNamed } from '../communities/zones';
import { field, refusalNotice, type Field } from '../pages/forms';
import { html, type Content, type Html } from '../pages/html';
import { languageOf, sendPage } from '../pages/layout';
import { RosterRefusal } from '../roster/problems';
import type { Refusal } from '../support/refusal';

export interface ConsolePage {
  title: string;
  content: Content;
}

interface FormSpec {
  action: string;
  submit: string;
  fields?: Field[];
  extra?: Content;
  look?: 'inline' | 'card stack';
  danger?: boolean;
}

const SECTIONS = [
  ['people', 'console.people'],
  ['import', 'console.import'],
  ['places', 'console.places'],
  ['claims', 'unit.claims'],
  ['requests', 'unit.requests'],
  ['inside', 'tab.inside'],
  ['log', 'console.log'],
] as const;

const STYLES = `
.wide{max-width:76rem;margin:auto}
header.wide{padding:16px 16px 0}
h2{font-size:1.125rem}
nav,.inline{display:flex;flex-flow:row wrap;align-items:end;gap:8px}
nav{gap:0;font-size:.875rem}
.inline input{width:11rem}
.top{align-items:center;justify-content:space-between}
nav a,.button{display:inline-block;padding:14px 10px;border-radius:12px;font-weight:600;text-decoration:none}
nav a[aria-current],.button{background:var(--card);box-shadow:inset 0 0 0 1px var(--accent)}
.inline button{background:none;color:var(--accent);box-shadow:inset 0 0 0 1px var(--accent)}
.columns{display:grid;grid-template-columns:repeat(auto-fit,minmax(min(18rem,100%),1fr));gap:16px;align-items:start}
.scroll{overflow-x:auto;padding:0}
table{width:100%;font-size:.875rem;border-collapse:collapse}
time{white-space:nowrap}
th,td{max-width:16rem;padding:12px 8px;text-align:start;vertical-align:top;overflow-wrap:break-word}
td{border-top:1px solid var(--hairline)}
fieldset{min-width:0;margin:0;padding:0;border:0}
legend{padding:0;font-weight:600}
ul{margin:0}
.tick{display:flex;gap:12px;align-items:center}
.tick input{flex:none;width:24px}
.text{white-space:pre-wrap}
@media print{
:root{color-scheme:light;--background:none;--card:none;--text:black;--muted:black;--hairline:gray}
header.wide,form,button{display:none}
main{display:block}
main>*{margin-bottom:12px}
.scroll{overflow:visible;border:0}
th,td{padding:4px 8px}
tr{break-inside:avoid}
h2{break-after:avoid}
}`;

// A second click would replace the page that shows a new code with one that says "already done".
const SUBMIT_ONCE = `
let sent = false;
addEventListener('pageshow', () => (sent = false));
addEventListener('submit', (event) => {
  if (event.target.method !== 'post') return;
  if (sent) event.preventDefault();
  sent = true;
  setTimeout(() => (sent = false), 5000);
});`;

const PRINT_BUTTON = `
const printing = document.getElementById('print');
if (printing) Object.assign(printing, { hidden: false, onclick: () => print() });`;

/** Draws the console for one request: its language, its CSRF token and its refused form, if any. */
export class View {
  readonly language: Language;
  readonly t: TFunction;
  readonly zone: Zone;
  readonly dates: Dates;
  readonly query: Record<string, string | undefined>;
  refusal?: Refusal;
  private token?: string;
  /** The fields that have shown their problems. */
  private readonly answered = new Set<string>();

  constructor(
    private readonly request: FastifyRequest,
    private readonly reply: FastifyReply,
    now: number,
    private readonly administrator?: Actor,
  ) {
    this.language = languageOf(request, administrator?.default_locale);
    this.t = translator(this.language);
    this.zone = administrator ? zoneNamed(administrator.time_zone) : UTC;
    this.dates = datesFor(this.language, this.zone, () => now);
    const texts = Object.entries(request.query as object).filter(
      ([, value]) => typeof value === 'string',
    );
    this.query = Object.fromEntries(texts);
  }

  /** Only the form that was refused gets its typed values and its problems back. */
  form({ action, submit, fields = [], extra, look = 'card stack', danger }: FormSpec): Html {
    const path = `/console/${action}`;
    const wasRefused = this.refusal && this.request.url === path;
    const state = wasRefused
      ? { t: this.t, values: this.request.body as Record<string, unknown>, refusal: this.refusal }
      : { t: this.t };
    if (wasRefused) for (const { name } of fields) this.answered.add(name);
    const upload =
      fields.some(({ type }) => type === 'file') && html`enctype="multipart/form-data"`;
    return html`<form method="post" action="${path}" class="${look}" ${upload}>
      <input type="hidden" name="_csrf" value="${(this.token ??= this.reply.generateCsrf())}" />
      ${fields.map((spec) => field(state, spec))} ${extra}
      <button ${danger && html`class="danger"`}>${submit}</button>
    </form>`;
  }

  filters(fields: Field[], buttons: Content): Html {
    const state = {
      t: this.t,
      values: this.query,
      refusal: this.request.method === 'GET' ? this.refusal : undefined,
    };
    if (state.refusal) for (const { name } of fields) this.answered.add(name);
    return html`<form class="inline" action="${this.sectionPath()}">
      ${fields.map((spec) => field(state, { ...spec, optional: true }))} ${buttons}
    </form>`;
  }

  table(headings: string[], rows: Content[][]): Html {
    if (rows.length === 0)
      return html`<p class="muted">
        ${this.t(this.query.q ? 'gate.noMatch' : 'console.nothing')}
      </p>`;
    return html`<div class="card scroll" tabindex="0">
      <table>
        <thead>
          <tr>
            ${headings.map((heading) => html`<th class="label" scope="col">${heading}</th>`)}
          </tr>
        </thead>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </table>
    </div>`;
  }

  nextPage({ next_cursor: cursor }: List<unknown>): Content {
    const query =
      cursor && new URLSearchParams({ ...(this.query as Record<string, string>), cursor });
    return (
      query &&
      html`<p>
        <a class="button" href="${this.sectionPath()}?${query.toString()}"
          >${this.t('common.showMore')}</a
        >
      </p>`
    );
  }

  send({ title, content }: ConsolePage): FastifyReply {
    const { t, administrator, refusal } = this;
    const unshown = refusal?.details?.fields?.filter(
      (problem) => !this.answered.has(problem.field) && !(refusal instanceof RosterRefusal),
    );
    const body = html`${administrator && this.header(administrator)}
      <main class="${administrator ? 'wide' : 'narrow'}">
        <h1>${title}</h1>
        ${refusalNotice({ t, refusal }, unshown)} ${content}
      </main>`;
    const fullTitle = `${title} · ${administrator?.community_name ?? t('console.title')}`;
    return sendPage(this.reply, {
      language: this.language,
      title: fullTitle,
      body,
      styles: STYLES,
      script: SUBMIT_ONCE + PRINT_BUTTON,
    });
  }

  private sectionPath(): string {
    return this.request.url.split(/[/?]/, 3).join('/');
  }

  private header({ community_name, display_name }: Actor): Html {
    const links = SECTIONS.map(([name, label]) => {
      const path = `/console/${name}`;
      return html`<a href="${path}" ${path === this.sectionPath() && html`aria-current="page"`}
        >${this.t(label)}</a
      >`;
    });
    return html`<header class="wide stack">
      <div class="inline top">
        <p class="muted">
          ${this.t('gate.signedInAs', { community: community_name, name: display_name })}
        </p>
        ${this.form({ action: 'sign-out', submit: this.t('settings.signOut'), look: 'inline' })}
      </div>
      <nav>${links}</nav>
    </header>`;
  }
}

export const tickBox = (name: string, label: string, required = false): Html =>
  html`<label class="tick"
    ><input type="checkbox" name="${name}" ${required && 'required'} />${label}</label
  >`;
