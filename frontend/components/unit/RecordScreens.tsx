import { LIMITS, type ClaimDetail, type RequestDetail } from '@estate-pass/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WriteButton } from '@/components/form/WriteButton';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { Fact } from '@/components/ui/Fact';
import { Card, layout } from '@/components/ui/Layout';
import { StatusLine } from '@/components/ui/StatusLine';
import { Text } from '@/components/ui/Text';
import { useDates, useT } from '@/hooks/useWording';
import { useRecord } from '@/stores/records';
import { answerIntentId, answerRequest, claimList, requestList } from '@/stores/unit';
import { Thread } from './Thread';

export function ClaimScreen(): ReactElement {
  const t = useT();
  const dates = useDates();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = claimList.use((list) => list.items.find((claim) => claim.id === id));
  return (
    <RecordScreen
      title={t('unit.claim')}
      record={useRecord('readClaim', id, listed as ClaimDetail | undefined)}
    >
      {(claim) => (
        <>
          <Card>
            <StatusLine status={claim.status}>{claim.title}</StatusLine>
            <Text variant="small" muted>
              {t('unit.updated', { time: dates.moment(claim.updated_at) })}
            </Text>
          </Card>
          <Thread route="replyToClaim" id={id} messages={claim.messages} />
        </>
      )}
    </RecordScreen>
  );
}

function Answers({ request, typed }: { request: RequestDetail; typed: string }): ReactElement {
  const t = useT();
  const isPending = request.status === 'pending';
  const isTooLong = typed.trim().length > LIMITS.longText;
  return (
    <>
      {(['accept', 'decline'] as const).map((answer) => (
        <WriteButton
          key={answer}
          intentId={answerIntentId(`${answer}Request`, request.id)}
          isOffered={isPending}
          disabled={isTooLong}
          kind="outline"
          tone={answer === 'accept' ? 'go' : 'stop'}
          label={t(`unit.${answer}`)}
          question={t(`unit.${answer}Question`, { subject: request.subject })}
          onPress={() => answerRequest(`${answer}Request`, request, typed)}
        />
      ))}
      {isPending && (
        <Text variant="small" muted centred>
          {isTooLong ? t('cause.too_long', { limit: LIMITS.longText }) : t('unit.answerHint')}
        </Text>
      )}
    </>
  );
}

export function RequestScreen(): ReactElement {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = requestList.use((list) => list.items.find((request) => request.id === id));
  return (
    <RecordScreen
      title={t('unit.request')}
      record={useRecord('readRequest', id, listed as RequestDetail | undefined)}
    >
      {(request) => (
        <>
          <Card style={layout.column} testID="request">
            <StatusLine status={request.status}>{request.subject}</StatusLine>
            <Text variant="small" muted>
              {t('unit.from', { name: request.tenant_name })}
            </Text>
            <Text selectable>{request.body}</Text>
            <Fact label={t('unit.answer')} value={request.resident_reply} />
          </Card>
          <Thread
            route="replyToRequest"
            id={id}
            messages={request.messages}
            answered={request.resident_reply}
            answers={(typed) => <Answers request={request} typed={typed} />}
          />
        </>
      )}
    </RecordScreen>
  );
}
