import type { Visit } from '@estate-pass/contract';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { TapShield } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useSteadyRows } from '@/hooks/useSteadyRows';
import { useDates, useT } from '@/hooks/useWording';
import { checkOut, exitIntent, insideList, visitorName } from '@/stores/gate';
import { useWrites } from '@/stores/writes';
import { useTheme } from '@/theme/ThemeProvider';

interface RowProps {
  visit: Visit;
  gone: boolean;
  hold(): void;
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});

const InsideRow = memo(function InsideRow({ visit, gone, hold }: RowProps): ReactElement {
  const t = useT();
  const dates = useDates();
  const { tones } = useTheme();
  const write = useWrites((writes) => writes[exitIntent(visit).id]);
  const isOverdue = useServerTime((now) => now > Date.parse(visit.due_at ?? ''));
  const name = visitorName(visit);
  return (
    <Card tone={gone ? 'go' : undefined} style={layout.column} testID="inside-row">
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong">{name}</Text>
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
            )}
            {isOverdue && ' · '}
            {isOverdue && (
              <Text variant="notice" colour={tones.wait.ink}>
                {t('gate.overdue')}
              </Text>
            )}
          </Text>
        </View>
        <View>
          {/* The button keeps its room after the check-out, so that no row moves. */}
          <View style={gone && styles.unseen} aria-hidden={gone}>
            <Button
              kind="outline"
              label={t('gate.checkOut')}
              spoken={t('gate.checkOutName', { name })}
              busy={write?.stage === 'sending'}
              disabled={gone}
              onPress={() => {
                hold();
                void checkOut(visit).then(hold);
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
      {!gone && <FailureBanner failure={write?.failure} />}
    </Card>
  );
});

export function InsideScreen(): ReactElement {
  const t = useT();
  const { items, loadedAt } = insideList.use();
  const { rows, hold } = useSteadyRows(items);
  const people = items.reduce((count, visit) => count + visit.party_size, 0);
  const [topHeight, setTopHeight] = useState(0);
  const messages = useWrites((writes) =>
    Object.keys(writes)
      .filter((id) => writes[id]?.failure)
      .join(),
  );
  // When rows do have to move, a tap that was aimed before the move must not land after it.
  const arrangement = [topHeight, messages, ...rows.map((row) => row.id)].join();

  function holdWithoutTakingTheTouch(): boolean {
    hold();
    return false;
  }

  return (
    <Screen title={loadedAt === null ? t('tab.inside') : t('gate.insideTitle', { count: people })}>
      <ListTop
        list={insideList}
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
      />
      <View style={layout.fill} onStartShouldSetResponderCapture={holdWithoutTakingTheTouch}>
        <Rows
          list={insideList}
          empty={t('gate.noneInside')}
          data={rows}
          renderItem={({ item: row }) => <InsideRow visit={row.item} gone={row.gone} hold={hold} />}
        />
        <TapShield after={arrangement} />
      </View>
    </Screen>
  );
}
