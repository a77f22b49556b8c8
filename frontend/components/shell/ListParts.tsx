import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
  type ViewProps,
} from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useWording';
import type { Failure } from '@/services/api';
import type { ListView } from '@/stores/list-store';
import { useTheme } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { Notices, useIsOffline } from './Notices';

type AnyList = Pick<ListView<never>, 'refresh' | 'showMore'> & {
  use(): { loadedAt: number | null; failure: Failure | null; hasMore: boolean };
};

const styles = StyleSheet.create({
  top: { paddingBottom: space.s },
  rows: { paddingBottom: space.m },
  header: { marginBottom: space.s },
  separator: { height: space.s },
  footer: { marginTop: space.s },
  placeholder: { paddingVertical: space.l, paddingHorizontal: space.m },
});

function Placeholder({ text }: { text: string }): ReactElement {
  return (
    <Text muted centred style={styles.placeholder}>
      {text}
    </Text>
  );
}

export function Retry({
  failure,
  retry,
}: {
  failure?: Failure | null;
  retry(): unknown;
}): ReactElement | null {
  const t = useT();
  if (!failure || failure.code === 'no_connection') return null;
  return (
    <View style={layout.column}>
      <FailureBanner failure={failure} />
      <Button kind="outline" label={t('common.tryAgain')} onPress={retry} />
    </View>
  );
}

/** Stands in for content that has not loaded: on its way, or out of reach. */
export function Waiting({ failure }: { failure?: Failure | null }): ReactElement | null {
  const t = useT();
  const { accent } = useTheme();
  if (useIsOffline(failure)) return <Placeholder text={t('common.nothingCached')} />;
  return failure ? null : (
    <ActivityIndicator aria-label={t('common.loading')} color={accent} style={styles.placeholder} />
  );
}

export function EmptyList({ list, text }: { list: AnyList; text: string }): ReactElement {
  const { loadedAt, failure } = list.use();
  return loadedAt === null ? <Waiting failure={failure} /> : <Placeholder text={text} />;
}

export function ShowMore({ list }: { list: AnyList }): ReactElement | null {
  const t = useT();
  return list.use().hasMore ? (
    <Button kind="plain" label={t('common.showMore')} onPress={list.showMore} />
  ) : null;
}

/** What stays above a list: its age when offline, its failure, corrections, then the screen's own controls. */
export function ListTop({
  list,
  children,
  ...view
}: ViewProps & { list: AnyList; children?: ReactNode }): ReactElement {
  const { loadedAt, failure } = list.use();
  return (
    <View style={[layout.page, layout.column, styles.top]} {...view}>
      <Notices loadedAt={loadedAt} failure={failure} />
      <Retry failure={failure} retry={list.refresh} />
      {children}
    </View>
  );
}

// Not a gap: when its window ends in one, the list finds no row there and draws all of them.
const Separator = (): ReactElement => <View style={styles.separator} />;

export function Rows<Row extends { id: string }>({
  list,
  empty,
  ...props
}: FlatListProps<Row> & { list: AnyList; empty: string; ref?: Ref<FlatList<Row>> }): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      contentContainerStyle={[layout.page, styles.rows]}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      // Without this, a change to any prop draws every row again.
      {...{ strictMode: true }}
      ListEmptyComponent={<EmptyList list={list} text={empty} />}
      ListFooterComponent={<ShowMore list={list} />}
      {...props}
    />
  );
}
