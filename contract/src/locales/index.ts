import type { Language } from '../schemas/accounts';
import { en, type Translation } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

export const translations: Record<Language, Translation> = { en, es, fr, pt };

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
};
