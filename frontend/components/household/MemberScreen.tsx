import { checkInput, memberInput, type Member } from '@estate-pass/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { NAME_INPUT, PLATE_INPUT, TextField } from '@/components/form/TextField';
import { WriteButton } from '@/components/form/WriteButton';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { goBack } from '@/components/shell/Screen';
import { dotted } from '@/components/ui/Layout';
import { createdId, useCheckedForm } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import {
  addMember,
  editMember,
  householdList,
  removalIntentId,
  removeMember,
} from '@/stores/household';
import { useRecord } from '@/stores/records';

export function MemberForm({ member }: { member?: Member }): ReactElement {
  const t = useT();
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useCheckedForm({
    name: member ? undefined : 'member',
    defaults: {
      name: member?.name ?? '',
      relation: member?.relation ?? '',
      plate: member?.plate ?? '',
    },
    check: (values) => checkInput(memberInput, values),
    send(body, { draft, changes, earlier }) {
      const id = member?.id ?? createdId(earlier);
      const intent = { ...draft, summary: dotted(body.name, body.relation, body.plate) };
      return id ? editMember(id, changes, intent) : addMember(body, intent);
    },
    onSaved: goBack,
  });
  useEffect(() => {
    if (isRemoved) goBack();
  }, [isRemoved]);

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
          question={t('household.deleteQuestion', { name: member.name })}
          onPress={() => removeMember(member).then(setIsRemoved)}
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
