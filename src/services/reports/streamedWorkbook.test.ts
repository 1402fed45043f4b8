import { strFromU8 } from 'fflate';
import JSZip from 'jszip';
import { expect, it } from 'vitest';
import { read } from 'xlsx';

import { joinBytes } from '../backup/zip/bytes';
import { ROWS_A_PAGE, streamWorkbook } from './streamedWorkbook';
import { date, money, text, whole, writeWorkbook, type Tab } from './workbook';

const TEXTS = [
  '=1+1',
  '@SUM(A1)',
  '_x0041_',
  'A\uffffB',
  'D\ud83dE 💧',
  'G\u0000H\u000bI',
  '<b>&amp;</si>',
  "$& $' $1",
  ' a\nb\tc ',
  '0917',
  'Peña',
];

function tabOf(name: string, length: number): Tab {
  const rows = Array.from({ length }, (_, index) => [
    whole(index),
    index % 7 === 0 ? undefined : text(TEXTS[index % TEXTS.length]),
    date('2027-01-15'),
    money(1 - index * 1999),
    index === length - 1 ? text('Only in the last row') : undefined,
  ]);
  return { name, intro: length % 2 ? 'Above' : undefined, titles: ['N', 'Text', 'Date', 'Amount'], rows };
}

async function streamed(tabs: readonly Tab[]): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const paged = tabs.map(({ rows, ...tab }) => {
    const left = [...rows];
    return { ...tab, nextPage: async () => left.splice(0, ROWS_A_PAGE) };
  });
  await streamWorkbook(
    paged,
    async (bytes) => void pieces.push(bytes),
    async () => undefined,
  );
  return joinBytes(pieces);
}

function contentsOf(bytes: Uint8Array) {
  const { Sheets, Workbook } = read(bytes, { cellNF: true, cellHTML: false });
  const sheets = JSON.stringify(Sheets, (key, value: unknown) => (key === 'r' ? undefined : value));
  return { sheets: JSON.parse(sheets) as Record<string, Record<string, unknown>>, names: Workbook?.Names };
}

it('has the cells, formats and filters that xlsx would write, whatever the length of a tab', async () => {
  const tabs = [0, 1, ROWS_A_PAGE - 1, ROWS_A_PAGE, ROWS_A_PAGE + 1, 3 * ROWS_A_PAGE, 1001].map((length) =>
    tabOf(`Tab ${length}`, length),
  );
  expect(contentsOf(await streamed(tabs))).toEqual(contentsOf(await writeWorkbook(tabs)));
});

it("keeps users' text as text, in characters that XML allows", async () => {
  const zip = await JSZip.loadAsync(await streamed([tabOf('Long', 2 * ROWS_A_PAGE)]), { checkCRC32: true });
  const part = async (name: string) => strFromU8(await zip.file(name)!.async('uint8array'));
  const xml = await part('xl/sharedStrings.xml');
  expect(xml).toMatch(/^[\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]*$/u);
  for (const shown of ['>=1+1<', '_x005F_x0041_', 'A\ufffdB', 'G_x0000_H_x000b_I', '&lt;b&gt;&amp;amp;'])
    expect(xml).toContain(shown);
  expect(await part('xl/worksheets/sheet1.xml')).not.toContain('<f>');
});
