import deburr from 'lodash.deburr';
import { translations } from './locales';

// Accents, spaces and punctuation. The @ stays, since it is what tells two emails apart.
const IGNORED = /(?!@)[\u02b9-\u036f\s\p{P}\p{S}\p{Cf}]/gu;

/** Drops what a search ignores, and spells œ, ø, ß and their like in plain letters. */
export function searchForm(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase().replace(IGNORED, ''));
}

/** Fields are kept apart, so that a match cannot span two of them. */
export function searchIndex(fields: readonly (string | null)[]): string {
  return fields.map((field) => searchForm(field ?? '')).join('\n');
}

export const wordsOf = (text: string): string[] =>
  text.split(/\s+/).map(searchForm).filter(Boolean);

// Rows read "Unit B-12", so people type that word, though no field holds it.
const UNIT_WORDS = Object.values(translations).map(({ field }) => searchForm(field.unit_id));

/** A row matches when its index holds each of these. Punctuation alone matches nothing. */
export function searchWords(query: string): string[] {
  const words = wordsOf(query);
  if (words.length === 0 && query.trim()) return [query.trim()];
  return words.filter((word) => !UNIT_WORDS.includes(word));
}

export const holdsWords = (index: string, words: readonly string[]): boolean =>
  words.every((word) => index.includes(word));

interface Party {
  visitor_name: string | null;
  host_name: string | null;
  unit_label: string;
  plate: string | null;
}

/** What a search for a pass or a visit covers. */
export const partyIndex = ({ visitor_name, host_name, unit_label, plate }: Party): string =>
  searchIndex([visitor_name, host_name, unit_label, plate]);

/** The same for "b-12", "B 12" and "B12", but not for "1-12" and "11-2". */
export const labelParts = (label: string): string =>
  (label.normalize('NFC').match(/\d+|\p{L}+/gu) ?? [label]).map(searchForm).join();

const LEADING_ZEROS = '0'.repeat(12);

/** A key that sorts "A-2" before "A-10", and "1-10" before "2-1". */
export function naturalOrder(label: string): string {
  return searchForm(label.replace(/\d+/g, (digits) => (LEADING_ZEROS + digits).slice(-12)));
}
