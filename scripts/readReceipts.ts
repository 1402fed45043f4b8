import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { readReceipt } from '../src/domain/expenses/receipt';

const side = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);
const RECEIPT = z.object({
  id: z.union([z.string(), z.number()]),
  lines: z.array(z.object({ text: z.string(), x: side, y: side, width: side, height: side })),
});

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function printReading(json: string): void {
  const { id, lines } = RECEIPT.parse(JSON.parse(json));
  const { totalCentavos = null, date = null, otherDate = null } = readReceipt(lines);
  console.log(JSON.stringify({ id, totalCentavos, date, otherDate }));
}

function printReadings(path: string): void {
  readFileSync(path, 'utf8')
    .split('\n')
    .forEach((json, index) => {
      try {
        if (json.trim()) printReading(json.trim());
      } catch {
        fail(`${path}, line ${index + 1}: expected {"id", "lines": [{"text", "x", "y", "width", "height"}]}`);
      }
    });
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

const [path, ...extra] = process.argv.slice(2);
try {
  if (path && extra.length === 0) printReadings(path);
  else fail('Usage: npm run -s receipts -- FILE.jsonl');
} catch (error) {
  fail(`Could not read ${path}: ${(error as Error).message}`);
}
