import { hostWaitLeft, timingOf, type GatePass, type ShownPass } from '@estate-pass/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { dotted } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { minutesAndSeconds, useServerTime } from '@/hooks/useServerTime';
import { useDates, useT } from '@/hooks/useWording';
import { recheck } from '@/stores/check-in';
import { visitorName } from '@/stores/names';
import { space } from '@/theme/tokens';
import { hostLine } from './ExpectedRow';

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.s },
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

/** What the guard compares with the car. With no pass it is drawn empty, ready to be filled in. */
export function PartyFacts({ pass }: { pass?: ShownPass }): ReactElement {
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
      {pass?.checked_in_at && (
        <Fact
          label={t('fact.entered')}
          value={dotted(
            dates.moment(pass.checked_in_at),
            pass.admitted_by && t('event.by', { name: pass.admitted_by }),
          )}
        />
      )}
    </>
  );
}

export function PassFacts({ pass }: { pass?: ShownPass }): ReactElement {
  const t = useT();
  const dates = useDates();
  return (
    <>
      <Fact
        label={t('fact.window')}
        value={pass ? dates.window(pass.window_start, pass.window_end) : ''}
      />
      {pass?.checked_out_at && (
        <Fact label={t('fact.left')} value={dates.moment(pass.checked_out_at)} />
      )}
      {pass?.vehicle_desc && <Fact label={t('fact.description')} value={pass.vehicle_desc} />}
    </>
  );
}
