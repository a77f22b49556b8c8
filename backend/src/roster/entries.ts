import { setImmediate } from 'node:timers/promises';
import {
  because,
  checkInput,
  fields,
  ROLES,
  searchForm,
  translations,
  type FieldProblem,
  type Role,
} from '@estate-pass/contract';
import { personInput } from '../accounts/invitations';
import { inBatches } from '../platform/batches';
import { readSheet, type Cells } from './sheet';

export interface Entry {
  line: number;
  name: string;
  email: string;
  role: Role;
  unit: string | null;
  gate: string | null;
}

/** The rows that make sense by themselves, and the problems of the rest. */
export interface Roster {
  entries: Entry[];
  problems: FieldProblem[];
}

const ROLE_NAMED = new Map(
  Object.values(translations).flatMap(({ role }) =>
    ROLES.map((one) => [searchForm(role[one]), one]),
  ),
);

const entryInput = personInput.shape({
  role: fields.requiredText().oneOf(ROLES, because('not_a_role')),
  unit: fields.optionalText().default(null),
  gate: fields.optionalText().default(null),
});

function entryOf(line: number, cells: Cells): Entry | FieldProblem[] {
  const checked = checkInput(entryInput, {
    ...cells,
    role: ROLE_NAMED.get(searchForm(cells.role)) ?? cells.role,
  });
  if (!checked.ok) return checked.problems.map((problem) => ({ ...problem, line }));
  const entry = { ...checked.value, line };
  const [needed, other] =
    entry.role === 'resident' ? (['unit', 'gate'] as const) : (['gate', 'unit'] as const);
  if (!entry[needed]) return [{ line, field: needed, cause: 'required' }];
  return entry[other] ? [{ line, field: other, cause: 'not_for_role' }] : entry;
}

const sameDetails = (a: Entry, b: Entry): boolean =>
  a.name === b.name && a.role === b.role && a.unit === b.unit && a.gate === b.gate;

export async function readRoster(bytes: Uint8Array): Promise<Roster> {
  const { rows, problems } = readSheet(bytes);
  const byEmail = new Map<string, Entry>();
  for (const batch of inBatches(rows, 250)) {
    // Lets check-ins through while a long file is checked.
    await setImmediate();
    for (const { line, cells } of batch) {
      const entry = entryOf(line, cells);
      if (Array.isArray(entry)) {
        problems.push(...entry);
        continue;
      }
      const earlier = byEmail.get(entry.email);
      if (!earlier) byEmail.set(entry.email, entry);
      else if (!sameDetails(earlier, entry))
        problems.push({ line, field: 'email', cause: 'repeated' });
    }
  }
  return { entries: [...byEmail.values()], problems };
}
