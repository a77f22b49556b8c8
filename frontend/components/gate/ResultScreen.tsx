import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBar } from '@/components/shell/Notices';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { TapShield } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { useDates, useT, useZone } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { device } from '@/services/device';
import { confirm, intentOf, nextVisitor, useCheckIn } from '@/stores/check-in';
import { isLate, type Verdict } from '@/stores/verdict';
import { useWrites } from '@/stores/writes';
import { useTheme } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { HostCountdown, ResultFacts } from './ResultFacts';
import { lookOf } from './verdict-look';

const NARROW = 360;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingTop: space.xl, paddingBottom: space.m },
  actions: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
  unringed: { outlineWidth: 0, outlineStyle: 'solid' },
});

function Result({ verdict }: { verdict: Verdict }): ReactElement {
  const t = useT();
  const now = serverNow();
  const look = lookOf(verdict, { t, dates: useDates(), zone: useZone(), now });
  const { ink, tint } = useTheme().tones[look.tone];
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW;
  const pin = useCheckIn((state) => state.digits);
  const write = useWrites((writes) => writes[intentOf(verdict)?.id ?? '']);
  const busy = write?.stage === 'sending';
  const button = useRef<View>(null);
  const { kind, action, pass, triesLeft } = verdict;

  const signal = useEffectEvent((_verdict: Verdict) => {
    device.vibrate(look.pulses);
    device.announce(dotted(look.title, pass?.visitor_name, look.step));
  });
  useEffect(() => signal(verdict), [verdict]);

  return (
    <Modal
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={look.title}
      onRequestClose={busy ? () => undefined : nextVisitor}
    >
      <View
        testID="result"
        style={[layout.fill, { backgroundColor: tint, paddingTop: top, paddingBottom: bottom }]}
      >
        {/* First to take the focus, so an Enter typed after the digits admits nobody. */}
        <ScrollView
          tabIndex={0}
          style={styles.unringed}
          contentContainerStyle={[layout.page, layout.roomy, styles.content]}
        >
          <Icon name={look.icon} colour={ink} size={isNarrow ? 44 : 60} />
          <View role="alert">
            <Text
              variant={isNarrow ? 'figure' : 'result'}
              role="heading"
              colour={ink}
              maxFontSizeMultiplier={1.3}
            >
              {look.title}
            </Text>
          </View>
          {kind === 'awaiting_host' && pass && <HostCountdown pass={pass} />}
          {kind === 'unanswered' && pass && isLate(pass, now) && (
            <Banner tone="wait" icon="time" text={t('result.title.late')} />
          )}
          {look.step && (
            <Card>
              <Text variant="label">{t('result.whatToDo')}</Text>
              <Text variant="strong">{look.step}</Text>
            </Card>
          )}
          {pass ? <ResultFacts pass={pass} /> : <Fact label={t('passes.pin')} value={pin} large />}
          {triesLeft !== undefined && (
            <Text variant="title">{t('result.triesLeft', { count: triesLeft })}</Text>
          )}
        </ScrollView>
        <View style={[layout.page, layout.column, styles.actions]}>
          {write?.failure ? <FailureBanner failure={write.failure} /> : <OfflineBar />}
          <Button
            ref={button}
            label={look.button}
            tone={look.tone}
            busy={busy}
            onPress={action ? confirm : nextVisitor}
          />
          {action && (
            <Button
              kind="plain"
              tone="quiet"
              label={t('common.back')}
              disabled={busy}
              onPress={nextVisitor}
            />
          )}
        </View>
        <TapShield after={verdict} fromStart onLift={() => button.current?.focus()} />
      </View>
    </Modal>
  );
}

/** Covers the guard's screens from the sixth digit until the next car. */
export function ResultScreen(): ReactElement {
  const verdict = useCheckIn((state) => state.verdict);
  // The second tap of a double tap must not land on the tab bar that was under the button.
  const [closings, setClosings] = useState(0);
  useEffect(
    () =>
      useCheckIn.subscribe(
        (state, before) => before.verdict && !state.verdict && setClosings((count) => count + 1),
      ),
    [],
  );
  return (
    <>
      {verdict && <Result verdict={verdict} />}
      <TapShield after={closings} />
    </>
  );
}
