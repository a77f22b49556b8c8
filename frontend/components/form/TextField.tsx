import type { Translation } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { useController, type Path } from 'react-hook-form';
import { Input, type InputProps } from '@/components/ui/Input';
import type { CheckedForm, FormValues } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import { FieldFrame } from './FieldFrame';

export interface FieldProps<Values extends FormValues> {
  form: CheckedForm<Values>;
  name: Path<Values> & keyof Translation['field'];
  hint?: string;
}

export function TextField<Values extends FormValues>({
  form,
  name,
  hint,
  optional,
  ...input
}: FieldProps<Values> & InputProps & { optional?: boolean }): ReactElement {
  const t = useT();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const key: keyof Translation['field'] = name;
  const label = optional ? t('common.optional', { label: t(`field.${key}`) }) : t(`field.${key}`);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        invalid={Boolean(error)}
        {...input}
      />
    </FieldFrame>
  );
}

export const PLATE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;
export const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;
export const COUNT_INPUT = { inputMode: 'numeric', selectTextOnFocus: true } as const;
