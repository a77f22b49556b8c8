import type { Visit } from '@estate-pass/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServerTime } from '@/hooks/useServerTime';
import { useDates, useT } from '@/hooks/useWording';
import { checkOut, exitIntent } from '@/stores/gate';
import { visitorName } from '@/stores/names';
import { useSession } from '@/stores/session';
import { useWrites } from '@/stores/writes';
import { useTheme } from '@/theme/ThemeProvider';

interface Props {
  visit: Visit;
  gone: boolean;
  hold(): void;
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});

export function VisitDetails({ visit }: { visit: Visit }): ReactElement {
  const t = useT();
  const dates = useDates();
  const { tones } = useTheme();
  const isOwnGate = useSession((session) => session.account?.gate?.id === visit.gate_id);
  const isOverdue = useServerTime((now) => now > Date.parse(visit.due_at));
  return (
    <>
      <Text variant="small" muted>
        {dotted(
          t('common.unit', { label: visit.unit_label }),
          t('common.people', { count: visit.party_size }),
        )}
      </Text>
      <Text variant="small" muted>
        {dotted(
          t('gate.inAt', { time: dates.moment(visit.entered_at) }),
          visit.plate,
          visit.kind === 'walk_up' && t('event.walk_up'),
          !isOwnGate && visit.gate_name,
        )}
        {isOverdue && ' · '}
        {isOverdue && (
          <Text variant="notice" colour={tones.wait.ink}>
            {t('gate.overdue')}
          </Text>
        )}
      </Text>
    </>
  );
}

export const InsideRow = memo(function InsideRow({ visit, gone, hold }: Props): ReactElement {
  const t = useT();
  const { tones, muted } = useTheme();
  const intent = exitIntent(visit);
  const write = useWrites((writes) => writes[intent.id]);
  const name = visitorName(visit);
  return (
    <Card tone={gone ? 'go' : undefined} style={layout.column} testID="inside-row">
      <View style={layout.pair}>
        <Touchable
          role="link"
          disabled={gone}
          onPress={() => router.navigate(`/visit/${visit.id}`)}
          style={layout.lead}
        >
          <Text variant="strong">
            {name} <Icon name="chevron-forward" colour={muted} size={14} />
          </Text>
          <VisitDetails visit={visit} />
        </Touchable>
        <View>
          {/* The button keeps its room after the check-out, so that no row moves. */}
          <View collapsable={false} style={gone && styles.unseen} aria-hidden={gone}>
            <Button
              kind="outline"
              label={t('gate.checkOut')}
              spoken={t('gate.checkOutName', { name })}
              busy={write?.stage === 'sending'}
              disabled={gone}
              onPress={() => {
                hold();
                void checkOut({ visit_id: visit.id }, intent).then(hold);
              }}
            />
          </View>
          {gone && (
            <View role="status" style={styles.overlay}>
              <Text variant="notice" colour={tones.go.ink} centred>
                {t('event.check_out')}
              </Text>
            </View>
          )}
        </View>
      </View>
      {!gone && <FailureBanner failure={write?.failure} offlineStep={t('gate.writeItDown')} />}
    </Card>
  );
});
