import { translator } from '@estate-pass/contract';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readRoster } from './entries';
import { RosterRefusal } from './problems';

const HEADER = 'unit,name,email,role,gate';
const ROWS = [
  {
    unit: '007',
    name: 'Díaz, Lucía “Lu”',
    email: 'lucia@example.com',
    role: 'resident',
    gate: null,
  },
  {
    unit: 'B;12',
    name: 'Œdipe "Ed" O’Neil',
    email: 'ed@example.com',
    role: 'resident',
    gate: null,
  },
  {
    unit: null,
    name: 'João Conceição',
    email: 'joao@example.com',
    role: 'guard',
    gate: 'North Gate',
  },
];
const WINDOWS_1252 = { '“': 0x93, '”': 0x94, '’': 0x92, Œ: 0x8c };
const ENCODINGS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\ufeff${text}`),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  (text) => Buffer.from([...text].map((letter) => WINDOWS_1252[letter] ?? letter.charCodeAt(0))),
];

async function messagesFor(content) {
  const refusal = await readRoster(Buffer.from(content)).then(
    ({ problems }) => new RosterRefusal(problems),
    (error) => error,
  );
  return refusal.lines(translator('en'));
}

test('however a spreadsheet saves the roster, it reads the same', async () => {
  const saved = fc.record({
    encode: fc.constantFrom(...ENCODINGS),
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    columns: fc.shuffledSubarray([...HEADER.split(','), 'notes'], { minLength: 6 }),
    heading: fc.constantFrom(
      (name) => name,
      (name) => ` ${name.toUpperCase()} `,
    ),
    above: fc.constantFrom([], [['Cedar Hills; roster, 2027']], [['Title'], []]),
    gap: fc.constantFrom([], [[]], [['', '', '']]),
    quoted: fc.boolean(),
  });
  const property = fc.asyncProperty(
    saved,
    async ({ encode, delimiter, newline, columns, heading, above, gap, quoted }) => {
      const body = ROWS.flatMap((row) => [columns.map((column) => row[column] ?? ''), ...gap]);
      const text = stringify([...above, columns.map(heading), ...body], {
        delimiter,
        record_delimiter: newline,
        quoted,
      });
      const { entries, problems } = await readRoster(encode(text));
      expect(problems).toEqual([]);
      expect(entries).toEqual(
        ROWS.map((row, index) => ({ ...row, line: above.length + 2 + index * (gap.length + 1) })),
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 300 });
});

test('roles can be written in any of the four languages', async () => {
  const { entries } = await readRoster(
    Buffer.from(`${HEADER}\n1,A,a@example.com,Résident,\n,B,b@example.com,PORTEIRO,Sul`),
  );
  expect(entries.map(({ role }) => role)).toEqual(['resident', 'guard']);
});

test.for([
  'Unit,Full name,Email address\nB-12,Ana Reis,Ana Reis <ana@example.com>',
  'Logement;Nom;E-mail;Rôle\nB-12;Ana Reis;mailto:ana@example.com;Résident',
  'Unit,First Name,Last Name,Email,Role\nB-12,Ana,Reis,ana@example.com,resident',
  'Appartement;Nom;Prénom;Courriel\nB-12;Reis;Ana;ana@example.com',
  'Nombre,Apellidos,Correo electrónico,Vivienda\nAna,Reis,ana@example.com,B-12',
  'Unidade,Nome completo,E-mail,Função\nB-12,Ana Reis,ana@example.com,Morador',
  'unit,house,name,first name,email\nB-12,Red,Ana Reis,Ana,ana@example.com',
])('%j is read', async (content) => {
  expect((await readRoster(Buffer.from(content))).entries).toEqual([
    {
      line: 2,
      unit: 'B-12',
      name: 'Ana Reis',
      email: 'ana@example.com',
      role: 'resident',
      gate: null,
    },
  ]);
});

test('each bad row is reported by line and cause', async () => {
  const lines = [
    'Roster',
    HEADER,
    '1,"Two\nlines",a@example.com,resident,',
    '',
    '2,Bo,not-an-email,resident,',
    ',Cy,c@example.com,resident,',
    '4,Di,d@example.com,owner,',
    '5,Reis, Ed,e@example.com,resident,,x',
    '6,Fay,A@example.com,resident,',
    '7,Gus,g@example.com,guard,North Gate',
  ];
  expect(await messagesFor(lines.join('\r\n'))).toEqual([
    'Line 6, email: Enter an email address such as name@example.com.',
    'Line 7, unit: This is required.',
    'Line 8, role: Write resident or guard.',
    expect.stringContaining('Line 9: This row has more cells than the header.'),
    'Line 10, email: This appears more than once.',
    'Line 11, unit: This does not apply to that role.',
  ]);
});

test.for([
  ['an empty file', '', 'No row names the columns'],
  ['a workbook', 'PK\x03\x04\0\0"\xff', 'No row names the columns'],
  [
    'a terminal code',
    `${HEADER}\n1,\x1b[2JA,a@example.com,resident,`,
    'Line 2, name: This holds a character',
  ],
  ['no email column', 'unit,name\n1,A\n2,B', 'Line 1, email: The header has no such column.'],
  [
    'no unit column',
    'name,email\nA,a@example.com\nB,b@example.com',
    'Line 1, unit: The header has no such column.',
  ],
  ['an email with no dot', 'unit,name,email\n1,Ana,ana@example', 'Line 2, email: Enter an email'],
  ['a header alone', HEADER, 'There are no rows under the header.'],
  ['a column twice', `${HEADER},Email\n1`, 'Line 1, email: This appears more than once.'],
  [
    'an open quote',
    `${HEADER}\n1,A,a@example.com,resident,\n2,"B,b@example.com,resident,\n3,C`,
    'Line 3: A quotation mark',
  ],
  [
    '20,001 rows',
    HEADER + '\n1,A,a@example.com,resident,'.repeat(20_001),
    'the limit of 20000 rows',
  ],
  ['over 5 MB', ' '.repeat(5 * 1024 * 1024 + 1), 'the limit of 5 MB'],
])('%s is refused with its cause', async ([, content, message]) => {
  expect(await messagesFor(content)).toEqual([expect.stringContaining(message)]);
});
