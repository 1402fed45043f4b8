import { findHeader } from '../../../domain/customers/import/layout';
import { checkBytes, checkRows, type Sheet } from '../../../domain/customers/import/sheet';
import { demand } from '../../../domain/refusal';
import type { FileSource } from '../../devices';
import { decodeText } from './decode';
import { readDelimited } from './delimited';
import { isVcard, readVcards } from './vcard';
import { readWorkbook } from './xlsx';

// Load this file with import(), so that the parsers stay out of the launch script.

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls, or a workbook with a password. */
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];
const SNIFF_LENGTH = 2000;
/** A stray one is dropped from its cell, but a photo is full of them. */
const MAX_CONTROL_SHARE = 0.05;

function withRows(sheets: Sheet[]): Sheet[] {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  demand(filled.length > 0, 'importEmpty');
  for (const { rows } of filled) checkRows(rows.length - findHeader(rows) - 1);
  return filled;
}

/** Pasted cells, or the text of a file. */
export function readListText(typed: string): Sheet[] {
  checkBytes(typed.length);
  const start = typed.slice(0, SNIFF_LENGTH);
  // eslint-disable-next-line no-control-regex -- they tell a binary file from text
  const controls = start.match(/[\u0000-\u0008\u000e-\u001f]/g)?.length ?? 0;
  demand(
    controls <= start.length * MAX_CONTROL_SHARE && !/^\s*(?:%PDF|\{\\rtf|<[!?a-z]|[[{]\s*["{])/i.test(start),
    'importNotAList',
  );
  const text = typed.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  return withRows([isVcard(text) ? readVcards(text) : readDelimited(text)]);
}

/** A CSV, a workbook or a contacts file, judged by its content, since other apps rename files. */
export async function readListFile(source: FileSource): Promise<Sheet[]> {
  checkBytes(source.size);
  const start = await source.read(0, 4);
  const startsWith = (mark: number[]): boolean => mark.every((byte, at) => start[at] === byte);
  demand(!startsWith(OLD_OFFICE), 'importOldExcel');
  if (startsWith(ZIP)) return withRows(await readWorkbook(source));
  return readListText(decodeText(await source.read(0, source.size)));
}
