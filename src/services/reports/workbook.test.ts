import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { text, writeWorkbook } from './workbook';

it('writes only characters that XML allows, whatever is stored', async () => {
  const stored = ['A\uffffB\ufffeC', 'D\ud83dE\udca7F 💧', 'G\u0000H\u000bI', `${'x'.repeat(32_766)}💧`];
  const parts = unzipSync(await writeWorkbook([{ name: 'Tab', rows: [stored.map(text)] }]));
  const xml = strFromU8(parts['xl/sharedStrings.xml']!);
  expect(xml).toMatch(/^[\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]*$/u);
  for (const shown of ['A\ufffdB\ufffdC', 'D\ufffdE\ufffdF 💧', 'G_x0000_H_x000b_I', 'x\ufffd<'])
    expect(xml).toContain(shown);
});
