import { ALERT_TYPE, Toast } from 'react-native-alert-notification';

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
