import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { Fact } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { TapShield } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { useDates, useT, useZone } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { device } from '@/services/device';
import { intentOf, nextVisitor, setAside, useCheckIn } from '@/stores/check-in';
import { isLate, type PinResult } from '@/stores/pin-result';
import { useWrites } from '@/stores/writes';
import { useTheme } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { MainActions, RareActions } from './ResultActions';
import { HostCountdown, PartyFacts, PassFacts } from './ResultFacts';
import { BLANK_LOOK, lookOf } from './result-look';

const NARROW = 360;

const styles = StyleSheet.create({
  // A browser keeps the layout of what is merely invisible, which saves it a frame.
  hidden: (Platform.OS === 'web' ? { visibility: 'hidden' } : { display: 'none' }) as ViewStyle,
  // And with this, it lays the result out without the screens around it.
  apart: (Platform.OS === 'web' ? { contain: 'strict' } : {}) as ViewStyle,
  content: { paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s },
});

function Advice({ result, step }: { result: PinResult; step: string }): ReactElement {
  const t = useT();
  const { kind, pass } = result;
  return (
    <>
      {kind === 'unanswered' && pass && isLate(pass, serverNow()) && (
        <Banner tone="wait" icon="time" text={t('result.title.late')} />
      )}
      {kind === 'late' && pass?.status === 'approved' && (
        <Banner tone="go" icon="checkmark-circle" text={t('result.title.approved')} />
      )}
      {kind === 'awaiting_host' && pass && <HostCountdown pass={pass} />}
      <Card>
        <Text variant="label">{t('result.whatToDo')}</Text>
        <Text variant="strong">{step}</Text>
      </Card>
    </>
  );
}

function TypedPin({ triesLeft }: PinResult): ReactElement {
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
  result,
  onSettled,
}: {
  result: PinResult | null;
  onSettled(): void;
}): ReactElement {
  const t = useT();
  const wording = { t, dates: useDates(), zone: useZone(), now: serverNow() };
  const look = result ? lookOf(result, wording) : BLANK_LOOK;
  const { ink, tint } = useTheme().tones[look.tone];
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW;
  const write = useWrites((writes) => writes[(result && intentOf(result)?.id) ?? '']);
  const busy = write?.stage === 'sending';
  const button = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const hasForm = useCheckIn((state) => state.aside !== null);

  const signal = useEffectEvent(({ pass }: PinResult) => {
    device.vibrate(look.pulses);
    device.announce(dotted(look.title, pass?.visitor_name, look.step));
  });
  useEffect(() => {
    if (result) signal(result);
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }, [result]);

  const goBack = useEffectEvent(() => (hasForm ? setAside(null) : busy || nextVisitor()));
  const isShown = result !== null;
  useEffect(() => (isShown ? device.takeBackButton(() => goBack()) : undefined), [isShown]);

  // On the web the button takes the focus only now, so an Enter typed straight after the digits admits nobody.
  function settle(): void {
    button.current?.focus();
    onSettled();
  }

  return (
    <View
      testID={result ? 'result' : undefined}
      role="dialog"
      aria-modal={result !== null}
      aria-label={look.title}
      style={[
        StyleSheet.absoluteFill,
        styles.apart,
        { backgroundColor: tint, paddingTop: top, paddingBottom: bottom },
        (!result || hasForm) && styles.hidden,
      ]}
    >
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={[layout.page, styles.content]}>
        <View style={layout.row}>
          <Icon name={look.icon} colour={ink} size={48} />
          <RareActions result={result} write={write} />
        </View>
        <View role={result ? 'alert' : undefined}>
          <Text
            variant={isNarrow ? 'figure' : 'result'}
            role="heading"
            colour={ink}
            maxFontSizeMultiplier={1.3}
          >
            {look.title}
          </Text>
        </View>
        {(!result || result.pass) && <PartyFacts pass={result?.pass} />}
        {result && look.step && <Advice result={result} step={look.step} />}
        {result && !result.pass ? <TypedPin {...result} /> : <PassFacts pass={result?.pass} />}
      </ScrollView>
      <MainActions ref={button} result={result} write={write} tone={look.tone} />
      {result && !hasForm && <TapShield after={result} fromStart onLift={settle} />}
    </View>
  );
}
