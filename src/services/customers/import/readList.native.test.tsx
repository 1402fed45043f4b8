import { expect, it } from '@jest/globals';

import { csvOf, longList, workbookOf } from '../../../../test/support/lists';
import { bytesSource } from '../../../../test/support/nodeFiles';

// A phone has Expo's TextDecoder, which knows only UTF-8, and no Buffer. The decoding library looks at both as it loads.
const { Buffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined });
const { readListFile } = require('./readList') as typeof import('./readList');
Object.assign(globalThis, { Buffer });

it.each<[string, Uint8Array]>([
  ['Windows-1252', Buffer.from(csvOf(longList(1)), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${csvOf(longList(1))}`, 'utf16le')],
  ['a workbook', workbookOf({ Suki: longList(1) })],
])('reads %s', async (_, bytes) => {
  const [sheet] = await readListFile(bytesSource(Uint8Array.from(bytes)));
  expect(sheet?.rows[1]?.cells[0]).toBe('Suki Ibañez 0');
});
