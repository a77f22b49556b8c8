import { router } from 'expo-router';
import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { dotted, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useT } from '@/hooks/useWording';
import { useSession } from '@/stores/session';
import { useTheme } from '@/theme/ThemeProvider';
import { size, space } from '@/theme/tokens';

interface Props {
  title: string;
  /** A screen with a way back has no tab bar under it. */
  back?: boolean | (() => void);
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.m,
    paddingBottom: space.s,
  },
  side: { width: size.target, height: size.target, justifyContent: 'center' },
  content: { paddingTop: space.xs, paddingBottom: space.m },
  footer: { paddingTop: space.s, paddingBottom: space.m },
});

/** Gate phones are shared, so a guard's screens always name who is signed in. */
function Whereabouts(): ReactElement | null {
  const t = useT();
  const account = useSession((session) => session.account);
  if (!account) return null;
  const community = account.community.name;
  return (
    <Text variant="small" muted centred>
      {account.unit
        ? dotted(community, t('common.unit', { label: account.unit.label }))
        : t('gate.signedInAs', { community, name: account.display_name })}
    </Text>
  );
}

export function Screen({ title, back, children }: Props): ReactElement {
  const t = useT();
  const theme = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: back ? bottom : 0,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: theme.background }]}
    >
      <View role="main" style={[layout.fill, clearance]}>
        <View style={[layout.page, styles.header]}>
          {back && (
            <Touchable
              aria-label={t('common.back')}
              onPress={back === true ? goBack : back}
              style={styles.side}
            >
              <Icon name="chevron-back" colour={theme.accent} size={26} />
            </Touchable>
          )}
          <View style={layout.fill}>
            <Text variant="title" role="heading" centred>
              {title}
            </Text>
            <Whereabouts />
          </View>
          {back && <View style={styles.side} />}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Scrolls a view of the screen into sight. Of several that ask together, the first is shown. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

export function ScrollScreen({
  children,
  footer,
  ...screen
}: Props & { footer?: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isRevealing = useRef(false);
  const reveal = useCallback((view: View) => {
    if (isRevealing.current || !content.current) return;
    isRevealing.current = true;
    setTimeout(() => (isRevealing.current = false));
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: top - space.s, animated: false }),
    );
  }, []);
  return (
    <Screen {...screen}>
      <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
        <View ref={content} style={[layout.page, layout.roomy, styles.content]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {footer && <View style={[layout.page, layout.column, styles.footer]}>{footer}</View>}
    </Screen>
  );
}
