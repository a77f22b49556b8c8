import { LIMITS } from '@estate-pass/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { minutesAndSeconds, useServerTime } from '@/hooks/useServerTime';
import { useT } from '@/hooks/useWording';
import { lookUp, useCheckIn, type CheckInState } from '@/stores/check-in';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';
import { Confirmation } from './Confirmation';

const SLOTS = Array.from({ length: LIMITS.pinLength }, (_, index) => index);

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: space.s, gap: 0 },
  slots: { flexDirection: 'row', gap: space.xs },
  slot: {
    flex: 1,
    height: size.target,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

/** One line, so that the digits never move: the label, or what has just been saved. */
function Caption(): ReactElement {
  const t = useT();
  const isSlow = useCheckIn((state) => state.isSlow);
  const mayRetry = useCheckIn(({ trouble }) => trouble !== null && typeof trouble === 'object');
  return (
    <Confirmation>
      <Text variant="label" style={layout.fill}>
        {t(isSlow ? 'gate.checking' : 'gate.checkIn')}
      </Text>
      {mayRetry && <Button kind="plain" label={t('common.tryAgain')} onPress={() => lookUp()} />}
    </Confirmation>
  );
}

export function LockedCard({ until }: { until: number }): ReactElement {
  const t = useT();
  const { ink } = useTheme().tones.stop;
  const timeLeft = useServerTime((now) => minutesAndSeconds(until - now));
  return (
    <Card tone="stop" style={styles.card}>
      <Caption />
      <View style={layout.spread}>
        <View style={[layout.row, layout.shrink]}>
          <Icon name="lock-closed" colour={ink} />
          <Text variant="title" role="alert" colour={ink} style={layout.shrink}>
            {t('gate.locked')}
          </Text>
        </View>
        <Text variant="figure" role="timer" figures colour={ink}>
          {timeLeft}
        </Text>
      </View>
      <Text variant="small" muted>
        {t('gate.lockedNote')}
      </Text>
    </Card>
  );
}

// The result covers this card, and should not wait for the sixth digit to be drawn under it.
const drawnDigits = ({ digits, result }: CheckInState): string =>
  result ? digits.slice(0, -1) : digits;

const Slot = memo(function Slot({ place }: { place: number }): ReactElement {
  const theme = useTheme();
  const digit = useCheckIn((state) => drawnDigits(state)[place]);
  const isNext = useCheckIn((state) => !state.isFolded && drawnDigits(state).length === place);
  return (
    <View
      style={[
        styles.slot,
        isNext ? { borderColor: theme.accent, borderWidth: 2 } : { borderColor: theme.muted },
      ]}
    >
      <Text variant="figure" figures centred maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </View>
  );
});

const slots = SLOTS.map((place) => <Slot key={place} place={place} />);

function Digits({ onPress }: { onPress(): void }): ReactElement {
  const t = useT();
  const digits = useCheckIn(drawnDigits);
  return (
    <Touchable
      testID="pin-digits"
      aria-label={dotted(t('gate.pinField'), [...digits].join(' '))}
      aria-live="polite"
      onPress={onPress}
      style={styles.slots}
    >
      {slots}
    </Touchable>
  );
}

export function PinTrouble(): ReactElement | null {
  const t = useT();
  const trouble = useCheckIn((state) => state.trouble);
  if (typeof trouble === 'string') return <Banner tone="stop" text={t(`cause.${trouble}`)} live />;
  return <FailureBanner failure={trouble} offlineStep={t('gate.outageSteps')} />;
}

export function PinCard({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Card style={styles.card}>
      <Caption />
      <Digits onPress={onPress} />
    </Card>
  );
}
