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
import { personInput, placeProblems } from '../accounts/actions/invitations';
import { inSlices } from '../support/turns';
import type { Cells } from './columns';
import { readSheet, type Sheet } from './sheet';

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
  /** Rows that only say again what an earlier one said. */
  repeats: Entry[];
  problems: FieldProblem[];
}

const ROLE_NAMED = new Map(
  Object.values(translations).flatMap(({ role }) =>
    ROLES.map((one) => [searchForm(role[one]), one]),
  ),
);

const entryInput = personInput.shape({
  email: fields
    .email()
    .matches(/@.+\../, { message: because('not_an_email'), excludeEmptyString: true }),
  role: fields.requiredText().oneOf(ROLES, because('not_a_role')),
  unit: fields.optionalText().default(null),
  gate: fields.optionalText().default(null),
});

function entryOf(line: number, cells: Cells): Entry | FieldProblem[] {
  const checked = checkInput(entryInput, {
    ...cells,
    role: ROLE_NAMED.get(searchForm(cells.role)) ?? cells.role,
  });
  const problems = checked.ok ? placeProblems(checked.value) : checked.problems;
  return checked.ok && problems.length === 0
    ? { ...checked.value, line }
    : problems.map((problem) => ({ ...problem, line }));
}

const sameDetails = (a: Entry, b: Entry): boolean =>
  a.name === b.name && a.role === b.role && a.unit === b.unit && a.gate === b.gate;

/** Rows that need a column which the file lacks get one message between them. */
function withMissingColumns(
  problems: FieldProblem[],
  { line, places }: Sheet['header'],
): FieldProblem[] {
  const missing = (['unit', 'gate'] as const).filter(
    (column) => !places[column] && problems.some(({ field }) => field === column),
  );
  return [
    ...missing.map((field) => ({ field, line, cause: 'missing_column' as const })),
    ...problems.filter(({ field }) => !missing.some((column) => column === field)),
  ];
}

export async function readRoster(bytes: Uint8Array): Promise<Roster> {
  const { header, rows, problems } = await readSheet(bytes);
  const repeats: Entry[] = [];
  const byEmail = new Map<string, Entry>();
  await inSlices(rows, ({ line, cells }) => {
    const entry = entryOf(line, cells);
    if (Array.isArray(entry)) return void problems.push(...entry);
    const earlier = byEmail.get(entry.email);
    if (!earlier) byEmail.set(entry.email, entry);
    else if (sameDetails(earlier, entry)) repeats.push(entry);
    else problems.push({ line, field: 'email', cause: 'repeated' });
  });
  return {
    entries: [...byEmail.values()],
    repeats,
    problems: withMissingColumns(problems, header),
  };
}
