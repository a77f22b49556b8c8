import type { Translation } from '@estate-pass/contract';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useT } from '@/hooks/useWording';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';

export interface Tab {
  route: string;
  label: keyof Translation['tab'];
  icon: IconName;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    minHeight: size.tabBar,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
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
        {tabs.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const colour = selected ? theme.accent : theme.muted;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={t(`tab.${label}`)}
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={icon} colour={colour} size={24} />
              <Text variant="tab" colour={colour} centred maxFontSizeMultiplier={1.3}>
                {t(`tab.${label}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function RoleTabs({ tabs }: { tabs: Tab[] }): ReactElement {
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
