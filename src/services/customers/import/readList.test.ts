import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { csvOf, longList, workbookOf } from '../../../../test/support/lists';
import { bytesSource } from '../../../../test/support/nodeFiles';
import { refusal } from '../../../../test/support/station';
import { headingOf } from '../../../domain/customers/import/headings';
import { guessLayout, likeliestSheet, withRole } from '../../../domain/customers/import/layout';
import { readRows } from '../../../domain/customers/import/rows';
import { MAX_ROWS } from '../../../domain/customers/import/sheet';
import { Refusal } from '../../../domain/refusal';
import { optionalText } from '../../../domain/text';
import { readListFile, readListText } from './readList';

async function read(file: string | Uint8Array) {
  const sheets = await readListFile(bytesSource(typeof file === 'string' ? strToU8(file) : file));
  const sheet = sheets[likeliestSheet(sheets)]!;
  return readRows(sheet, guessLayout(sheet));
}

/** Each person in the order of CLEAN's columns, then any problems. */
async function people(file: string | Uint8Array) {
  return (await read(file)).map(({ person, problems }) => [
    person.name,
    person.phone ?? '',
    person.area ?? '',
    person.addressNote ?? '',
    person.openingCentavos / 100,
    person.openingContainers.gallon,
    person.openingContainers.slim,
    ...problems.map(({ kind }) => kind),
  ]);
}

function rewritten(workbook: Uint8Array, change: (xml: string) => string, part = 'xl/worksheets/sheet1.xml') {
  const parts = unzipSync(workbook);
  return zipSync({ ...parts, [part]: strToU8(change(strFromU8(parts[part]!))) });
}

const HEADINGS = ['Name', 'Phone', 'Area', 'Address', 'Balance', 'Gallon', 'Slim'];
const PEOPLE = [
  ['Luz Ibañez', '09000000011', 'Doña Aurora', 'Blk 7, Lot 9', 1480.25, 6, 1],
  ['Total Gas & Go', '', 'Centro', '5-11', 0, 0, 2],
  ['Tonyo’s Carinderia', '09000000012', '', '', 60, 3, 0],
];
const CLEAN = [HEADINGS, ...PEOPLE];
const AS_TYPED = [
  ['Mga suki, Enero'],
  [],
  ['No.', 'Pangalan ng Suki', 'Cellphone No.', 'Barangay', 'Tirahan', 'Utang (₱)', 'Hiram na galon', 'SLIM'],
  [1, ' Luz  Iban\u0303ez', 9000000011, 'Doña Aurora', 'Blk 7, Lot 9', '₱ 1,480.25', '6 pcs', '1.0'],
  [],
  [2, 'Total Gas & Go', 'wala', 'Centro', '5-11', 'bayad na', '-', 2],
  ['No.', 'Pangalan ng Suki', 'Cellphone No.', 'Barangay', 'Tirahan', 'Utang (₱)', 'Hiram na galon', 'SLIM'],
  [3, 'Tonyo’s Carinderia', '+63 900-000-0012', 'N/A', '', 'P60', 3, ''],
  [4, '', '', '', '', 0, 0, 0],
  ['KABUUAN:', '', '', '', '', '1,540.25', 9, 3],
];
const windows1252 = (text: string) =>
  Buffer.from(text.normalize().replace(/’/g, '\x92').replace(/₱/g, '?'), 'latin1');

