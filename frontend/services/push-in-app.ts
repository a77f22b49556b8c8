import type { PushService } from './push-service';
import { showToast } from './toast';

let openPass: ((passId: string) => void) | undefined;

export const inAppPush: PushService = {
  register: async () => null,
  onOpen(handler) {
    openPass = handler;
    return () => (openPass = undefined);
  },
  present: async ({ passId, title, body }) =>
    showToast({ tone: 'wait', title, body, onPress: () => openPass?.(passId) }),
};
