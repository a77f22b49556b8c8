import { checkInput, walkUpInput } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { COUNT_INPUT, NAME_INPUT, PLATE_INPUT, TextField } from '@/components/form/TextField';
import { goBack } from '@/components/shell/Screen';
import { typedNumber, useCheckedForm } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import { admitWalkUp } from '@/stores/gate';
import { UnitPicker } from './UnitPicker';

export function WalkUpScreen(): ReactElement {
  const t = useT();
  const form = useCheckedForm({
    defaults: { visitor_name: '', unit_id: '', party_size: '1', plate: '', reason: '' },
    check: (values) =>
      checkInput(walkUpInput, { ...values, party_size: typedNumber(values.party_size) }),
    send: admitWalkUp,
    onSaved: goBack,
  });
  return (
    <FormScreen title={t('gate.walkUp')} form={form} action={t('gate.saveWalkUp')}>
      <TextField form={form} name="visitor_name" autoFocus {...NAME_INPUT} />
      <UnitPicker form={form} name="unit_id" />
      <TextField form={form} name="party_size" {...COUNT_INPUT} />
      <TextField form={form} name="plate" optional {...PLATE_INPUT} />
      <TextField form={form} name="reason" />
    </FormScreen>
  );
}
