import type { ClaimDetail, RequestDetail } from '@estate-pass/contract';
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
            {request.status === 'pending' && (
              <>
                <WriteButton
                  intentId={answerIntentId('acceptRequest', id)}
                  tone="go"
                  label={t('unit.accept')}
                  onPress={() => answerRequest('acceptRequest', request)}
                />
                <WriteButton
                  intentId={answerIntentId('declineRequest', id)}
                  kind="outline"
                  tone="stop"
                  label={t('unit.decline')}
                  onPress={() => answerRequest('declineRequest', request)}
                />
              </>
            )}
          </Card>
          <Thread route="replyToRequest" id={id} messages={request.messages} />
        </>
      )}
    </RecordScreen>
  );
}
