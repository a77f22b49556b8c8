import { causeText, type Checked, type FieldProblem } from '@estate-pass/contract';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { Failure, Outcome } from '@/services/api';
import { useWrites } from '@/stores/writes';
import { useT } from './useWording';

export type FormValues = Record<string, string>;

interface Options<Values extends FormValues, Body, Saved> {
  defaults: Values;
  /** Checks the typed text by the schema that the server uses. */
  check(values: Values): Checked<Body>;
  /** `intentId` is the same for each try of this form, so a lost reply cannot save it twice. */
  send(body: Body, intentId: string): Promise<Outcome<Saved> | null>;
  /** Gets nothing when the write's reply was lost and it was found saved later. */
  onSaved?(saved?: Saved): void;
}

export interface CheckedForm<Values extends FormValues> {
  control: Control<Values>;
  setValue: UseFormReturn<Values>['setValue'];
  submit(): void;
  busy: boolean;
  failure: Failure | null;
  hasUnsavedText: boolean;
}

export function useCheckedForm<Values extends FormValues, Body, Saved>({
  defaults,
  check,
  send,
  onSaved,
}: Options<Values, Body, Saved>): CheckedForm<Values> {
  const t = useT();
  const form = useForm<Values>({ defaultValues: defaults as DefaultValues<Values> });
  const [intentId] = useState(() => `form:${nanoid()}`);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [saved, setSaved] = useState<{ value: Saved } | null>(null);
  const savedAfterAll = useWrites((writes) => writes[intentId]?.stage === 'saved_after_all');
  const isSaved = saved !== null || savedAfterAll;
  const { isDirty, isSubmitting } = form.formState;

  // In an effect, so that the "discard what you typed?" guard is already off.
  const finish = useEffectEvent(() => onSaved?.(saved?.value));
  useEffect(() => {
    if (isSaved) finish();
  }, [isSaved]);

  function showProblems(problems: FieldProblem[]): void {
    problems.forEach((problem, index) =>
      form.setError(
        problem.field as Path<Values>,
        { message: causeText(t, problem) },
        { shouldFocus: index === 0 },
      ),
    );
    setFailure({ code: 'invalid_input' });
  }

  async function submit(values: Values): Promise<void> {
    setFailure(null);
    const checked = check(values);
    if (!checked.ok) return showProblems(checked.problems);
    const outcome = await send(checked.value, intentId);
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
    hasUnsavedText: isDirty && !isSaved,
  };
}

/** Adds the problems that only the form can see, such as two passwords that differ. */
export function withProblems<Body>(checked: Checked<Body>, extra: FieldProblem[]): Checked<Body> {
  if (extra.length === 0) return checked;
  const others = checked.ok
    ? []
    : checked.problems.filter(({ field }) => !extra.some((one) => one.field === field));
  return { ok: false, problems: [...others, ...extra] };
}

export const typedNumber = (text: string): number | undefined =>
  text.trim() ? Number(text) : undefined;
