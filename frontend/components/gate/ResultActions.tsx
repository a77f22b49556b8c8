import type { Tone } from '@estate-pass/contract';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBar } from '@/components/shell/Notices';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/Layout';
import { useT } from '@/hooks/useWording';
import { confirm, nextVisitor, setAside } from '@/stores/check-in';
import type { PinResult } from '@/stores/pin-result';
import type { Write } from '@/stores/writes';
import { space } from '@/theme/tokens';
import { actionLabel, afterwardsLabel } from './result-look';

const BLANK: PinResult = { kind: 'valid', action: 'check_in' };

const styles = StyleSheet.create({
  rare: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  main: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
});

const takeAction = (): void => void confirm();
const openAfterwards = (): void => setAside('afterwards');
const openTurnAway = (): void => setAside('turn_away');

interface Props {
  result: PinResult | null;
  write?: Write;
}

/** At the top of the screen, out of the thumb's way. */
export function RareActions({ result, write }: Props): ReactElement {
  const t = useT();
  const shared = { kind: 'plain', tone: 'quiet', disabled: write?.stage === 'sending' } as const;
  return (
    <View style={styles.rare}>
      {(result ?? BLANK).action && (
        <Button {...shared} label={afterwardsLabel(t, result ?? BLANK)} onPress={openAfterwards} />
      )}
      {(!result || result.pass) && (
        <Button {...shared} label={t('result.turnAway')} onPress={openTurnAway} />
      )}
    </View>
  );
}

export function MainActions({
  result,
  write,
  tone,
  ref,
}: Props & { tone: Tone; ref: Ref<View> }): ReactElement {
  const t = useT();
  const shown = result ?? BLANK;
  const busy = write?.stage === 'sending';
  const acts = { label: actionLabel(t, shown), busy, onPress: takeAction };
  const movesOn = { disabled: busy, onPress: nextVisitor };
  const isMain = shown.action && !shown.isSecondary;
  return (
    <View testID="main-actions" style={[layout.page, layout.column, styles.main]}>
      {write?.failure ? (
        <FailureBanner failure={write.failure} offlineStep={t('gate.writeItDown')} />
      ) : (
        result && <OfflineBar />
      )}
      <Button
        ref={ref}
        tone={tone}
        {...(isMain ? acts : { ...movesOn, label: t('result.next') })}
      />
      {isMain && <Button kind="plain" tone="quiet" label={t('common.back')} {...movesOn} />}
      {shown.action && !isMain && <Button kind="outline" tone={tone} {...acts} />}
    </View>
  );
}
