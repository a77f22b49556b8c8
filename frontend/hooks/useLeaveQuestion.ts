import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { device } from '@/services/device';
import { useT } from './useWording';

/** Asks before a screen with typed text is left. */
export function useLeaveQuestion(hasUnsavedText: boolean): void {
  const t = useT();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, ({ data }) => {
    const question = {
      text: t('common.discardTitle'),
      yes: t('common.discard'),
      no: t('common.keepEditing'),
    };
    void device.ask(question).then((discard) => discard && navigation.dispatch(data.action));
  });
}