describe('a list as people save it', () => {
  it.each<[string, string | Uint8Array]>([
    ['clean', csvOf(CLEAN)],
    ['as typed', `\ufeff${csvOf(AS_TYPED)}`],
    ['with semicolons and decimal commas', `sep=;\n${csvOf(CLEAN, ';').replace('1480.25', '1.480,25')}`],
    ['with a space after each comma', csvOf(CLEAN).replace(/,(?! )/g, ', ')],
    ['with a comma at the end of each row', csvOf([HEADINGS, ...PEOPLE.map((row) => [...row, ''])])],
    ['with its columns the other way round', csvOf(CLEAN.map((row) => [...row].reverse()))],
    [
      'with headings on two rows',
      csvOf([[...HEADINGS.slice(0, 5), 'Containers', ''], ['', '', '', '', '', 'Round', 'Slim'], ...PEOPLE]),
    ],
    ['with a million empty rows', csvOf(CLEAN) + ',,,,,,\r\n'.repeat(1_000_000)],
    ['in Windows-1252', windows1252(csvOf(AS_TYPED))],
    ['as Unicode text', Buffer.from(`\ufeff${csvOf(AS_TYPED, '\t')}`, 'utf16le')],
    ['in a workbook', workbookOf({ Suki: AS_TYPED })],
    ['in a workbook without shared strings', workbookOf({ Suki: CLEAN }, { sharedStrings: false })],
    ['on the second tab', workbookOf({ Notes: [['Prices go up in May']], Empty: [], Suki: CLEAN })],
  ])('reads the same %s', async (_, file) => {
    expect(await people(file)).toEqual(PEOPLE);
  });

  it('keeps a comma or a nickname in a pasted name', async () => {
    expect((await people('Pangalan\nLim, Rosa\n"Boy" Uy\n')).map(([name]) => name)).toEqual([
      'Lim, Rosa',
      '“Boy” Uy',
    ]);
  });

  it('finds the names and phones where there are no headings, and takes the rest from the owner', () => {
    const sheet = readListText('1\tRosa Lim\t900 000 0013\t120\t5\n2\tBen Uy\t\t0\t1')[0]!;
    const guess = guessLayout(sheet);
    expect(guess.columns.map(({ role }) => role)).toEqual([undefined, 'name', 'phone', undefined, undefined]);
    const [rosa] = readRows(sheet, withRole(withRole(guess, 4, 'owed'), 3, 'owed'));
    expect(rosa?.person).toMatchObject({ name: 'Rosa Lim', phone: '09000000013', openingCentavos: 12000 });
  });

  it('joins a name, numbers and an address that take several columns', async () => {
    const rows = [
      [
        'Phone 1 - Label',
        'Phone 1 - Value',
        'Phone 2 - Value',
        'Last Name',
        'Middle Name',
        'First Name',
        'Organization Name',
        'Brgy',
        'Purok',
      ],
      [
        'Mobile',
        '0900 000 0014 ::: 0900 000 0015',
        '(02) 8000 0016',
        'Lim',
        '',
        'Rosa',
        'City Hall',
        'Centro',
        'Purok 2',
      ],
      ['Work', '', 280000017, '', '', '', 'Uy Hardware', '', ''],
    ];
    expect(await people(csvOf(rows))).toEqual([
      ['Rosa Lim', '09000000014 / 09000000015 / (02) 8000 0016', 'Centro', 'Purok 2', 0, 0, 0],
      ['Uy Hardware', '0280000017', '', '', 0, 0, 0],
    ]);
  });

  it.each([
    'Customer No.',
    'Customer ID',
    'Amount paid',
    'Gallon price',
    'Credit limit',
    'Email address',
    'Total',
    'Last order',
  ])('does not take "%s" for one of its columns', (heading) => expect(headingOf(heading)).toBeUndefined());
});

