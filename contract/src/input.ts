import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import type { Translation } from './locales/en';

export type Cause = keyof Translation['cause'];

export interface FieldProblem {
  field: string;
  cause: Cause;
  limit?: number;
  /** Where the field is in an imported file. */
  line?: number;
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; problems: FieldProblem[] };

/** A yup message that carries a cause to translate, in place of English text. */
export const because = (cause: Cause, limit?: number) => (): Omit<FieldProblem, 'field'> => ({
  cause,
  limit,
});

function problemOf(error: ValidationError): FieldProblem {
  const field = error.path ?? '';
  const message: unknown = error.errors[0];
  if (typeof message === 'object') return { field, ...(message as Omit<FieldProblem, 'field'>) };
  const missing = ['required', 'optionality', 'nullable'].includes(error.type ?? '');
  return { field, cause: missing ? 'required' : 'wrong_type' };
}

/** Validates a form, request or command. Reports the first problem of each field. */
export function checkInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): Checked<InferType<Schema>> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return { ok: false, problems: [{ field: 'body', cause: 'not_object' }] };
  }
  // yup trips over undeclared keys such as "constructor", so it never sees them.
  const declared = Object.entries(input).filter(([key]) => Object.hasOwn(schema.fields, key));
  try {
    const value = schema.validateSync(Object.fromEntries(declared), {
      abortEarly: false,
      disableStackTrace: true,
    });
    return { ok: true, value };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const all = error.inner.map(problemOf);
    const problems = all.filter((one) => all.find(({ field }) => field === one.field) === one);
    return { ok: false, problems };
  }
}
