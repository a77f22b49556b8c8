import { datesFor, i18n, LANGUAGES, type Dates, type Language } from '@estate-pass/contract';
import { useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/services/clock';
import { device } from '@/services/device';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

export const useT = (): TFunction => useTranslation(undefined, { i18n, useSuspense: false }).t;

export const useZone = (): string =>
  useSession((session) => session.account?.community.time_zone ?? 'UTC');

export function useDates(): Dates {
  useT();
  const language = i18n.language as Language;
  const zone = useZone();
  return useMemo(() => datesFor(language, zone, serverNow), [language, zone]);
}

/** The chosen language, else the phone's first that the app has, else the community's. */
export function useChosenLanguage(): void {
  const choice = usePreferences((preferences) => preferences.locale);
  const fallback = useSession((session) => session.account?.community.default_locale ?? 'en');
  const system = useLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean);
  const language = choice === 'system' ? (system ?? fallback) : choice;

  useEffect(() => {
    void i18n.changeLanguage(language);
    device.setLanguage(language);
  }, [language]);
}
