import type { Language } from '@estate-pass/contract';
import { getStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  AccessibilityInfo,
  Alert,
  Appearance,
  BackHandler,
  Platform,
  Share,
  Vibration,
} from 'react-native';

export interface Question {
  text: string;
  yes: string;
  no: string;
}

const PULSE_GAP = 120;
// On iOS every buzz lasts about 400 ms, and a pattern gives the time from one start to the next.
const IOS_PULSE_PERIOD = 650;

/** What a phone does natively, and a browser in its own way. */
export const device = {
  ask: ({ text, yes, no }: Question): Promise<boolean> =>
    new Promise((resolve) =>
      Alert.alert(text, undefined, [
        { text: no, style: 'cancel', onPress: () => resolve(false) },
        { text: yes, style: 'destructive', onPress: () => resolve(true) },
      ]),
    ),

  /** Where there is no share sheet, the link is copied. */
  async share(message: string, _link: string): Promise<'shared' | 'copied'> {
    await Share.share({ message });
    return 'shared';
  },

  /** Each pulse is that many milliseconds. iOS has one length, and keeps only the count. */
  vibrate(pulses: readonly number[]): void {
    const isIos = Platform.OS === 'ios';
    const gaps = pulses.map((_, index) => index && (isIos ? IOS_PULSE_PERIOD : PULSE_GAP));
    // iOS would ignore this pattern while the last one is still running.
    Vibration.cancel();
    Vibration.vibrate(isIos ? gaps : pulses.flatMap((pulse, index) => [gaps[index] ?? 0, pulse]));
  },

  tick: (): void => void selectionAsync().catch(() => undefined),

  readClipboard: (): Promise<string> => getStringAsync(),

  /** Each of these two holds until the function that it gives is called. */
  keepAwake(): () => void {
    const active = activateKeepAwakeAsync();
    return () => void active.then(() => deactivateKeepAwake());
  },

  takeBackButton: (onBack: () => void): (() => void) =>
    BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true)).remove,

  announce: (text: string): void => AccessibilityInfo.announceForAccessibility(text),

  /** Native pickers and dialogs follow this too. */
  setScheme: (scheme: 'light' | 'dark' | 'system'): void =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),

  setLanguage: (_language: Language): void => undefined,

  restart: (): void => undefined,
};