describe('what is ambiguous', () => {
  it.each([
    ['Ana,,,,1.250,,', 'amount'],
    ['Ana,,,,"35,00",,', 'amount'],
    ['Ana,,,,?,,', 'amount'],
    ['Ana,,,,1000000.01,,', 'amount'],
    ['Ana,,,,#REF!,,', 'amount'],
    ['Ana,,,,(50.00),,', 'negative'],
    ['Ana,,,,-₱50,,', 'negative'],
    ['Ana,,,,,2.5,', 'count'],
    ['Ana,9.17E+09,,,,,', 'phoneRounded'],
    ['Ana,,,12-Mar,,,', 'date'],
    ['Ana,,#N/A,,,,', 'sheetError'],
    [`${'A'.repeat(121)},,,,,,`, 'tooLong'],
    ['Ana,,,,1,250,4,', 'extraCells'],
    [',,,,350,,', 'noName'],
  ])('names the row of %s', async (line, kind) => {
    expect(await read(`${HEADINGS}\n\nBen,,,,5,,\n${line}\n`)).toMatchObject([
      { problems: [] },
      { number: 4, problems: [{ kind }] },
    ]);
  });

  it('includes a date in a workbook, and a formula that was never worked out', async () => {
    const workbook = workbookOf({
      Suki: [
        ['Name', 'Address', 'Utang'],
        ['Ana', new Date(2027, 2, 12, 12), 0.1 + 0.2],
        ['Ben', '', 777],
      ],
    });
    expect(
      await read(rewritten(workbook, (xml) => xml.replace('<v>777</v>', '<f>25*3</f><v/>'))),
    ).toMatchObject([
      { person: { openingCentavos: 30 }, problems: [{ kind: 'date', text: '2027-03-12' }] },
      { problems: [{ kind: 'amount', text: '=25*3' }] },
    ]);
  });
});

const CARDS = [
  'BEGIN:VCARD\nVERSION:2.1\nFN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4C=75=7A=20=49=62=61=C3=\n=B1=65=7A',
  'TEL;CELL;PREF:0900-000-0011\nTEL;HOME:+639000000011\nPHOTO;ENCODING=BASE64;JPEG:/9j/4A==\n TEL:1234567\n\nEND:VCARD',
  'BEGIN:VCARD\nVERSION:3.0\nN:Lim;Rosa;;;\nitem1.TEL;type=CELL:+63 900 000 0012',
  'item2.ADR;type=HOME:;;Blk 7\\, Lot 9\\nBlue ga\n te;Centro;;;\nEND:VCARD',
  'BEGIN:VCARD\nVERSION:4.0\nFN:\nORG:Uy Hardware;Sales\nTEL;VALUE=uri;LABEL="a:b":tel:+63-900-000-0013\nEND:VCARD',
  'BEGIN:VCARD\nVERSION:2.1\nTEL:09000000014\nEND:VCARD\n',
].join('\n');

it.each(['\n', '\r\n'])(
  'reads the contacts of Android, an iPhone and vCard 4, with line ends %j',
  async (end) => {
    expect(await people(CARDS.replace(/\n/g, end))).toEqual([
      ['Luz Ibañez', '09000000011', '', '', 0, 0, 0],
      ['Rosa Lim', '09000000012', 'Centro', 'Blk 7, Lot 9, Blue gate', 0, 0, 0],
      ['Uy Hardware', '09000000013', '', '', 0, 0, 0],
      ['', '09000000014', '', '', 0, 0, 0, 'noName'],
    ]);
  },
);

