import type { TFunction } from 'i18next';
import type { GateEvent, GateStep } from './schemas/events';

type Titled = Pick<GateEvent, 'kind' | 'turned_away' | 'unseen'> &
  Partial<Pick<GateEvent, 'undoes'>>;

/** What happened, in the words that the app, the visitor's page and the console all use. */
export function eventTitle(t: TFunction, { kind, undoes, turned_away, unseen }: Titled): string {
  if (undoes) return t(`event.undo.${undoes}`);
  return t(turned_away ? 'event.turnedAway' : unseen ? 'event.unseen' : `event.${kind}`);
}

const wasEnteredAfterwards = ({ at, happened_at }: GateStep): boolean =>
  happened_at !== null && happened_at !== at;

/** What a reader must know beside the title. `moment` words the time of recording. */
export function eventMarks(
  t: TFunction,
  event: GateStep,
  moment: (at: string) => string,
): string[] {
  const marks = [
    event.undone && t('event.undone'),
    event.early && t('event.early'),
    event.unanswered && t('event.unanswered'),
    wasEnteredAfterwards(event) && t('event.afterwards', { time: moment(event.at) }),
    event.unseen && t('event.closedAt', { time: moment(event.at) }),
  ];
  return marks.filter((mark) => mark !== false);
}
