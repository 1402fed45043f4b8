import type { Movement } from '../../domain/customers/account/lines';
import { fillWording } from '../../domain/customers/account/reminder';
import { STATEMENT_PARTS, type Statement } from '../../domain/customers/account/statement';
import type { Day } from '../../domain/days';
import { pesos } from '../../domain/pesos';
import type { Customer, Language, Product, Station } from '../../domain/records';
import type { t as appWords } from '..';
import { dateText, itemsText, joined } from '../format';

// What is sent to a customer takes its own `t`, since they may read another language than the app's user.
type Words = typeof appWords;

export interface Parties {
  station: Pick<Station, 'name' | 'gcash' | 'reminderWording'>;
  customer: Pick<Customer, 'name' | 'area'>;
}

function gcashText(t: Words, { gcash }: Parties['station']): string {
  return gcash ? t('customers.account.gcash', { number: gcash }) : '';
}

export function reminderText(t: Words, { station, customer }: Parties, centavos: number): string {
  const wording = station.reminderWording ?? t('customers.account.reminder.wording');
  const message = fillWording(wording, {
    name: customer.name,
    station: station.name,
    amount: pesos(centavos),
  });
  return `${message}\n${gcashText(t, station)}`.trim();
}

export function lineTitle(t: Words, { source, record }: Movement): string {
  switch (source) {
    case 'orders':
      return record.opening
        ? t('customers.account.line.opening')
        : t('customers.account.line.order', { number: record.number });
    case 'sums':
      return t(`customers.account.line.${record.kind}`);
    case 'writeOffs':
      return t(`customers.account.line.${record.amountCentavos > 0 ? 'writeOff' : 'takeBack'}`);
    case 'containerMoves':
      return t('customers.account.line.containers');
  }
}

/** The owner's reason for a write-off is not for the customer to read. */
function lineDetail(t: Words, { source, record }: Movement, products: readonly Product[]): string {
  if (source === 'orders') return itemsText(record.lines, products);
  if (source !== 'sums' || record.kind === 'depositUsed') return '';
  const { method, reference } = record;
  return joined(t(`common.method.${method}`), reference && t('money.reference', { reference }));
}

export interface Total {
  label: string;
  amount: string;
}

/** From the opening balance to the closing one. Write-offs and refunds show only if there are any. */
export function statementTotals(t: Words, { openingCentavos, parts, closingCentavos }: Statement): Total[] {
  const shown = STATEMENT_PARTS.filter(
    (part) => parts[part] !== 0 || part === 'orders' || part === 'received',
  );
  return [
    { label: t('customers.account.statement.opening'), amount: pesos(openingCentavos) },
    ...shown.map((part) => ({
      label: t(`customers.account.statement.part.${part}`),
      amount: pesos(parts[part]),
    })),
    {
      label: t(`customers.account.statement.${closingCentavos < 0 ? 'closingAhead' : 'closing'}`),
      amount: pesos(closingCentavos),
    },
  ];
}

const COLUMNS = ['day', 'what', 'charged', 'paid', 'balance'] as const;

/** A statement in words, ready to lay out as a page or as plain text. */
export interface WordedStatement {
  title: string;
  station: string;
  customer: string;
  /** The address note is for drivers, and is left out. */
  area: string;
  days: string;
  columns: string[];
  /** A cell for each column. */
  rows: string[][];
  /** The same rows as one line each. */
  lines: string[];
  /** Stands in for the rows when there are none. */
  nothing: string;
  totals: (Total & { line: string })[];
  gcash: string;
}

export function wordStatement(
  t: Words,
  { station, customer }: Parties,
  statement: Statement,
  products: readonly Product[],
  language: Language = 'en',
): WordedStatement {
  const datedText = (day: Day): string => dateText(day, 'MMM D, YYYY', language);
  const labelled = ({ label, amount }: Total): string => `${label}: ${amount}`;
  const entries = statement.lines.map((line) => ({
    day: datedText(line.record.day),
    what: joined(lineTitle(t, line), lineDetail(t, line, products)),
    change: line.changeCentavos,
    balance: pesos(line.balanceCentavos),
  }));
  return {
    title: t('customers.account.statement.title'),
    station: station.name,
    customer: customer.name,
    area: customer.area ?? '',
    days: t('customers.account.statement.days', {
      from: datedText(statement.from),
      to: datedText(statement.to),
    }),
    columns: COLUMNS.map((column) => t(`customers.account.statement.column.${column}`)),
    rows: entries.map(({ day, what, change, balance }) => [
      day,
      what,
      change > 0 ? pesos(change) : '',
      change < 0 ? pesos(-change) : '',
      balance,
    ]),
    lines: entries.map(({ day, what, change }) =>
      labelled({ label: joined(day, what), amount: pesos(change) }),
    ),
    nothing: entries.length === 0 ? t('customers.account.statement.nothing') : '',
    totals: statementTotals(t, statement).map((total) => ({ ...total, line: labelled(total) })),
    gcash: gcashText(t, station),
  };
}

export function statementText({ station, title, customer, days, ...rest }: WordedStatement): string {
  const paragraphs = [
    [station, title, customer, days],
    [rest.nothing, ...rest.lines],
    rest.totals.map(({ line }) => line),
    [rest.gcash],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
