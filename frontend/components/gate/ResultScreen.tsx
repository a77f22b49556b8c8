import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import {
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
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
import { BLANK_LOOK, lookOf } from './verdict-look';

const NARROW = 360;

const styles = StyleSheet.create({
  // A browser keeps the layout of what is merely invisible, which saves it a frame.
  hidden: (Platform.OS === 'web' ? { visibility: 'hidden' } : { display: 'none' }) as ViewStyle,
  content: { paddingHorizontal: space.l, paddingTop: space.xl, paddingBottom: space.m },
  actions: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
});

function Advice({ verdict, step }: { verdict: Verdict; step: string }): ReactElement {
  const t = useT();
  const { kind, pass } = verdict;
  return (
    <>
      {kind === 'awaiting_host' && pass && <HostCountdown pass={pass} />}
      {kind === 'unanswered' && pass && isLate(pass, serverNow()) && (
        <Banner tone="wait" icon="time" text={t('result.title.late')} />
      )}
      <Card>
        <Text variant="label">{t('result.whatToDo')}</Text>
        <Text variant="strong">{step}</Text>
      </Card>
    </>
  );
}

function TypedPin({ triesLeft }: Verdict): ReactElement {
  const t = useT();
  return (
    <>
      <Fact label={t('passes.pin')} value={useCheckIn((state) => state.digits)} large />
      {triesLeft !== undefined && (
        <Text variant="title">{t('result.triesLeft', { count: triesLeft })}</Text>
      )}
    </>
  );
}

/**
 * Stays built between cars, blank and hidden. Filling it in takes a fraction of the time that
 * building it would, and that time falls between the sixth digit and the answer.
 */
export function ResultScreen({
  verdict,
  onSettled,
}: {
  verdict: Verdict | null;
  onSettled(): void;
}): ReactElement {
  const t = useT();
  const wording = { t, dates: useDates(), zone: useZone(), now: serverNow() };
  const look = verdict ? lookOf(verdict, wording) : BLANK_LOOK;
  const { ink, tint } = useTheme().tones[look.tone];
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW;
  const write = useWrites((writes) => writes[(verdict && intentOf(verdict)?.id) ?? '']);
  const busy = write?.stage === 'sending';
  const button = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const mayAct = !verdict || verdict.action !== undefined;

  const signal = useEffectEvent(({ pass }: Verdict) => {
    device.vibrate(look.pulses);
    device.announce(dotted(look.title, pass?.visitor_name, look.step));
  });
  useEffect(() => {
    if (verdict) signal(verdict);
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }, [verdict]);

  useEffect(() => {
    if (!verdict || Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      if (!busy) nextVisitor();
      return true;
    }).remove;
  }, [verdict, busy]);

  // The button takes the focus only now, so an Enter typed straight after the digits admits nobody.
  function settle(): void {
    button.current?.focus();
    onSettled();
  }

  return (
    <View
      testID={verdict ? 'result' : undefined}
      role="dialog"
      aria-modal={verdict !== null}
      aria-label={look.title}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: tint, paddingTop: top, paddingBottom: bottom },
        !verdict && styles.hidden,
      ]}
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        contentContainerStyle={[layout.page, layout.roomy, styles.content]}
      >
        <Icon name={look.icon} colour={ink} size={isNarrow ? 44 : 60} />
        <View role={verdict ? 'alert' : undefined}>
          <Text
            variant={isNarrow ? 'figure' : 'result'}
            role="heading"
            colour={ink}
            maxFontSizeMultiplier={1.3}
          >
            {look.title}
          </Text>
        </View>
        {verdict && look.step && <Advice verdict={verdict} step={look.step} />}
        {verdict && !verdict.pass ? (
          <TypedPin {...verdict} />
        ) : (
          <ResultFacts pass={verdict?.pass} />
        )}
      </ScrollView>
      <View style={[layout.page, layout.column, styles.actions]}>
        {write?.failure ? <FailureBanner failure={write.failure} /> : verdict && <OfflineBar />}
        <Button
          ref={button}
          label={look.button}
          tone={look.tone}
          busy={busy}
          onPress={mayAct ? confirm : nextVisitor}
        />
        {mayAct && (
          <Button
            kind="plain"
            tone="quiet"
            label={t('common.back')}
            disabled={busy}
            onPress={nextVisitor}
          />
        )}
      </View>
      {verdict && <TapShield after={verdict} fromStart onLift={settle} />}
    </View>
  );
}
