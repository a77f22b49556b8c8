import { LIMITS } from '@estate-pass/contract';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, layout } from '@/components/ui/Layout';
import { SHIELD_TIME } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { minutesAndSeconds, useServerTime } from '@/hooks/useServerTime';
import { useT } from '@/hooks/useWording';
import { device } from '@/services/device';
import { lookUp, typePin, useCheckIn } from '@/stores/check-in';
import { useSession } from '@/stores/session';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';
import { Confirmation } from './Confirmation';

const AFTER_RESULT_IS_DRAWN = 100;
const SLOTS = Array.from({ length: LIMITS.pinLength }, (_, index) => index);

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: 6 },
  slot: {
    flex: 1,
    height: size.mainButton,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // Unseen, but iOS sends no touch to a view that is fully transparent, and paste needs one.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: Platform.OS === 'web' ? 0 : 0.02,
    color: 'transparent',
    fontSize: 16,
  },
  card: { paddingTop: 0, gap: space.xs },
});

function LockedCard({ until }: { until: number }): ReactElement {
  const t = useT();
  const { ink } = useTheme().tones.stop;
  const timeLeft = useServerTime((now) => minutesAndSeconds(until - now));
  return (
    <Card tone="stop" style={styles.card}>
      <Caption />
      <View style={layout.row}>
        <Icon name="lock-closed" colour={ink} />
        <Text variant="title" role="alert" colour={ink} style={layout.fill}>
          {t('gate.locked')}
        </Text>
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

/** One line, so that the digits never move: the label, or what has just been saved. */
function Caption(): ReactElement {
  const t = useT();
  const isSlow = useCheckIn((state) => state.isSlow);
  return (
    <Confirmation>
      <Text variant="label">{t(isSlow ? 'gate.checking' : 'gate.checkIn')}</Text>
    </Confirmation>
  );
}

const Slot = memo(function Slot({
  digit,
  isNext,
}: {
  digit?: string;
  isNext: boolean;
}): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.slot,
        { borderColor: isNext ? theme.accent : theme.muted, borderWidth: isNext ? 2 : 1 },
      ]}
    >
      <Text variant="figure" figures centred maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </View>
  );
});

function PinField(): ReactElement {
  const t = useT();
  const digits = useCheckIn((state) => state.digits);
  const isCovered = useCheckIn((state) => state.result !== null);
  const isOnScreen = useIsFocused();
  const input = useRef<TextInput>(null);
  const [hasFocus, setHasFocus] = useState(false);

  useEffect(() => {
    const focus = (): void => input.current?.focus();
    const blur = (): void => input.current?.blur();
    if (isCovered || !isOnScreen) {
      // The number pad would cover the result's button.
      const leaving = setTimeout(blur, isCovered ? AFTER_RESULT_IS_DRAWN : 0);
      return () => clearTimeout(leaving);
    }
    focus();
    // The second tap of a double tap can take the keyboard away again.
    const timer = setTimeout(() => {
      if (device.isTyping()) return;
      blur();
      focus();
    }, SHIELD_TIME);
    return () => clearTimeout(timer);
  }, [isCovered, isOnScreen]);

  return (
    <View>
      <View style={styles.slots} aria-hidden>
        {SLOTS.map((slot) => (
          <Slot key={slot} digit={digits[slot]} isNext={hasFocus && slot === digits.length} />
        ))}
      </View>
      <TextInput
        ref={input}
        aria-label={t('gate.pinField')}
        value={digits}
        onChangeText={typePin}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

function Trouble(): ReactElement | null {
  const t = useT();
  const trouble = useCheckIn((state) => state.trouble);
  if (trouble === 'not_a_pin') return <Banner tone="stop" text={t('cause.not_a_pin')} live />;
  return (
    trouble && (
      <>
        <FailureBanner failure={trouble} offlineStep={t('gate.outageSteps')} />
        <Button kind="outline" label={t('common.tryAgain')} onPress={lookUp} />
      </>
    )
  );
}

export function PinCard(): ReactElement {
  const lockedUntil = useSession((session) => Date.parse(session.account?.pin_locked_until ?? ''));
  if (useServerTime((now) => now < lockedUntil)) return <LockedCard until={lockedUntil} />;
  return (
    <Card style={styles.card}>
      <Caption />
      <PinField />
      <Trouble />
    </Card>
  );
}
