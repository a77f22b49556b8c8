import { holdsWords, LIMITS, searchWords } from '@estate-pass/contract';
import { addGate, addUnit, renameGate, renameUnit } from '../communities/actions';
import { gatesOf, unitsOf } from '../communities/queries';
import { setGateActive } from '../gate/actions/activation';
import { guardsOf } from '../gate/queries/guards';
import { html } from '../pages/html';
import type { PageContext, ConsoleRoutes, Screen } from './routes';
import { tickBox, type View } from './view';

/** Forms carry the search and the page along, so that the row is still there afterwards. */
function position({ query: { q, cursor } }: View): string {
  const query = new URLSearchParams({ ...(q && { q }), ...(cursor && { cursor }) }).toString();
  return query && `?${query}`;
}

const placesScreen: Screen = async ({ work, by, view, id: askedAbout }) => {
  const { t } = view;
  const words = searchWords(view.query.q ?? '');
  const units = (await unitsOf(work, by.communityId)).filter(({ search_text }) =>
    holdsWords(search_text, words),
  );
  const start = Math.max(0, Math.trunc(Number(view.query.cursor)) || 0);
  const end = start + LIMITS.pageSize;
  const oneField = (action: string, submit: string, name: string, label: string, value?: string) =>
    view.form({
      action: `places/${action}${position(view)}`,
      submit,
      look: 'inline',
      fields: [{ name, label, value }],
    });

  const guards = await guardsOf(work, by.communityId);
  const gateRows = (await gatesOf(work, by.communityId)).map(({ id, name, active }) => {
    const toggle = active ? 'deactivate' : 'activate';
    const names = guards.flatMap((guard) => (guard.gate_id === id ? guard.display_name : []));
    const action = `places/gates/${id}/${toggle}`;
    const isAsked = view.refusal?.code === 'gate_has_guards' && id === askedAbout;
    const extra =
      isAsked &&
      tickBox('confirmed', t('console.despiteGuards', { names: names.join(', ') }), true);
    return html`<div class="inline">
      ${oneField(`gates/${id}`, t('console.rename'), 'name', t(active ? 'field.gate_id' : 'console.inactive'), name)}
      ${view.form({ action, submit: t(`console.${toggle}`), look: 'inline', extra })}
    </div>`;
  });
  const unitRows = units
    .slice(start, end)
    .map(({ id, label }) =>
      oneField(`units/${id}`, t('console.rename'), 'label', t('field.unit_id'), label),
    );

  return {
    title: t('console.places'),
    content: html`<div class="columns">
      <section class="card stack">
        <h2>${t('console.gates')}</h2>
        ${oneField('gates', t('console.addGate'), 'name', t('console.newGate'))} ${gateRows}
      </section>
      <section class="card stack">
        <h2>${t('console.units')}</h2>
        ${oneField('units', t('console.addUnit'), 'label', t('console.newUnit'))}
        ${view.filters([{ name: 'q', label: t('gate.findUnit'), type: 'search' }], html`<button>${t('console.search')}</button>`)}
        ${unitRows}
        ${view.nextPage({ items: [], next_cursor: end < units.length ? String(end) : null })}
      </section>
    </div>`,
  };
};

const CHANGES: Record<string, (context: PageContext) => Promise<unknown>> = {
  gates: ({ work, by, body }) => addGate(work, by, body),
  'gates/:id': ({ work, by, id, body }) => renameGate(work, by, id, body),
  'gates/:id/activate': ({ work, by, id }) => setGateActive(work, by, id, { active: true }),
  'gates/:id/deactivate': ({ work, by, id, body }) =>
    setGateActive(work, by, id, { active: false, despiteGuards: Boolean(body.confirmed) }),
  units: ({ work, by, body }) => addUnit(work, by, body),
  'units/:id': ({ work, by, id, body }) => renameUnit(work, by, id, body),
};

export function addPlaces(routes: ConsoleRoutes): void {
  routes.page('/places', placesScreen);
  for (const [path, change] of Object.entries(CHANGES)) {
    routes.form(`/places/${path}`, placesScreen, async (context) => {
      await change(context);
      return `places${position(context.view)}`;
    });
  }
}
