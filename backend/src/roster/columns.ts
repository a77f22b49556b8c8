import { searchForm } from '@estate-pass/contract';

/** The usual headings in English, Spanish, French and Portuguese. Each column's own name is first. */
const HEADINGS = {
  unit: `unit, unit number, unit no, apartment, apt, flat, house, house number, lot, plot, villa,
    unidad, vivienda, casa, departamento, depto, apartamento, apto, lote,
    logement, unité, appartement, appt, maison, unidade, fração, moradia`,
  name: 'name, nombre, nom, nome',
  fullName: `full name, resident name, display name, nombre completo, nombre y apellido,
    nombre y apellidos, nom complet, nom et prénom, prénom et nom, nom prénom, nome completo`,
  firstName:
    'first name, given name, forename, nombres, primer nombre, prénom, primeiro nome, nome próprio',
  lastName: `last name, surname, family name, apellido, apellidos, nom de famille,
    sobrenome, apelido, último nome`,
  email: `email, email address, mail, correo, correo electrónico, dirección de correo,
    dirección de correo electrónico, courriel, adresse email, adresse mail, adresse courriel,
    adresse électronique, endereço de email, correio eletrônico, correio electrónico`,
  role: 'role, rol, función, fonction, função, papel',
  gate: `gate, gate name, entrance, puerta, portón, portería, entrada, acceso, caseta,
    portail, porte, entrée, portão, portaria`,
};

export type Column = keyof typeof HEADINGS;
export type Cells = Record<'unit' | 'name' | 'email' | 'role' | 'gate', string>;

/** Where each column is, by every heading that could mean it. */
export type Places = Partial<Record<Column, number[]>>;

export function findColumns(headings: string[]): Places {
  const names = headings.map(searchForm);
  const placesOf = (wanted: string[]): number[] =>
    names.flatMap((name, place) => (wanted.includes(name) ? place : []));
  const places = Object.entries(HEADINGS).map(([column, spellings]) => {
    const wanted = spellings.split(',').map(searchForm);
    // Beside "Unit", a column "House" is just another column.
    const own = placesOf(wanted.slice(0, 1));
    return [column, own.length > 0 ? own : placesOf(wanted)] as const;
  });
  return Object.fromEntries(places.filter(([, found]) => found.length > 0));
}

export const hasNameColumn = ({ name, fullName, firstName, lastName }: Places): boolean =>
  Boolean(name ?? fullName ?? firstName ?? lastName);

export function cellsOf(record: string[], places: Places): Cells {
  const cell = (column: Column): string => record[places[column]?.[0] ?? -1] ?? '';
  // "Nom" beside "Prénom" is a surname, and "Nombre" beside "Apellido" a first name.
  const name = cell('name');
  const isMissing = (part: string): boolean => !` ${name} `.includes(` ${part} `);
  const [first, last] = [cell('firstName'), cell('lastName')];
  const parts = [isMissing(first) && first, name, isMissing(last) && last];
  const joined =
    places.firstName && places.lastName && name ? name : parts.filter(Boolean).join(' ');
  // As an address book or a link gives it: "Ana Reis <ana@example.com>", "mailto:ana@example.com".
  const email = (/^[^<>]*<([^<>]*)>$/.exec(cell('email'))?.[1] ?? cell('email')).replace(
    /^mailto:/i,
    '',
  );
  const role = places.role ? cell('role') : !cell('unit') && cell('gate') ? 'guard' : 'resident';
  return { unit: cell('unit'), name: cell('fullName') || joined, email, role, gate: cell('gate') };
}
