import type { device as native } from './device';

const AFTER_DRAWING = 50;

// Safari slides its keyboard over the page, where it would cover a form's button.
visualViewport?.addEventListener('resize', () => {
  if (visualViewport?.scale !== 1) return;
  const isCovered = visualViewport.height < innerHeight - 1;
  document.documentElement.style.height = isCovered ? `${visualViewport.height}px` : '';
  if (isCovered) scrollTo(0, 0);
});

export const device: typeof native = {
  ask: async ({ text }) => window.confirm(text),

  async share(text, link) {
    // Closing the sheet is the user's own choice. Any other failure falls back on the clipboard.
    const hadSheet = await navigator.share?.({ text }).then(
      () => true,
      ({ name }: Error) => name === 'AbortError' || name === 'InvalidStateError',
    );
    if (hadSheet) return 'shared';
    await navigator.clipboard.writeText(link);
    return 'copied';
  },

  vibrate: (pulses) => void navigator.vibrate?.(pulses.flatMap((pulse) => [pulse, 120])),

  tick: () => void navigator.vibrate?.(10),

  readClipboard: async () => navigator.clipboard.readText(),

  keepAwake() {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    // The browser lets go whenever the page is hidden, and may refuse on a low battery.
    const take = (): void => void (lock = navigator.wakeLock?.request().catch(() => undefined));
    take();
    document.addEventListener('visibilitychange', take);
    return () => {
      document.removeEventListener('visibilitychange', take);
      void lock?.then((held) => held?.release());
    };
  },

  takeBackButton(onBack) {
    // A spare entry for Back to use up. It stays for the next car, since removing it would race.
    const addSpare = (): void => {
      if (!history.state?.isSpare) history.pushState({ ...history.state, isSpare: true }, '');
    };
    const adding = setTimeout(addSpare, AFTER_DRAWING);
    const listener = (): void => (onBack(), addSpare());
    addEventListener('popstate', listener);
    return () => {
      clearTimeout(adding);
      removeEventListener('popstate', listener);
    };
  },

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
