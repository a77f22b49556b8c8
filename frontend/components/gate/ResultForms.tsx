import { checkInput, refusalInput, toWallTime } from '@estate-pass/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Submit } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { ScrollScreen } from '@/components/shell/Screen';
import { TapShield } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { askToDiscard } from '@/hooks/useLeaveQuestion';
import { useT, useZone } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { confirm, nextVisitor, setAside, turnAway, useCheckIn } from '@/stores/check-in';
import { visitorName } from '@/stores/names';
import type { PinResult } from '@/stores/pin-result';
import { checkEarlierTime } from './backdating';
import { actionLabel, afterwardsLabel } from './result-look';

interface FrameProps {
  title: string;
  result: PinResult;
  hasText?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

function Frame({ title, result: { pass }, hasText, footer, children }: FrameProps): ReactElement {
  const back = async (): Promise<void> => {
    if (!hasText || (await askToDiscard())) setAside(null);
  };
  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <ScrollScreen title={title} back={back} footer={footer}>
        <Text variant="heading">{visitorName(pass ?? { withheld: true })}</Text>
        {children}
      </ScrollScreen>
      <TapShield after={title} fromStart />
    </View>
  );
}

function TurnAwayForm({ result }: { result: PinResult }): ReactElement {
  const t = useT();
  const form = useCheckedForm({
    defaults: { reason: '' },
    check: (values) => checkInput(refusalInput.pick(['reason']), values),
    send: ({ reason }, { draft }) => turnAway(reason, draft),
    onSaved: nextVisitor,
  });
  const title = t('result.turnAway');
  return (
    <Frame
      title={title}
      result={result}
      hasText={form.hasUnsavedText}
      footer={<Submit form={form} action={title} tone="stop" />}
    >
      <TextField
        form={form}
        name="reason"
        hint={t('result.turnAwayHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Frame>
  );
}

function AfterwardsForm({ result }: { result: PinResult }): ReactElement {
  const t = useT();
  const zone = useZone();
  const form = useCheckedForm({
    defaults: { happened_at: toWallTime(serverNow(), zone) },
    check: ({ happened_at }) => checkEarlierTime(happened_at, zone, result.pass?.checked_in_at),
    send: (time) => confirm(time),
  });
  return (
    <Frame
      title={afterwardsLabel(t, result)}
      result={result}
      footer={<Submit form={form} action={actionLabel(t, result)} />}
    >
      <TimeField form={form} name="happened_at" hint={t('gate.afterwardsHint')} />
    </Frame>
  );
}

/** The forms of the result's rarer actions. */
export function ResultForms(): ReactElement | null {
  const aside = useCheckIn((state) => state.aside);
  const result = useCheckIn((state) => state.aside && state.result);
  if (!result) return null;
  return aside === 'turn_away' ? (
    <TurnAwayForm result={result} />
  ) : (
    <AfterwardsForm result={result} />
  );
}
