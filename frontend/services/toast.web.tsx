import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/theme/tokens';
import type { ToastMessage } from './toast';

const SHOWN_FOR = 15_000;
const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

// Over the screen's title, so that the page never moves, and clear of its Back button.
const styles = StyleSheet.create({
  over: {
    position: 'absolute',
    top: space.m,
    paddingLeft: space.m + size.target,
    pointerEvents: 'box-none',
  },
});

export const hideToast = (): void => useToast.setState({ message: null });

/** Errors already stay in the screen, so the web shows only what can be opened. */
export function showToast(message: ToastMessage): void {
  if (!message.onPress) return;
  useToast.setState({ message });
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_FOR);
}

export function ToastHost({ children }: { children: ReactElement }): ReactElement {
  const { message } = useToast();
  return (
    <>
      {children}
      {message && (
        <View style={[layout.page, styles.over]}>
          <Touchable
            onPress={() => {
              hideToast();
              message.onPress?.();
            }}
          >
            <Banner
              tone={message.tone}
              icon="notifications"
              text={message.title}
              endIcon="chevron-forward"
              live
            />
          </Touchable>
        </View>
      )}
    </>
  );
}
