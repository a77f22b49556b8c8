import {
  causeText,
  plainDigits,
  type Checked,
  type FieldProblem,
  type Receipt,
} from '@estate-pass/contract';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { Failure, Outcome } from '@/services/api';
import { dismissCorrection, isCorrection, useWrites, type Draft } from '@/stores/writes';
import { useT } from './useWording';

export type FormValues = Record<string, string>;

/** A try whose reply was lost, and that was saved with other values than the form now holds. */
export interface EarlierSave<Values> {
  summary: string;
  receipt: Receipt;
  /** Missing when it was sent before this form was opened. */
  values?: Values;
}

interface Sending<Values, Body> {
  /** The same id for each try, so a lost reply cannot save the form twice. */
  draft: Draft;
  /** Only what was changed here, so that an edit leaves another phone's changes alone. */
  changes: Partial<Body>;
  earlier?: EarlierSave<Values>;
}

interface Options<Values extends FormValues, Body, Saved> {
  /** Lets the form know, when it is opened again, of a try that it was left with. */
  name?: string;
  defaults: Values;
  /** Checks the typed text by the schema that the server uses. */
  check(values: Values): Checked<Body>;
  send(body: Body, sending: Sending<Values, Body>): Promise<Outcome<Saved> | null>;
  /** When the write's reply was lost and it was found saved later, this gets only its receipt. */
  onSaved?(saved?: Saved, receipt?: Receipt): void;
}

export interface CheckedForm<Values extends FormValues> {
  control: Control<Values>;
  setValue: UseFormReturn<Values>['setValue'];
  submit(): void;
  busy: boolean;
  failure: Failure | null;
  earlier?: EarlierSave<Values>;
  hasUnsavedText: boolean;
}

const changedFields = (values: FormValues, before: FormValues): string[] =>
  Object.keys(values).filter((field) => values[field] !== before[field]);

export function useCheckedForm<Values extends FormValues, Body, Saved>({
  name,
  defaults,
  check,
  send,
  onSaved,
}: Options<Values, Body, Saved>): CheckedForm<Values> {
  const t = useT();
  const form = useForm<Values>({ defaultValues: defaults as DefaultValues<Values> });
  const [{ id, opening }] = useState(() => ({ id: `form:${name ?? nanoid()}`, opening: defaults }));
  const attempts = useRef(new Map<string, Values>());
  const [failure, setFailure] = useState<Failure | null>(null);
  const [saved, setSaved] = useState<{ value?: Saved; receipt?: Receipt } | null>(null);
  const [earlier, setEarlier] = useState<EarlierSave<Values>>();
  const { isDirty, isSubmitting } = form.formState;

  const takeCorrection = useEffectEvent(() => {
    const write = useWrites.getState()[id];
    if (!write?.receipt || !isCorrection(write) || write.receipt === earlier?.receipt) return;
    const { summary, receipt } = write;
    const values = attempts.current.get(receipt.attempt ?? '');
    setFailure(null);
    if (values && changedFields(form.getValues(), values).length === 0)
      return setSaved({ receipt });
    setEarlier({ summary, receipt, values });
    // The form says it now. A named one may have to say it again when it is reopened.
    if (!name) dismissCorrection(id);
  });
  useEffect(() => {
    queueMicrotask(takeCorrection);
    return useWrites.subscribe((writes, before) => writes[id] !== before[id] && takeCorrection());
  }, [id]);

  // In an effect, so that the "discard what you typed?" guard is already off.
  const finish = useEffectEvent(() => onSaved?.(saved?.value, saved?.receipt));
  const isSaved = saved !== null;
  useEffect(() => {
    if (isSaved) finish();
  }, [isSaved]);

  function showProblems(problems: FieldProblem[]): void {
    for (const problem of problems)
      form.setError(problem.field as Path<Values>, { message: causeText(t, problem) });
    setFailure({ code: 'invalid_input' });
  }

  async function submit(values: Values): Promise<void> {
    setFailure(null);
    const checked = check(values);
    if (!checked.ok) return showProblems(checked.problems);
    const attempt = nanoid(8);
    attempts.current.set(attempt, values);
    const body = checked.value;
    const changed = changedFields(values, earlier?.values ?? opening);
    const changes = Object.fromEntries(
      Object.entries(body ?? {}).filter(([field]) => changed.includes(field)),
    ) as Partial<Body>;
    const outcome = await send(body, { draft: { id, attempt }, changes, earlier });
    if (!outcome) return;
    if (outcome.ok) return setSaved({ value: outcome.value });
    const problems = outcome.failure.details?.fields;
    return problems ? showProblems(problems) : setFailure(outcome.failure);
  }

  return {
    control: form.control,
    setValue: form.setValue,
    submit: () => void (isSubmitting || isSaved || form.handleSubmit(submit)()),
    busy: isSubmitting || isSaved,
    failure: isSaved ? null : failure,
    earlier: isSaved ? undefined : earlier,
    hasUnsavedText: (isDirty || earlier?.values !== undefined) && !isSaved,
  };
}

/** The record that this very form has turned out to create, and now edits. */
export const createdId = (earlier?: EarlierSave<FormValues>): string | undefined =>
  (earlier?.values && earlier.receipt.id) ?? undefined;

/** Adds the problems that only the form can see, such as two passwords that differ. */
export function withProblems<Body>(checked: Checked<Body>, extra: FieldProblem[]): Checked<Body> {
  if (extra.length === 0) return checked;
  const others = checked.ok
    ? []
    : checked.problems.filter(({ field }) => !extra.some((one) => one.field === field));
  return { ok: false, problems: [...others, ...extra] };
}

/** Digits alone make a number. Anything else, such as 1e1 or 0x2, stays text and is refused. */
export function typedNumber(text: string): number | string | undefined {
  const digits = plainDigits(text.trim());
  return /^\d+$/.test(digits) ? Number(digits) : digits || undefined;
}
