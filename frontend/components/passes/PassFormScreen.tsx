import type { Pass } from '@estate-pass/contract';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { COUNT_INPUT, NAME_INPUT, PLATE_INPUT, TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { EmptyList, Retry } from '@/components/shell/ListParts';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { goBack } from '@/components/shell/Screen';
import { Choices } from '@/components/ui/Choices';
import { dotted } from '@/components/ui/Layout';
import { createdId, useCheckedForm, type CheckedForm } from '@/hooks/useCheckedForm';
import { useT, useZone } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { createPass, editPass, gateList } from '@/stores/passes';
import { checkPass, passDefaults, type PassValues } from './pass-form';
import { useRoutedPass } from './PassDetailScreen';

function GateField({
  form: { control, setValue },
}: {
  form: CheckedForm<PassValues>;
}): ReactElement {
  const t = useT();
  const { field, fieldState } = useController({ control, name: 'gate_id' });
  const { items: gates, failure } = gateList.use();
  const onlyGate = gates.length === 1 ? gates[0]?.id : undefined;
  useEffect(() => void gateList.refresh(), []);
  useEffect(() => {
    if (onlyGate) setValue('gate_id', onlyGate);
  }, [onlyGate, setValue]);

  return (
    <FieldFrame label={t('field.gate_id')} error={fieldState.error}>
      <Retry failure={failure} retry={gateList.refresh} />
      {gates.length === 0 ? (
        <EmptyList list={gateList} text={t('passes.noGates')} />
      ) : (
        <Choices
          label={t('field.gate_id')}
          options={gates.map(({ id, name }) => ({ value: id, label: name }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </FieldFrame>
  );
}

export function PassForm({ pass: current }: { pass?: Pass }): ReactElement {
  // As it was when the form opened, which is what its fields hold.
  const [pass] = useState(current);
  const t = useT();
  const zone = useZone();
  const form = useCheckedForm({
    name: pass ? undefined : 'pass',
    defaults: passDefaults(zone, serverNow(), pass),
    check: (values) => checkPass(values, zone, serverNow(), pass),
    send(body, { draft, changes, earlier }) {
      const id = pass?.id ?? createdId(earlier);
      const people = t('common.people', { count: body.party_size });
      const intent = { ...draft, summary: dotted(body.visitor_name, people, body.plate) };
      return id ? editPass(id, changes, intent) : createPass(body, intent);
    },
    onSaved: (saved, receipt) =>
      pass ? goBack() : router.replace(`/pass/${(saved ?? receipt)?.id}`),
  });

  return (
    <FormScreen
      title={t(pass ? 'passes.editTitle' : 'passes.new')}
      form={form}
      action={t('common.save')}
    >
      <TextField form={form} name="visitor_name" {...NAME_INPUT} />
      <TextField
        form={form}
        name="visitor_phone"
        optional
        inputMode="tel"
        hint={t('passes.phoneHint')}
      />
      <TextField form={form} name="party_size" hint={t('passes.oneEntry')} {...COUNT_INPUT} />
      <GateField form={form} />
      <TimeField form={form} name="window_start" />
      <TimeField
        form={form}
        name="window_end"
        hint={t('passes.zoneHint', { zone: zone.name.replace(/_/g, ' ') })}
      />
      <TextField form={form} name="plate" optional {...PLATE_INPUT} />
      <TextField form={form} name="vehicle_desc" optional multiline />
    </FormScreen>
  );
}

export function EditPassScreen(): ReactElement {
  const t = useT();
  const record = useRoutedPass();
  return record.value ? (
    <PassForm pass={record.value} />
  ) : (
    <RecordScreen title={t('passes.editTitle')} record={record} />
  );
}
