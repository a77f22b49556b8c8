import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useT } from '@/hooks/useWording';
import { useConfirmation, type Undoable } from '@/stores/confirmation';
import { undo, undoIntentId } from '@/stores/gate';
import { useWrites } from '@/stores/writes';
import { useTheme } from '@/theme/ThemeProvider';
import { size } from '@/theme/tokens';

const styles = StyleSheet.create({ line: { minHeight: size.target } });

export function UndoButton({ until, ...event }: Undoable & { until: number }): ReactElement | null {
  const t = useT();
  const busy = useWrites((writes) => writes[undoIntentId(event.eventId)]?.stage === 'sending');
  if (useServerTime((now) => now >= until)) return null;
  return (
    <Button
      kind="plain"
      label={t('gate.undo')}
      spoken={`${t('gate.undo')}: ${t(`event.${event.kind}`)}, ${event.name}`}
      busy={busy}
      onPress={() => undo(event)}
    />
  );
}

export function UndoFailure({ eventId }: { eventId: string }): ReactElement {
  return <FailureBanner failure={useWrites((writes) => writes[undoIntentId(eventId)]?.failure)} />;
}

/** What was saved last, with its Undo. `children` hold its place while there is nothing. */
export function Confirmation({ children }: { children?: ReactNode }): ReactElement | null {
  const t = useT();
  const { ink } = useTheme().tones.go;
  const saved = useConfirmation((state) => state.last);
  // Each tab has one, and a screen reader must hear it once.
  const isOnScreen = useIsFocused();
  const last = isOnScreen ? saved : null;
  if (!last && !children) return null;
  return (
    <>
      <View role="status" testID="confirmation" style={[layout.row, styles.line]}>
        {last ? (
          <>
            <Icon name="checkmark-circle" colour={ink} />
            <View style={layout.fill}>
              <Text variant="notice" colour={ink} numberOfLines={last.unit ? 1 : 2}>
                {last.summary}
              </Text>
              {last.unit ? (
                <Text variant="small" muted numberOfLines={1}>
                  {t('common.unit', { label: last.unit })}
                </Text>
              ) : null}
            </View>
            {last.undo && <UndoButton {...last.undo} />}
          </>
        ) : (
          children
        )}
      </View>
      {last?.undo && <UndoFailure eventId={last.undo.eventId} />}
    </>
  );
}
