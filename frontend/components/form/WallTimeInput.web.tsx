import type { CSSProperties, ReactElement } from 'react';
import { useInputStyle } from '@/components/ui/Input';
import type { WallTimeInputProps } from './WallTimeInput';

export function WallTimeInput({
  label,
  value,
  invalid,
  onChange,
}: WallTimeInputProps): ReactElement {
  const { paddingHorizontal, paddingVertical, ...look } = useInputStyle(invalid);
  const style = {
    ...look,
    paddingInline: paddingHorizontal,
    paddingBlock: paddingVertical,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
  };
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style as CSSProperties}
    />
  );
}
