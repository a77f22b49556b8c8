import { i18n } from '@estate-pass/contract';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { device } from '@/services/device';

export const askToDiscard = (): Promise<boolean> =>
  device.ask({
    text: i18n.t('common.discardTitle'),
    yes: i18n.t('common.discard'),
    no: i18n.t('common.keepEditing'),
  });

/** Asks before a screen with typed text is left. */
export function useLeaveQuestion(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, ({ data }) => {
    void askToDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
}
