import { searchForm, wordsOf } from '@estate-pass/contract';

interface Party {
  visitor_name: string | null;
  plate: string | null;
}

/** The same plate, or a name of which one holds every word of the other: "Rex" and "Dunn, Rex". */
export function looksLike(typed: Party): (known: Party) => boolean {
  const plate = searchForm(typed.plate ?? '');
  const words = wordsOf(typed.visitor_name ?? '');
  const within = (some: string[], all: string[]): boolean =>
    some.length > 0 && some.every((word) => all.includes(word));
  return (known) => {
    if (plate && plate === searchForm(known.plate ?? '')) return true;
    const knownWords = wordsOf(known.visitor_name ?? '');
    return within(words, knownWords) || within(knownWords, words);
  };
}
