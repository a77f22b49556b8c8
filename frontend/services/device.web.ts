import { setStringAsync } from 'expo-clipboard';
import type { device as native } from './device';

export const device: typeof native = {
  ask: async ({ text }) => window.confirm(text),

  async share(_message, link) {
    if (!(await setStringAsync(link))) throw new Error('The browser refused the clipboard');
    return 'copied';
  },

  vibrate: (pulses) => void navigator.vibrate?.(pulses.flatMap((pulse) => [pulse, 120])),

  isTyping: () => document.activeElement instanceof HTMLInputElement,

  // What matters has the alert role, which browsers announce by themselves.
  announce: () => undefined,

  setScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },

  setLanguage(language) {
    document.documentElement.lang = language;
  },

  restart: () => window.location.reload(),
};
