import { format, type Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ptBR } from 'date-fns/locale/pt-BR';
import { createInstance, type TFunction } from 'i18next';
import type { ErrorDetails } from './errors';
import type { FieldProblem } from './input';
import { translations } from './locales';
import type { Translation } from './locales/en';
import { LANGUAGES, type Language } from './schemas/accounts';
import { dateIn, daysBetween, toWallTime, type Zone } from './time-zone';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: translations[language] }]),
  ),
  // React and the page templates do their own escaping.
  interpolation: { escapeValue: false },
});

const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((language) => [language, i18n.getFixedT(language)]),
);

export const translator = (language: Language): TFunction => TRANSLATORS[language] as TFunction;

export const causeText = (t: TFunction, problem: Omit<FieldProblem, 'field'>): string =>
  t(`cause.${problem.cause}`, { limit: problem.limit });

export const errorText = (
  t: TFunction,
  error: { code: keyof Translation['error']; details?: ErrorDetails },
): string => t(`error.${error.code}`, { limit: error.details?.limit });

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, fr, pt: ptBR };

type Instant = number | string;

export interface Dates {
  time(at: Instant): string;
  date(at: Instant): string;
  /** The time alone today, with the date on any other day. */
  moment(at: Instant): string;
  /** Always names the day. */
  window(start: Instant, end: Instant): string;
  /** Never says "Today", for a message that may be read on another day. */
  datedWindow(start: Instant, end: Instant): string;
  /** Leaves "Today" out, for lists that are about today. */
  shortWindow(start: Instant, end: Instant): string;
}

/** Dates as the community reads them, whatever zone this device is in. */
export function datesFor(language: Language, zone: Zone, now: () => number): Dates {
  const t = translator(language);
  const ms = (at: Instant): number => new Date(at).getTime();
  const sameDay = (a: Instant, b: Instant): boolean => daysBetween(ms(a), ms(b), zone) === 0;
  const time = (at: Instant): string => toWallTime(ms(at), zone).slice(11);
  const date = (at: Instant): string => {
    const day = dateIn(ms(at), zone);
    const thisYear = day.slice(0, 4) === dateIn(now(), zone).slice(0, 4);
    const pattern = t(thisYear ? 'date.pattern' : 'date.patternWithYear');
    return format(new Date(`${day}T12:00`), pattern, { locale: DATE_LOCALES[language] });
  };
  const moment = (at: Instant): string =>
    sameDay(at, now()) ? time(at) : `${date(at)} ${time(at)}`;
  const until = (start: Instant, end: Instant): string =>
    sameDay(start, end) ? `–${time(end)}` : ` – ${date(end)} ${time(end)}`;
  return {
    time,
    date,
    moment,
    window: (start, end) =>
      `${sameDay(start, now()) ? t('date.today') : date(start)} ${time(start)}${until(start, end)}`,
    datedWindow: (start, end) => `${date(start)} ${time(start)}${until(start, end)}`,
    shortWindow: (start, end) => `${moment(start)}${until(start, end)}`,
  };
}
