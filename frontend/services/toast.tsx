import type { ReactElement } from 'react';
import { ALERT_TYPE, AlertNotificationRoot, Toast } from 'react-native-alert-notification';
import { useTheme } from '@/theme/ThemeProvider';

export interface ToastMessage {
  tone: 'wait' | 'stop';
  title: string;
  body?: string;
  onPress?(): void;
}

export function showToast({ tone, title, body, onPress }: ToastMessage): void {
  Toast.show({
    type: tone === 'stop' ? ALERT_TYPE.DANGER : ALERT_TYPE.WARNING,
    title,
    textBody: body,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export const hideToast = (): void => Toast.hide();

export function ToastHost({ children }: { children: ReactElement }): ReactElement {
  return <AlertNotificationRoot theme={useTheme().scheme}>{children}</AlertNotificationRoot>;
}
