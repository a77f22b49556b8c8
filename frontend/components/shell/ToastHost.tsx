import type { ReactElement } from 'react';
import { AlertNotificationRoot } from 'react-native-alert-notification';
import { useTheme } from '@/theme/ThemeProvider';

export function ToastHost({ children }: { children: ReactElement }): ReactElement {
  return <AlertNotificationRoot theme={useTheme().scheme}>{children}</AlertNotificationRoot>;
}
