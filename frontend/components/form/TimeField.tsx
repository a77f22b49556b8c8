import {
  fromWallTime,
  type FieldProblem,
  type Translation,
  type WallTime,
  type Zone,
} from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FormValues } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './TextField';
import { WallTimeInput } from './WallTimeInput';

export function TimeField<Values extends FormValues>({
  form,
  name,
  hint,
}: FieldProps<Values>): ReactElement {
  const key: keyof Translation['field'] = name;
  const label = useT()(`field.${key}`);
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <WallTimeInput
        label={label}
        value={field.value}
        invalid={Boolean(error)}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** The instant that a time field names, or why it names none. */
export function readTime(field: string, wall: WallTime, zone: Zone): number | FieldProblem {
  const cause = Date.parse(`${wall}Z`) ? 'skipped_time' : 'not_a_time';
  return fromWallTime(wall, zone) ?? { field, cause };
}
