import { hostWaitLeft, timingOf, type GatePass } from '@estate-pass/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { minutesAndSeconds, useServerTime } from '@/hooks/useServerTime';
import { useDates, useT } from '@/hooks/useWording';
import { recheck } from '@/stores/check-in';
import { visitorName } from '@/stores/gate';
import { space } from '@/theme/tokens';
import { hostLine } from './ExpectedRow';

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.m },
});

export function HostCountdown({ pass }: { pass: GatePass }): ReactElement {
  const t = useT();
  const timing = timingOf(pass);
  const timeLeft = useServerTime((now) => minutesAndSeconds(hostWaitLeft(timing, now)));
  const isOver = useServerTime((now) => hostWaitLeft(timing, now) === 0);
  useEffect(() => {
    if (isOver) void recheck();
  }, [isOver]);
  return (
    <View role="timer">
      <Fact label={t('result.waitLeft')} value={isOver ? '0:00' : timeLeft} large />
    </View>
  );
}

/** With no pass it draws the usual facts empty, ready to be filled in. */
export function ResultFacts({ pass }: { pass?: GatePass }): ReactElement {
  const t = useT();
  const dates = useDates();
  return (
    <>
      <Text variant="figure">{pass && visitorName(pass)}</Text>
      <View style={styles.pair}>
        <Fact label={t('fact.plate')} value={pass ? pass.plate : ''} large />
        <Fact label={t('fact.party')} value={pass?.party_size ?? ''} large />
      </View>
      <Fact label={t('fact.host')} value={pass ? hostLine(t, pass) : ''} />
      <Fact
        label={t('fact.window')}
        value={pass ? dates.window(pass.window_start, pass.window_end) : ''}
      />
      {pass?.checked_in_at && (
        <Fact label={t('fact.entered')} value={dates.moment(pass.checked_in_at)} />
      )}
      {pass?.checked_out_at && (
        <Fact label={t('fact.left')} value={dates.moment(pass.checked_out_at)} />
      )}
      {pass?.vehicle_desc && <Fact label={t('fact.description')} value={pass.vehicle_desc} />}
    </>
  );
}
