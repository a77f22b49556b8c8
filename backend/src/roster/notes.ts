import { labelParts } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import type { RosterPlan } from './actions';
import type { Roster } from './entries';

/** They are not merged, since a wrong guess would put strangers in one household. */
export function lookAlikeUnits({ oldUnits, newUnits }: RosterPlan): string[] {
  const groups = new Map(newUnits.map(({ label }) => [labelParts(label), [] as string[]]));
  for (const { label } of [...oldUnits, ...newUnits]) groups.get(labelParts(label))?.push(label);
  return [...groups.values()]
    .filter(({ length }) => length > 1)
    .map((labels) => labels.join(' · '));
}

export function skippedLines(t: TFunction, { repeats }: Roster, { known }: RosterPlan): string[] {
  const skipped = [
    ...repeats.map((entry) => ({ ...entry, why: t('cause.repeated') })),
    ...known.map(({ entry, account }) => ({
      ...entry,
      why: t(account.status === 'closed' ? 'roster.closed' : 'roster.known'),
    })),
  ];
  return skipped
    .sort((a, b) => a.line - b.line)
    .map(
      ({ line, name, email, why }) => `${t('roster.line', { line })}: ${name} · ${email} · ${why}`,
    );
}
