import { addRow, checkRows, type Sheet, type SheetRow } from '../../../domain/customers/import/sheet';
import { decodeText } from './decode';

// No vCard library reads the quoted-printable names that Android writes.

const HEADINGS = ['Name', 'Company', 'Phone', 'Area', 'Address'];
/** The properties that are read, each with its group, name, parameters and colon. */
const PROPERTY = /^(?:[\w-]+\.)?(FN|N|ORG|TEL|ADR)(;[^:"]*(?:"[^"]*"[^:"]*){0,9})?:/i;
const CARD_START = /^BEGIN:VCARD[ \t]*$/im;

interface Property {
  name: string;
  quotedPrintable: boolean;
  value: string;
}

export function isVcard(text: string): boolean {
  return CARD_START.test(text.slice(0, 1000));
}

/** Joins folded lines, and passes over all else, such as photos. */
function propertiesOf(card: string): Property[] {
  const properties: Property[] = [];
  let open: Property | undefined;
  let softBreak = false;
  for (const line of card.split('\n')) {
    const start = PROPERTY.exec(line);
    let piece = line;
    if (start) {
      const quotedPrintable = /QUOTED-PRINTABLE/i.test(start[2] ?? '');
      properties.push((open = { name: (start[1] ?? '').toUpperCase(), quotedPrintable, value: '' }));
      piece = line.slice(start[0].length);
    } else if (/^END:VCARD/i.test(line)) break;
    else if (!softBreak) {
      if (/^[ \t]/.test(line)) piece = line.slice(1);
      else open = undefined;
    }
    softBreak = open?.quotedPrintable === true && piece.trimEnd().endsWith('=');
    if (open) open.value += softBreak ? piece.trimEnd().slice(0, -1) : piece;
  }
  return properties;
}

function unquote(text: string): string {
  const bytes = (run: string): Uint8Array =>
    Uint8Array.from(run.slice(1).split('='), (hex) => parseInt(hex, 16));
  return text.replace(/(?:=[\da-f]{2})+/gi, (run) => decodeText(bytes(run)));
}

/** A value's parts, which semicolons divide. */
function partsOf({ value, quotedPrintable }: Property): string[] {
  const parts = [''];
  for (const [piece, escaped] of value.matchAll(/\\(.)|;|[^\\;]+/g)) {
    if (piece === ';') parts.push('');
    else parts[parts.length - 1] += escaped?.replace(/n/i, '\n') ?? piece;
  }
  return parts.map((part) => (quotedPrintable ? unquote(part) : part).trim().replace(/\r?\n/g, ', '));
}

function cellsOf(card: string): string[] {
  const properties = propertiesOf(card);
  const all = (name: string): string[][] => properties.filter((each) => each.name === name).map(partsOf);
  const [family, given, middle, prefix, suffix] = all('N')[0] ?? [];
  const [, unit, street, town = ''] = all('ADR')[0] ?? [];
  return [
    all('FN')[0]?.join(';') || [prefix, given, middle, family, suffix].join(' '),
    all('ORG')[0]?.[0] ?? '',
    all('TEL')
      .flatMap(([number]) => number?.replace(/^tel:/i, '') || [])
      .join(' / '),
    town,
    [unit, street].filter(Boolean).join(', '),
  ];
}

/** vCard 2.1, 3.0 or 4.0, as a sheet with a row for each contact. Lines must end in \n. */
export function readVcards(text: string): Sheet {
  const rows: SheetRow[] = [{ number: 0, cells: HEADINGS }];
  const cards = text.split(CARD_START).slice(1);
  checkRows(cards.length);
  cards.forEach((card, index) => addRow(rows, index + 1, cellsOf(card)));
  return { kind: 'contacts', rows };
}
