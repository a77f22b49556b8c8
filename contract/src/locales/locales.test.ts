import { expect, test } from 'vitest';
import { translator } from '../wording';
import { translations } from '.';

const shapeOf = (node) =>
  typeof node === 'string'
    ? { empty: node === '', placeholders: node.match(/{{\w+}}/g)?.sort() }
    : Object.fromEntries(Object.entries(node).map(([key, value]) => [key, shapeOf(value)]));

test.for(['es', 'fr', 'pt'])('%s has every key and placeholder of English', (language) => {
  expect(shapeOf(translations[language])).toEqual(shapeOf(translations.en));
});

test("counts follow each language's plural rules", () => {
  const people = (language) =>
    [0, 1, 2].map((count) => translator(language)('common.people', { count }));
  expect(people('en')).toEqual(['0 people', '1 person', '2 people']);
  expect(people('fr')).toEqual(['0 personne', '1 personne', '2 personnes']);
});
