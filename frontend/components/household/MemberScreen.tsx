import { checkInput, memberInput, type Member } from '@estate-pass/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { NAME_INPUT, PLATE_INPUT, TextField } from '@/components/form/TextField';
import { WriteButton } from '@/components/form/WriteButton';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { goBack } from '@/components/shell/Screen';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import { device } from '@/services/device';
import { householdList, removalIntentId, removeMember, saveMember } from '@/stores/household';
import { useRecord } from '@/stores/records';

export function MemberForm({ member }: { member?: Member }): ReactElement {
  const t = useT();
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useCheckedForm({
    defaults: {
      name: member?.name ?? '',
      relation: member?.relation ?? '',
      plate: member?.plate ?? '',
    },
    check: (values) => checkInput(memberInput, values),
    send: (body, intentId) => saveMember(body, intentId, member?.id),
    onSaved: goBack,
  });
  useEffect(() => {
    if (isRemoved) goBack();
  }, [isRemoved]);

  async function remove(existing: Member): Promise<void> {
    const question = {
      text: t('household.deleteQuestion', { name: existing.name }),
      yes: t('common.delete'),
      no: t('common.keep'),
    };
    setIsRemoved((await device.ask(question)) && (await removeMember(existing)));
  }

  return (
    <FormScreen
      title={t(member ? 'household.editTitle' : 'household.add')}
      form={{ ...form, hasUnsavedText: form.hasUnsavedText && !isRemoved }}
      action={t('common.save')}
    >
      <TextField form={form} name="name" {...NAME_INPUT} />
      <TextField form={form} name="relation" />
      <TextField form={form} name="plate" optional {...PLATE_INPUT} />
      {member && (
        <WriteButton
          intentId={removalIntentId(member.id)}
          kind="plain"
          tone="stop"
          label={t('common.delete')}
          onPress={() => remove(member)}
        />
      )}
    </FormScreen>
  );
}

export function EditMemberScreen(): ReactElement {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord(
    'readMember',
    id,
    householdList.use((list) => list.items.find((member) => member.id === id)),
  );
  return record.value ? (
    <MemberForm member={record.value} />
  ) : (
    <RecordScreen title={t('household.editTitle')} record={record} />
  );
}
