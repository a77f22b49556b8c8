import type { PushService } from './push-service';
import { hideToast, showToast } from './toast';

let openPass: ((passId: string) => void) | undefined;
let shownFor: string | undefined;

export const inAppPush: PushService = {
  register: async () => null,
  onOpen(handler) {
    openPass = handler;
    return () => (openPass = undefined);
  },
  async present({ passId, title, body }) {
    shownFor = passId;
    showToast({ tone: 'wait', title, body, onPress: () => openPass?.(passId) });
  },
  withdraw: (passId = shownFor) => passId === shownFor && hideToast(),
};
