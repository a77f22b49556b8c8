import { checkInput, messageInput, type Message } from '@estate-pass/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Submit } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Waiting } from '@/components/shell/ListParts';
import { Card, dotted } from '@/components/ui/Layout';
import { GroupHeading, Text } from '@/components/ui/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useDates, useT } from '@/hooks/useWording';
import { sendReply, type ReplyRoute } from '@/stores/unit';

interface Props {
  route: ReplyRoute;
  id: string;
  /** Missing while only the record's row from the list is known. */
  messages?: Message[];
  /** Other buttons that send what is typed, and the text that one of them has sent. */
  answers?(typed: string): ReactElement;
  answered?: string | null;
}

function ReplyForm({
  route,
  id,
  answers,
  answered,
  onSent,
}: Props & { onSent(): void }): ReactElement {
  const t = useT();
  const form = useCheckedForm({
    defaults: { body: '' },
    check: (values) => checkInput(messageInput, values),
    send: (body, { draft }) => sendReply(route, id, body, draft),
    onSaved: onSent,
  });
  useLeaveQuestion(form.hasUnsavedText);
  const typed = useWatch({ control: form.control, name: 'body' });
  const clearIfSent = useEffectEvent(() => answered === typed.trim() && onSent());
  useEffect(() => void clearIfSent(), [answered]);
  return (
    <>
      <TextField form={form} name="body" multiline />
      <Submit form={form} action={t('unit.send')} />
      {answers?.(typed)}
    </>
  );
}

export function Thread({ messages, ...reply }: Props): ReactElement {
  const t = useT();
  const dates = useDates();
  const [sentCount, setSentCount] = useState(0);
  return (
    <>
      <GroupHeading>{t('unit.thread')}</GroupHeading>
      {!messages && <Waiting />}
      {messages?.length === 0 && <Text muted>{t('unit.noMessages')}</Text>}
      {messages?.map((message) => (
        <Card key={message.id}>
          <Text variant="small" muted>
            {dotted(
              message.author_name ?? t('common.formerResident'),
              message.from_administrator && t('role.administrator'),
              dates.moment(message.at),
            )}
          </Text>
          <Text selectable>{message.body}</Text>
        </Card>
      ))}
      <ReplyForm key={sentCount} {...reply} onSent={() => setSentCount(sentCount + 1)} />
    </>
  );
}
