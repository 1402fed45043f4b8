import { fold } from '../../text';

/** What a column can hold. A business's name is used only on a row that has no person's. */
export const COLUMN_ROLES = [
  'name',
  'lastName',
  'business',
  'phone',
  'area',
  'address',
  'owed',
  'gallon',
  'slim',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Words that say nothing about what a column holds. */
const FILLER =
  /\b(?:as of .*|20\d\d|no|nos|num|number|numbers|numero|of|ng|na|sa|mga|ni|the|in|on|s|value|php|p|pesos?|qty|pcs|bilang|total|current|kasalukuyang|complete|kumpletong|full|buong|optional)\b/g;
const WHO = 'customers?|clients?|kliyente|kostumer|kustomer|suki|mamimili|buyers?';
const HELD =
  /\b(?:held|hawak|hiram|hiniram|pahiram|borrowed|lent|loaned|out|hand|with|nasa|containers?|bottles?|lalagyan|empty|empties|basyo|balance|bal|utang|owed)\b/g;

const whole = (words: string): RegExp => new RegExp(`^(?:(?:${WHO}) )?(?:${words})(?: (?:${WHO}))?$`);
const PHONE =
  '(?:(?:home|work|business|other|primary|main) )?(?:(?:tele?phone|phone|mobile|cell|cell?phone|cel|cp|tel|contact|kontak|telepono|selpon|landline) ?)+\\d?';

/** The headings that are understood, once their filler is gone. For one role, an earlier line is a better match. */
const HEADINGS: [role: ColumnRole, pattern: RegExp][] = [
  ['name', whole('(?:first|given|middle) ?name|unang pangalan|gitnang pangalan')],
  [
    'name',
    whole('(?:full|customer|contact |display |account )?names?|pangalan|ngalan|name pangalan|pangalan name'),
  ],
  ['name', new RegExp(`^(?:${WHO})$`)],
  ['lastName', whole('(?:last|family|sur) ?name|apelyido')],
  [
    'business',
    whole('(?:organi[sz]ation|company|business|store)(?: \\d)?(?: name)?|(?:pangalan )?(?:tindahan|negosyo)'),
  ],
  ['phone', whole(PHONE)],
  ['area', whole('area|lugar')],
  ['area', whole('(?:(?:area|purok) )?(?:barangay|baranggay|brgy|bgy)(?: (?:area|purok))?')],
  ['area', whole('purok|sitio|zone|subdivision|subd|village|route|ruta')],
  ['area', whole('(?:address \\d |home )?city|town|municipality|bayan|lungsod')],
  [
    'address',
    whole(
      '(?:home |delivery )?(?:address|addr)(?: line)?(?: \\d)?(?: notes?| formatted)?|tirahan|adres|location|lokasyon|landmarks?|palatandaan',
    ),
  ],
  ['address', whole('(?:address \\d |home )?street(?: address)?|kalye|house|blk lot|block lot')],
  [
    'owed',
    whole(
      '(?:(?:opening|outstanding|remaining|unpaid|natitirang) )?(?:balance|balanse|bal)(?: due| owed| utang)?|utang balance',
    ),
  ],
  [
    'owed',
    whole(
      '(?:amount |halaga |natitirang |kabuuang )?(?:utang|pautang|owed?|owes|owing|debts?|unpaid|outstanding|receivables?|collectibles?|singilin|kulang|credit)(?: amount)?|amount due',
    ),
  ],
];
const GALLON = whole('(?:5 )?(?:(?:gall?ons?|gals?|round|bilog) ?)+');
const SLIM = whole('slims?(?: gall?ons?| gals?)?|(?:gall?ons?|gals?) slims?');
/** No heading is longer, and a cell can be megabytes. */
const LONGEST = 60;

export interface Heading {
  role: ColumnRole;
  /** Lower is better. */
  rank: number;
}

/** The rank of First name and Middle name, which make one name together. */
export const NAME_PART = 0;

const without = (text: string, words: RegExp): string => text.replace(words, ' ').replace(/\s+/g, ' ').trim();

function match(text: string): Heading | undefined {
  const spaced = text.replace(/[^a-z\d]+/g, ' ');
  if (spaced.trim() === 'numero') return { role: 'phone', rank: HEADINGS.length };
  const words = without(spaced, FILLER);
  const type = without(words, HELD);
  if (SLIM.test(type)) return { role: 'slim', rank: 0 };
  if (GALLON.test(type)) return { role: 'gallon', rank: 0 };
  const rank = HEADINGS.findIndex(([, pattern]) => pattern.test(words));
  const role = HEADINGS[rank]?.[0];
  // "Customer no." is not their name.
  const numbered = role === 'name' && /\b(?:no|num|number)\b|#/.test(text);
  return role && !numbered ? { role, rank } : undefined;
}

/** What a cell means as a column's heading, in English or Filipino. */
export function headingOf(cell: string | undefined): Heading | undefined {
  if (!cell || cell.length > LONGEST) return undefined;
  const text = fold(cell.normalize('NFKC'));
  return match(text) ?? match(text.replace(/[([].*/, '')) ?? match(text.replace(/\/.*/, ''));
}

/** How many different things these cells name, as headings. */
export function headingCount(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => headingOf(cell)?.role ?? [])).size;
}
