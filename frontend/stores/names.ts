import { i18n } from '@estate-pass/contract';

/** A null name belongs to a deleted resident, unless it is only withheld from this gate. */
export const visitorName = (party: { visitor_name?: string | null; withheld?: boolean }): string =>
  party.visitor_name ?? i18n.t(party.withheld ? 'event.withheld' : 'common.formerVisitor');
