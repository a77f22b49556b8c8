import {
  decidePass,
  isCurrent,
  OPEN_STATUSES,
  timingOf,
  type Pass,
  type PassAction,
} from '@estate-pass/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '@/components/form/WriteButton';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, layout } from '@/components/ui/Layout';
import { StatusLine } from '@/components/ui/StatusLine';
import { TapShield } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useDates, useT } from '@/hooks/useWording';
import { device } from '@/services/device';
import { visitorName } from '@/stores/names';
import { moveIntentId, movePass, passList, useNotifications } from '@/stores/passes';
import { useRecord, type RecordState } from '@/stores/records';
import { useSession } from '@/stores/session';
import { PassTimeline } from './PassTimeline';

export function useRoutedPass(): RecordState<Pass> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRecord(
    'readPass',
    id,
    passList.use((list) => list.items.find((pass) => pass.id === id)),
  );
}

const useMay = (pass: Pass, action: PassAction): boolean =>
  useServerTime((now) => decidePass(timingOf(pass), action, now).ok);

function Sharing({ pass }: { pass: Pass }): ReactElement {
  const t = useT();
  const { pin, link, gate_name: gate } = pass;
  const window = useDates().datedWindow(pass.window_start, pass.window_end);
  const community = useSession((session) => session.account?.community.name);
  const [result, setResult] = useState<'shared' | 'copied' | 'failed'>();
  const share = (): void =>
    void device
      .share(t('passes.shareText', { community, gate, window, pin, link }), link ?? '')
      .then(setResult, () => setResult('failed'));
  return (
    <Card style={layout.column}>
      <Text variant="label" centred>
        {t('passes.pin')}
      </Text>
      <Text variant="result" figures centred selectable maxFontSizeMultiplier={1.4} testID="pin">
        {pin}
      </Text>
      <Text variant="label" centred>
        {t('passes.link')}
      </Text>
      <Text variant="small" muted centred selectable testID="link">
        {link}
      </Text>
      <Button label={t('passes.share')} onPress={share} />
      {result === 'copied' && (
        <Banner tone="go" icon="checkmark-circle" text={t('passes.copied')} live />
      )}
      {result === 'failed' && <Banner tone="stop" text={t('passes.shareFailed')} live />}
    </Card>
  );
}

function PassDetail({ pass }: { pass: Pass }): ReactElement {
  const t = useT();
  const dates = useDates();
  const isHost = useSession((session) => session.account?.id === pass.host_id);
  const notificationsRefused = useNotifications((notifications) => notifications.refused);
  const isOpen = OPEN_STATUSES.includes(pass.status);
  const mayAnswer = useMay(pass, 'approve');
  const mayEdit = useMay(pass, 'edit') && isHost;
  const mayCancel = useMay(pass, 'cancel');

  return (
    <>
      <Card tone={mayAnswer ? 'wait' : undefined} style={layout.column} testID="pass-status">
        <StatusLine status={pass.status}>{visitorName(pass)}</StatusLine>
        <WriteButton
          isOffered={mayAnswer}
          intentId={moveIntentId('approvePass', pass)}
          tone="go"
          label={t('passes.approve')}
          onPress={() => movePass('approvePass', pass)}
        />
        <WriteButton
          intentId={moveIntentId('denyPass', pass)}
          kind="outline"
          tone="stop"
          isOffered={mayAnswer}
          label={t('passes.deny')}
          question={t('passes.denyQuestion', { name: visitorName(pass) })}
          onPress={() => movePass('denyPass', pass)}
        />
        {/* The answer buttons appear where Share was a moment ago. */}
        <TapShield after={pass.status} />
      </Card>
      {isCurrent(pass.status) && pass.link && <Sharing pass={pass} />}
      {isOpen && notificationsRefused && (
        <Banner tone="info" icon="notifications-off" text={t('passes.notificationsOff')} />
      )}
      <Card style={layout.column}>
        <Fact label={t('fact.gate')} value={pass.gate_name} />
        <Fact label={t('fact.window')} value={dates.window(pass.window_start, pass.window_end)} />
        <Fact label={t('fact.party')} value={t('common.people', { count: pass.party_size })} />
        <Fact label={t('fact.plate')} value={pass.plate} />
        <Fact label={t('fact.description')} value={pass.vehicle_desc} />
        <Fact label={t('fact.phone')} value={pass.visitor_phone} />
        {!isHost && (
          <Fact label={t('fact.host')} value={pass.host_name ?? t('common.formerResident')} />
        )}
      </Card>
      <PassTimeline pass={pass} />
      {mayEdit && (
        <Button
          kind="outline"
          label={t('common.edit')}
          onPress={() => router.navigate(`/pass/${pass.id}/edit`)}
        />
      )}
      <WriteButton
        isOffered={mayCancel}
        intentId={moveIntentId('cancelPass', pass)}
        kind="plain"
        tone="stop"
        label={t('passes.cancel')}
        question={t('passes.cancelQuestion')}
        onPress={() => movePass('cancelPass', pass)}
      />
    </>
  );
}

export function PassDetailScreen(): ReactElement {
  return (
    <RecordScreen title={useT()('passes.detailTitle')} record={useRoutedPass()}>
      {(pass) => <PassDetail pass={pass} />}
    </RecordScreen>
  );
}
