import type { Translation } from '@estate-pass/contract';
import { useFocusEffect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { dotted, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useT } from '@/hooks/useWording';
import { switchReleaseWhenIdle } from '@/services/releases';
import { useWrites } from '@/stores/writes';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';

export interface Tab {
  route: string;
  label: keyof Translation['tab'];
  icon: IconName;
  /** How many visitors wait behind this tab. */
  waiting?: number;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    minHeight: size.tabBar,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.tabBar,
  },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '55%',
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
});

/** It floats clear of the edges, but takes its own room so that it never covers a row. */
function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const t = useT();
  const theme = useTheme();
  return (
    <View
      role="navigation"
      style={[
        layout.page,
        { paddingTop: space.s, paddingBottom: Math.max(insets.bottom, space.m) },
      ]}
    >
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: theme.card, borderColor: theme.hairline }]}
      >
        {tabs.map(({ route, label, icon, waiting }) => {
          const selected = state.routes[state.index]?.name === route;
          const colour = selected ? theme.accent : theme.muted;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={dotted(
                t(`tab.${label}`),
                !!waiting && t('common.waiting', { count: waiting }),
              )}
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={icon} colour={colour} size={24} />
              <Text variant="tab" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`tab.${label}`)}
              </Text>
              {waiting ? (
                <Text
                  variant="tab"
                  testID="waiting-count"
                  colour={theme.tones.wait.tint}
                  maxFontSizeMultiplier={1.3}
                  style={[styles.count, { backgroundColor: theme.tones.wait.ink }]}
                >
                  {waiting}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const isSaving = (): boolean =>
  Object.values(useWrites.getState()).some(({ stage }) => stage === 'sending');

/** A new release waits while `isBusy`, which must be the same function on every render. */
export function RoleTabs({ tabs, isBusy }: { tabs: Tab[]; isBusy?(): boolean }): ReactElement {
  // Only while a tab is in front, so never with a form open.
  useFocusEffect(
    useCallback(() => switchReleaseWhenIdle(() => !isSaving() && !isBusy?.()), [isBusy]),
  );
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
