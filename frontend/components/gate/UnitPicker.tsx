import { searchForm } from '@estate-pass/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { FieldProps } from '@/components/form/TextField';
import { EmptyList, Retry } from '@/components/shell/ListParts';
import { Choices } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import type { FormValues } from '@/hooks/useCheckedForm';
import { useSearch } from '@/hooks/useSearch';
import { useT } from '@/hooks/useWording';
import { unitList } from '@/stores/gate';

const SHOWN = 8;
const labelOf = (unit: { label: string }): string[] => [unit.label];

export function UnitPicker<Values extends FormValues>({
  form,
  name,
}: FieldProps<Values>): ReactElement {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name });
  const { items, failure } = unitList.use();
  const [query, setQuery] = useState('');
  const matches = useSearch(items, query, labelOf);
  useEffect(() => void unitList.refresh(), []);

  // Unit "1" must be reachable among "A-1", "10" and "101", and the chosen one must stay in view.
  const wanted = searchForm(query);
  const exact = wanted ? matches.filter((unit) => searchForm(unit.label) === wanted) : [];
  const best = [...new Set([...exact, ...matches.slice(0, SHOWN)])];
  const shown = [...new Set([...best, ...items.filter((unit) => unit.id === field.value)])];
  const hidden = matches.length - best.length;

  return (
    <FieldFrame
      label={t('field.unit_id')}
      error={fieldState.error?.message}
      hint={hidden > 0 ? t('gate.moreUnits', { count: hidden }) : undefined}
    >
      <SearchInput label={t('gate.findUnit')} value={query} onChangeText={setQuery} />
      <Retry failure={failure} retry={unitList.refresh} />
      {shown.length === 0 ? (
        <EmptyList list={unitList} text={t('gate.noMatch')} />
      ) : (
        <Choices<string>
          label={t('field.unit_id')}
          options={shown.map(({ id, label }) => ({ value: id, label }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </FieldFrame>
  );
}
