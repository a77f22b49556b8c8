import {
  causeText,
  checkInput,
  errorText,
  translator,
  type ApiError,
  type Cause,
  type ErrorCode,
  type ErrorDetails,
  type FieldProblem,
} from '@estate-pass/contract';
import type { AnyObjectSchema, InferType } from 'yup';

const english = translator('en');

function describe(code: ErrorCode, details?: ErrorDetails): string {
  const fields = details?.fields?.map(
    (problem) => `${problem.field}: ${causeText(english, problem)}`,
  );
  return fields?.join(' ') ?? errorText(english, { code, details });
}

/** An expected "no". Throwing one rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
    message = describe(code, details),
  ) {
    super(message);
  }

  toJSON(): ApiError {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** A refusal whose writes stand, such as the count of a wrong PIN. */
export class RecordedRefusal extends Refusal {}

export const invalidFields = (fields: FieldProblem[]): Refusal =>
  new Refusal('invalid_input', { fields });

export const invalidField = (field: string, cause: Cause): Refusal =>
  invalidFields([{ field, cause }]);

export function valid<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  const checked = checkInput(schema, input);
  if (!checked.ok) throw invalidFields(checked.problems);
  return checked.value;
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
