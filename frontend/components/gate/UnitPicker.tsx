import { labelParts, searchForm, searchWords } from '@estate-pass/contract';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { FieldProps } from '@/components/form/TextField';
import { EmptyList, Retry } from '@/components/shell/ListParts';
import { Choices } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import type { FormValues } from '@/hooks/useCheckedForm';
import { useSearch } from '@/hooks/useSearch';
import { useT } from '@/hooks/useWording';
import { unitList } from '@/stores/gate-lists';

const SHOWN = 8;
const indexOf = (unit: { label: string }): string => searchForm(unit.label);

/** The units whose whole label was typed. Punctuation decides only between such as 1-12 and 11-2. */
function namedBy<Unit extends { label: string }>(query: string, units: Unit[]): Unit[] {
  const wanted = searchWords(query).join('');
  const alike = units.filter((unit) => searchWords(unit.label).join('') === wanted);
  const exact = alike.filter(({ label }) => labelParts(label) === labelParts(query));
  return wanted ? (exact.length > 0 ? exact : alike) : [];
}

export function UnitPicker<Values extends FormValues>({
  form,
  name,
}: FieldProps<Values>): ReactElement {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name });
  const { items, failure } = unitList.use();
  const [query, setQuery] = useState('');
  const matches = useSearch(items, query, indexOf);

  // Unit "1" must be reachable among "A-1", "10" and "101", and the chosen one must stay in view.
  const exact = namedBy(query, matches);
  const typedId = exact.length === 1 ? exact[0]?.id : undefined;
  const chooseTyped = useEffectEvent(() => field.onChange(typedId ?? ''));
  const lastQuery = useRef(query);
  useEffect(() => {
    if (typedId || lastQuery.current !== query) chooseTyped();
    lastQuery.current = query;
  }, [query, typedId]);
  const best = [...new Set([...exact, ...matches.slice(0, SHOWN)])];
  const shown = [...new Set([...best, ...items.filter((unit) => unit.id === field.value)])];
  const hidden = matches.length - best.length;

  return (
    <FieldFrame
      label={t('field.unit_id')}
      error={fieldState.error}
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
