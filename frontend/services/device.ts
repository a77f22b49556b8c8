import type { Language } from '@estate-pass/contract';
import {
  AccessibilityInfo,
  Alert,
  Appearance,
  Keyboard,
  Platform,
  Share,
  Vibration,
} from 'react-native';

export interface Question {
  text: string;
  yes: string;
  no: string;
}

/** What a phone does natively, and a browser in its own way. */
export const device = {
  ask: ({ text, yes, no }: Question): Promise<boolean> =>
    new Promise((resolve) =>
      Alert.alert(text, undefined, [
        { text: no, style: 'cancel', onPress: () => resolve(false) },
        { text: yes, style: 'destructive', onPress: () => resolve(true) },
      ]),
    ),

  async share(message: string, _link: string): Promise<'shared' | 'copied'> {
    await Share.share({ message });
    return 'shared';
  },

  /** Each pulse is that many milliseconds. iOS has one length, and keeps only the count. */
  vibrate(pulses: readonly number[]): void {
    const gaps = pulses.map((_, index) => (index === 0 ? 0 : 120));
    Vibration.vibrate(
      Platform.OS === 'ios' ? gaps : pulses.flatMap((pulse, index) => [gaps[index] ?? 0, pulse]),
    );
  },

  isTyping: (): boolean => Keyboard.isVisible(),

  announce: (text: string): void => AccessibilityInfo.announceForAccessibility(text),

  /** Native pickers and dialogs follow this too. */
  setScheme: (scheme: 'light' | 'dark' | 'system'): void =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),

  setLanguage: (_language: Language): void => undefined,

  restart: (): void => undefined,
};
