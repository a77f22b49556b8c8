import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { hideToast, useToast } from '@/services/toast.web';
import { size, space } from '@/theme/tokens';

// Over the screen's title, so that the page never moves, and clear of its Back button.
const styles = StyleSheet.create({
  over: {
    position: 'absolute',
    top: space.m,
    paddingLeft: space.m + size.target,
    pointerEvents: 'box-none',
  },
});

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
