import { isValid, parseISO } from 'date-fns';
import { array, boolean, number, object, string, type AnyObjectSchema, type Schema } from 'yup';
import { plainDigits } from '../digits';
import { because } from '../input';
import { LIMITS } from '../limits';

/** Turns yup's casting off: it would read the PIN 4217 as "4217", or "3" as a number. */
function uncast<Field extends Schema>(field: Field, tidy = (text: string): unknown => text): Field {
  // yup's own message would print the whole value, however large.
  return field
    .typeError(because('wrong_type'))
    .transform((_cast, raw) => (typeof raw === 'string' ? tidy(raw) : raw));
}

// Control codes would act on a terminal, and PostgreSQL cannot store NUL. The rest is broken text.
const UNSTORABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ufffd\p{Cs}]/u;

function text(max: number, tidy: (text: string) => string | null) {
  return uncast(string(), tidy)
    .max(max, because('too_long', max))
    .test('storable', because('bad_character'), (value) => !UNSTORABLE.test(value ?? ''));
}

export const requiredText = (max: number = LIMITS.shortText) =>
  text(max, (value) => value.trim()).required();

export const optionalText = (max: number = LIMITS.shortText) =>
  text(max, (value) => value.trim() || null).nullable();

export const choice = <Value extends string>(values: readonly Value[]) =>
  uncast(string<Value>()).oneOf(values, because('not_a_choice')).required();

export const flag = () => uncast(boolean());

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const recordId = () =>
  uncast(string())
    .required()
    .matches(UUID, { message: because('not_an_id'), excludeEmptyString: true });

export const email = () =>
  text(LIMITS.email, (value) => value.trim().toLowerCase())
    .required()
    .email(because('not_an_email'));

export const password = () =>
  uncast(string()).required().max(LIMITS.passwordMax, because('too_long', LIMITS.passwordMax));

export const newPassword = () =>
  password().min(LIMITS.passwordMin, because('too_short', LIMITS.passwordMin));

export const pin = () =>
  uncast(string(), (value) => plainDigits(value).replace(/[\s-]/g, ''))
    .required()
    .matches(/^[0-9]{6}$/, because('not_a_pin'));

export const wholeNumber = (min: number, max: number) =>
  uncast(number())
    .typeError(because('not_whole'))
    .required()
    .integer(because('not_whole'))
    .min(min, because('too_small', min))
    .max(max, because('too_large', max));

export const partySize = () => wholeNumber(1, LIMITS.partySize);

const ISO_WITH_OFFSET = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const instant = () =>
  uncast(string())
    .required()
    .test({
      name: 'instant',
      message: because('not_a_time'),
      test: (value) =>
        !value ||
        (ISO_WITH_OFFSET.test(value) && isValid(parseISO(value)) && isValid(new Date(value))),
    });

/** Fields of a reply. They describe and filter what the server sends, and are never validated. */
export const sent = {
  text: string().defined(),
  maybeText: string().nullable().defined(),
  count: number().integer().defined(),
  flag: boolean().defined(),
  oneOf: <Value extends string>(values: readonly Value[]) =>
    string<Value>().oneOf(values).defined(),
};

export const listOf = <Item extends AnyObjectSchema>(item: Item) =>
  object({ items: array(item).defined(), next_cursor: sent.maybeText });

export interface List<Item> {
  items: Item[];
  next_cursor: string | null;
}

export const pageQuery = object({ cursor: optionalText() });
export const done = object({ ok: sent.flag });
export const named = object({ id: sent.text, name: sent.text });
export const labelled = object({ id: sent.text, label: sent.text });