describe('a file that cannot be used', () => {
  const workbook = workbookOf({ Suki: CLEAN });
  const names = (count: number) => `Name\n${'Ana\n'.repeat(count)}`;

  it.each<[string, Parameters<typeof refusal>[0], () => string | Uint8Array]>([
    ['nothing', 'importEmpty', () => ' \n,,\n'],
    ['a picture', 'importNotAList', () => Uint8Array.from({ length: 999 }, (_, index) => index * 7)],
    ['a PDF', 'importNotAList', () => '%PDF-1.7\n1 0 obj'],
    ['another zip', 'importNotAList', () => zipSync({ 'data.json': strToU8('{}') })],
    ['an .xls', 'importOldExcel', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
    ['half a workbook', 'importDamaged', () => workbook.subarray(0, 3000)],
    ['an open quote', 'importBrokenQuote', () => 'Name,Utang\n"Ana,5\nBen,6\n'],
    ['one row too many', 'importTooManyRows', () => names(MAX_ROWS + 1)],
    ['too many contacts', 'importTooManyRows', () => 'BEGIN:VCARD\nFN:Ana\nEND:VCARD\n'.repeat(MAX_ROWS + 1)],
    [
      'a workbook that unpacks past the limit',
      'importTooLarge',
      () => rewritten(workbook, (xml) => xml + ' '.repeat(21 << 20)),
    ],
  ])('is refused: %s', async (_, reason, file) => {
    await expect(read(file())).rejects.toMatchObject(refusal(reason));
  });

  it('is refused by its size alone, unread', async () => {
    const source = { ...bytesSource(new Uint8Array()), size: (20 << 20) + 1 };
    await expect(readListFile(source)).rejects.toMatchObject(refusal('importTooLarge'));
  });

  it('does not include one at the limit', async () => {
    expect(await read(names(MAX_ROWS))).toHaveLength(MAX_ROWS);
  });
});

describe('fuzzing', () => {
  const SEEDED = { seed: 14, numRuns: 250 };
  const orRefused = (file: string | Uint8Array) =>
    people(file).catch((error: unknown) => {
      expect(error).toBeInstanceOf(Refusal);
      return undefined;
    });
  const scraps = fc.constantFrom(
    ...'<>"&;:=\\\n\t,/ 09AZ',
    '',
    '</c>',
    '<row r="9999999999">',
    '<c r="ZZZZZZ1">',
    '<v>1e999</v>',
    ' s="1"',
    '&#xFFFF;',
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), scraps), { minLength: 1, maxLength: 6 });
  const edited = (text: string, changes: [number, number, string][]) =>
    changes.reduce((now, [place, cut, scrap]) => {
      const at = place % now.length;
      return now.slice(0, at) + scrap + now.slice(at + cut);
    }, text);
  const workbook = workbookOf({ Suki: longList(3) });

  it.each<[string, (changes: [number, number, string][]) => string | Uint8Array]>([
    ['a CSV', (changes) => edited(csvOf(AS_TYPED), changes)],
    ['contacts', (changes) => edited(CARDS, changes)],
    ...[
      'worksheets/sheet1.xml',
      'sharedStrings.xml',
      'workbook.xml',
      'styles.xml',
      '_rels/workbook.xml.rels',
    ].map((part): [string, (changes: [number, number, string][]) => Uint8Array] => [
      part,
      (changes) => rewritten(workbook, (xml) => edited(xml, changes), `xl/${part}`),
    ]),
  ])('reads or refuses %s with any damage', (_, damage) =>
    fc.assert(
      fc.asyncProperty(edits, async (changes) => void (await orRefused(damage(changes)))),
      { ...SEEDED, numRuns: 100 },
    ),
  );

  it('never misreads a workbook with a flipped bit', async () => {
    const whole = await people(workbook);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: workbook.length - 1 }), fc.nat(7), async (at, bit) => {
        const flipped = workbook.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte));
        expect((await orRefused(flipped)) ?? whole).toEqual(whole);
      }),
      SEEDED,
    );
  });

  it('gives back any name from each kind of file', () => {
    const name = fc
      .string({
        unit: fc.oneof(fc.constantFrom(...',;"\\<&=ñ💧'), fc.string({ minLength: 1, maxLength: 1 })),
        maxLength: 20,
      })
      .map((text) => `Z${text}z`);
    return fc.assert(
      fc.asyncProperty(name, async (typed) => {
        const rows = [
          ['Name', 'Utang'],
          [typed, 5],
        ];
        const quoted = Array.from(strToU8(typed), (byte) => `=${byte.toString(16).padStart(2, '0')}`).join(
          '=\r\n',
        );
        const files = [
          csvOf(rows),
          workbookOf({ Suki: rows }),
          `BEGIN:VCARD\r\nFN:${typed.replace(/[,;\\]/g, '\\$&')}\r\nEND:VCARD`,
          `BEGIN:VCARD\r\nFN;QUOTED-PRINTABLE:${quoted}\r\nEND:VCARD`,
        ];
        for (const file of files) expect((await people(file))[0]?.[0]).toBe(optionalText(typed));
      }),
      SEEDED,
    );
  });
});
