import { i18n } from '@estate-pass/contract';
import * as Notifications from 'expo-notifications';
import { nanoid } from 'nanoid/non-secure';
import { inAppPush } from './push-in-app';
import type { PushService } from './push-service';

const CHANNEL = 'arrivals';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const push: PushService = {
  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('passes.arrival'),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? `local:${nanoid()}` : null;
  },

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const passId = response?.notification.request.content.data?.passId;
      if (typeof passId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(passId);
    }
    // The tap may be what started the app.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const stopInApp = inAppPush.onOpen(handler);
    return () => {
      subscription.remove();
      stopInApp();
    };
  },

  async present(notice) {
    if (!(await Notifications.getPermissionsAsync()).granted) return inAppPush.present(notice);
    const { passId, title, body } = notice;
    await Notifications.scheduleNotificationAsync({
      identifier: passId,
      content: { title, body, data: { passId } },
      trigger: { channelId: CHANNEL },
    });
  },

  withdraw(passId) {
    inAppPush.withdraw(passId);
    const dismissal = passId
      ? Notifications.dismissNotificationAsync(passId)
      : Notifications.dismissAllNotificationsAsync();
    dismissal.catch(() => undefined);
  },
};
