import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/tokens';
import type { ToastMessage } from './toast';

const SHOWN_FOR = 15_000;
const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

const hide = (): void => useToast.setState({ message: null });

/** Errors already stay in the screen, so the web shows only what can be opened. */
export function showToast(message: ToastMessage): void {
  if (!message.onPress) return;
  useToast.setState({ message });
  clearTimeout(timer);
  timer = setTimeout(hide, SHOWN_FOR);
}

export function ToastHost({ children }: { children: ReactElement }): ReactElement {
  const { message } = useToast();
  return (
    <>
      {message && (
        <View style={{ padding: space.s }}>
          <Touchable
            onPress={() => {
              hide();
              message.onPress?.();
            }}
          >
            <Banner
              tone={message.tone}
              icon="notifications"
              text={message.title}
              detail={message.body}
              live
            />
          </Touchable>
        </View>
      )}
      {children}
    </>
  );
}
