import { readFileSync, statSync } from 'node:fs';

import { guessLayout, hasNames, likeliestSheet } from '../src/domain/customers/import/layout';
import { planImport } from '../src/domain/customers/import/plan';
import { readRows } from '../src/domain/customers/import/rows';
import type { Sheet } from '../src/domain/customers/import/sheet';
import { problemTexts } from '../src/features/customers/import/problemText';
import { errorText, refusalText } from '../src/i18n';
import { readListFile } from '../src/services/customers/import/readList';

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function printSheet(sheet: Sheet): void {
  const layout = guessLayout(sheet);
  if (layout.columns.length === 0) return fail(refusalText('importEmpty'));
  if (!hasNames(layout)) return fail('No column holds names. Give it the heading Name.');
  const lines = planImport(readRows(sheet, layout), []).map((row) => {
    const { name, phone, area, addressNote, openingCentavos, openingContainers } = row.person;
    return JSON.stringify({
      row: row.number,
      name: name || null,
      phone: phone ?? null,
      area: area ?? null,
      addressNote: addressNote ?? null,
      owedCentavos: openingCentavos,
      ...openingContainers,
      problems: problemTexts(row, sheet),
    });
  });
  if (lines.length > 0) console.log(lines.join('\n'));
  for (const { role, heading, index } of layout.columns) {
    if (!role) console.error(`Not read: column ${index + 1} ${heading}`.trim());
  }
}

async function printFile(path: string): Promise<void> {
  let bytes: Uint8Array | undefined;
  const sheets = await readListFile({
    size: statSync(path).size,
    read: async (offset, length) => (bytes ??= readFileSync(path)).subarray(offset, offset + length),
    close: async () => undefined,
  });
  const chosen = likeliestSheet(sheets);
  sheets.forEach((sheet, index) =>
    index === chosen ? printSheet(sheet) : console.error(`Not read: tab ${sheet.name}`),
  );
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

const [path, ...extra] = process.argv.slice(2);
if (!path || extra.length > 0) fail('Usage: npm run -s customers -- FILE');
else printFile(path).catch((error: Error) => fail(`${path}: ${errorText(error, error.message)}`));
