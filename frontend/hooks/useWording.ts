import {
  dateIn,
  datesFor,
  i18n,
  LANGUAGES,
  translator,
  UTC,
  zoneOf,
  type Dates,
  type Language,
  type Zone,
} from '@estate-pass/contract';
import { useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { serverNow } from '@/services/clock';
import { device } from '@/services/device';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { useServerTime } from './useServerTime';

interface Wording {
  t: TFunction;
  dates: Dates;
  zone: Zone;
}

const wordingFor = (language: Language, zone: Zone): Wording => ({
  t: translator(language),
  dates: datesFor(language, zone, serverNow),
  zone,
});

/** One context for all of it, since every row of a long list reads these. */
export const WordingContext = createContext(wordingFor('en', UTC));

export const useT = (): TFunction => useContext(WordingContext).t;
export const useDates = (): Dates => useContext(WordingContext).dates;
export const useZone = (): Zone => useContext(WordingContext).zone;

/** The chosen language, else the phone's first that the app has, else the community's. */
export function useChosenWording(): Wording {
  const choice = usePreferences((preferences) => preferences.locale);
  const community = useSession((session) => session.account?.community);
  const system = useLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean);
  const language = choice === 'system' ? (system ?? community?.default_locale ?? 'en') : choice;
  const zone = useMemo(() => (community ? zoneOf(community) : UTC), [community]);
  const today = useServerTime((now) => dateIn(now, zone));

  useEffect(() => {
    // Stores and services word their notices through the shared instance.
    void i18n.changeLanguage(language);
    device.setLanguage(language);
  }, [language]);
  // At midnight every date on the screen is worded again.
  return useMemo(() => ({ ...wordingFor(language, zone), today }), [language, zone, today]);
}
