import { labelParts } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { inSlices } from '../support/turns';
import type { Roster } from './entries';
import type { RosterPlan } from './queries';

/** They are not merged, since a wrong guess would put strangers in one household. */
export async function lookAlikeUnits({ oldUnits, newUnits }: RosterPlan): Promise<string[]> {
  const groups = new Map<string, string[]>();
  await inSlices(newUnits, ({ label }) => {
    const key = labelParts(label);
    groups.set(key, [...(groups.get(key) ?? []), label]);
  });
  await inSlices(oldUnits, ({ label }) => groups.get(labelParts(label))?.unshift(label));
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
