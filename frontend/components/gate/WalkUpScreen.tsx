import { checkInput, toWallTime, walkUpInput, type Visit } from '@estate-pass/contract';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { COUNT_INPUT, NAME_INPUT, PLATE_INPUT, TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { goBack } from '@/components/shell/Screen';
import { Toggle } from '@/components/ui/Choices';
import { typedNumber, useCheckedForm, withProblems } from '@/hooks/useCheckedForm';
import { useT, useZone } from '@/hooks/useWording';
import type { Outcome } from '@/services/api';
import { serverNow } from '@/services/clock';
import { admitWalkUp, undo } from '@/stores/gate';
import { insideList } from '@/stores/gate-lists';
import { checkEarlierTime } from './backdating';
import { looksLike } from './look-alikes';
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
  const [choice, setChoice] = useState<boolean>();
  const [undone, setUndone] = useState<{ eventId: string; enteredAt?: string }>();
  const form = useCheckedForm({
    name: 'walk-up',
    defaults: BLANK,
    check({ when, happened_at, party_size, ...values }) {
      const time = when === 'earlier' ? checkEarlierTime(happened_at, zone) : undefined;
      const body = { ...values, party_size: typedNumber(party_size) };
      return withProblems(
        checkInput(walkUpInput, time?.ok ? { ...body, happened_at: time.value } : body),
        time?.ok === false ? time.problems : [],
      );
    },
    async send(body, { draft }): Promise<Outcome<Visit> | null> {
      if (eventId && replaces) {
        const outcome = await undo({ eventId, kind: 'walk_up', name: first?.visitor_name ?? '' });
        if (!outcome?.ok) return outcome;
        setUndone({ eventId, enteredAt: listed?.entered_at });
      }
      const enteredAt = replaces ? listed?.entered_at : undone?.enteredAt;
      return admitWalkUp({ ...body, happened_at: body.happened_at ?? enteredAt }, draft);
    },
    onSaved: goBack,
  });

  // A walk-up cannot be edited. To correct one that was saved after all, it is undone and made again.
  const { values, receipt } = form.earlier ?? {};
  const eventId = receipt?.event_id === undone?.eventId ? undefined : receipt?.event_id;
  const listed = insideList.use((list) => list.items.find(({ id }) => id === receipt?.id));
  const first = values ?? listed;
  const [visitor_name, plate] = useWatch({
    control: form.control,
    name: ['visitor_name', 'plate'],
  });
  const replaces = Boolean(
    eventId && (choice ?? (first && looksLike({ visitor_name, plate })(first))),
  );
  const warning = eventId ? (
    <Toggle label={t('gate.replaceEntry')} value={replaces} onChange={setChoice} />
  ) : (
    !form.busy && <WalkUpWarning control={form.control} />
  );

  const { field: when } = useController({ control: form.control, name: 'when' });
  function setEarlier(isEarlier: boolean): void {
    when.onChange(isEarlier ? 'earlier' : 'now');
    form.setValue('happened_at', isEarlier ? toWallTime(serverNow(), zone) : '');
  }

  return (
    <FormScreen
      title={t('gate.walkUp')}
      form={{ ...form, earlier: eventId ? form.earlier : undefined }}
      action={t('gate.saveWalkUp')}
      offlineStep={t('gate.writeItDown')}
      warning={warning}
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
