import { errorText, type Tone } from '@estate-pass/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/hooks/useWording';
import type { Failure } from '@/services/api';
import { device } from '@/services/device';
import { useSession } from '@/stores/session';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';

interface Props {
  tone: Tone;
  text: string;
  detail?: string;
  icon?: IconName;
  endIcon?: IconName;
  /** Announced to screen readers when it appears. */
  live?: boolean;
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.inset,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
});

export function Banner({
  tone,
  text,
  detail,
  icon = 'alert-circle',
  endIcon,
  live,
}: Props): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  useEffect(() => {
    if (live) device.announce(text);
  }, [live, text]);
  return (
    <View
      role={live ? 'alert' : undefined}
      style={[layout.row, styles.banner, { backgroundColor: tint }]}
    >
      <Icon name={icon} colour={ink} />
      <View style={layout.fill}>
        <Text variant="notice" colour={ink}>
          {text}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
      {endIcon && <Icon name={endIcon} colour={ink} />}
    </View>
  );
}

interface FailureProps {
  failure?: Failure | null;
  /** What to do instead, when the cause is a lost connection. */
  offlineStep?: string;
}

export function FailureBanner({ failure, offlineStep }: FailureProps): ReactElement | null {
  const t = useT();
  const isOnline = useSession((session) => session.token !== null && session.online);
  if (!failure) return null;
  if (failure.code === 'no_connection' && isOnline) {
    return <Banner tone="wait" text={t('common.backOnline')} live />;
  }
  const detail = failure.code === 'no_connection' ? offlineStep : undefined;
  return <Banner tone="stop" text={errorText(t, failure)} detail={detail} live />;
}
