import type { Visit } from '@estate-pass/contract';
import { gatesOf } from '../communities/queries';
import { everyoneInside } from '../gate/queries/inside';
import { html } from '../pages/html';
import type { ConsoleRoutes, Screen } from './routes';

const peopleIn = (visits: Visit[]): number =>
  visits.reduce((count, visit) => count + visit.party_size, 0);

/** One page, however long, since it is printed for a roll call. */
const insideScreen: Screen = async ({ work, by, view, administrator }) => {
  const { t, dates } = view;
  const visits = await everyoneInside(work, by.communityId);
  const headings = [
    t('field.visitor_name'),
    t('fact.party'),
    t('field.unit_id'),
    t('fact.host'),
    t('fact.plate'),
    t('fact.entered'),
  ];
  const cellsOf = (visit: Visit) => [
    visit.visitor_name ?? t('common.formerVisitor'),
    visit.party_size,
    visit.unit_label,
    visit.kind === 'walk_up' ? t('event.walk_up') : (visit.host_name ?? t('common.formerResident')),
    visit.plate,
    [
      dates.moment(visit.entered_at),
      work.now > Date.parse(visit.due_at) && ` · ${t('gate.overdue')}`,
    ],
  ];
  const sections = (await gatesOf(work, by.communityId)).map(({ id, name }) => {
    const entered = visits.filter((visit) => visit.gate_id === id);
    return (
      entered.length > 0 && [
        html`<h2>${name} · ${t('common.people', { count: peopleIn(entered) })}</h2>`,
        view.table(headings, entered.map(cellsOf)),
      ]
    );
  });
  const time = `${dates.date(work.now)} ${dates.time(work.now)}`;
  const { community_name: community, time_zone: zone } = administrator;
  return {
    title: t('gate.insideTitle', { count: peopleIn(visits) }),
    content: [
      html`<div class="inline top">
        <p>
          ${community} · ${t('common.parties', { count: visits.length })} ·
          ${t('console.asOf', { time, zone })}
        </p>
        <button id="print" hidden>${t('console.print')}</button>
      </div>`,
      visits.length === 0 ? html`<p class="muted">${t('gate.noneInside')}</p>` : sections,
    ],
  };
};

export function addInside(routes: ConsoleRoutes): void {
  routes.page('/inside', insideScreen);
}
