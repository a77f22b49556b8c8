import { checkInput, toWallTime, walkUpInput } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { COUNT_INPUT, NAME_INPUT, PLATE_INPUT, TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { goBack } from '@/components/shell/Screen';
import { Toggle } from '@/components/ui/Choices';
import { typedNumber, useCheckedForm, withProblems } from '@/hooks/useCheckedForm';
import { useT, useZone } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { admitWalkUp } from '@/stores/gate';
import { checkEarlierTime } from './backdating';
import { UnitPicker } from './UnitPicker';
import { WalkUpWarning } from './WalkUpWarning';

const BLANK = {
  visitor_name: '',
  unit_id: '',
  party_size: '1',
  plate: '',
  reason: '',
  when: 'now',
  happened_at: '',
};

export function WalkUpScreen(): ReactElement {
  const t = useT();
  const zone = useZone();
  const form = useCheckedForm({
    defaults: BLANK,
    check({ when, happened_at, party_size, ...values }) {
      const time = when === 'earlier' ? checkEarlierTime(happened_at, zone) : undefined;
      const body = { ...values, party_size: typedNumber(party_size) };
      return withProblems(
        checkInput(walkUpInput, time?.ok ? { ...body, happened_at: time.value } : body),
        time?.ok === false ? time.problems : [],
      );
    },
    send: admitWalkUp,
    onSaved: goBack,
  });
  const { field: when } = useController({ control: form.control, name: 'when' });
  function setEarlier(isEarlier: boolean): void {
    when.onChange(isEarlier ? 'earlier' : 'now');
    form.setValue('happened_at', isEarlier ? toWallTime(serverNow(), zone) : '');
  }

  return (
    <FormScreen
      title={t('gate.walkUp')}
      form={form}
      action={t('gate.saveWalkUp')}
      offlineStep={t('gate.writeItDown')}
      warning={form.busy ? null : <WalkUpWarning control={form.control} />}
    >
      <TextField form={form} name="visitor_name" autoFocus {...NAME_INPUT} />
      <UnitPicker form={form} name="unit_id" />
      <TextField form={form} name="party_size" {...COUNT_INPUT} />
      <TextField form={form} name="plate" optional {...PLATE_INPUT} />
      <TextField form={form} name="reason" />
      <Toggle
        label={t('gate.enteredEarlier')}
        value={when.value === 'earlier'}
        onChange={setEarlier}
      />
      {when.value === 'earlier' && (
        <TimeField form={form} name="happened_at" hint={t('gate.afterwardsHint')} />
      )}
    </FormScreen>
  );
}
