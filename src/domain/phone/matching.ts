import type { Book } from '../book';
import { saveCustomer } from '../customers/customers';
import { checkAmount } from '../pesos';
import { checkQuantity } from '../quantity';
import type { Customer, Line, Order } from '../records';
import { demand } from '../refusal';
import { fold, requiredText } from '../text';
import type { Finding } from './findings';
import type { Report } from './messages';
import type { PassRecord } from './progress';
import { tabletIdIn, tabletRef } from './refs';

type Contact = Report['roadCustomers'][number];

export function contactsIn(report: Report): Contact[] {
  return [...report.roadCustomers, ...(report.pass?.customers ?? [])];
}

/** The tablet's customer with this ref, unless a restore has lost them or given their id to another. */
export function customerWith(book: Book, pass: PassRecord | undefined, ref: number): Customer | undefined {
  const customer = book.find('customers', tabletIdIn(ref));
  const wasSent = pass?.sent.some(({ customerRef }) => customerRef === ref);
  return customer && (wasSent || tabletRef(customer) === ref) ? customer : undefined;
}

/** Finds the tablet's records for those that a report names, and adds the ones that it lacks. */
export class Matcher {
  /** Those added or found by name, which the pass must remember for the next report. */
  readonly customers: PassRecord['customers'];

  constructor(
    private readonly book: Book,
    private readonly pass: PassRecord,
    private readonly report: Report,
    /** By ref: the one customer of that name, for those who are not known otherwise. */
    private readonly byName: ReadonlyMap<number, number>,
    private readonly findings: Finding[],
  ) {
    this.customers = [...pass.customers];
  }

  /** A ref made on the road means something only on the phone that made it. */
  isOwn(entry: { copy: number; ref: number }, ref: number): boolean {
    return entry.ref === ref && (ref > 0 || entry.copy === this.report.copy);
  }

  knownCustomer(ref: number): Customer | undefined {
    const matched = this.customers.filter((entry) => this.isOwn(entry, ref)).at(-1);
    return this.book.find('customers', matched?.customerId) ?? customerWith(this.book, this.pass, ref);
  }

  nameOf(ref: number): string {
    return (this.knownCustomer(ref) ?? contactsIn(this.report).find((each) => each.ref === ref))?.name ?? '';
  }

  customerId(ref: number): number | undefined {
    if (ref === 0) return undefined;
    const { book, findings } = this;
    const known = this.knownCustomer(ref);
    if (known?.deleted) {
      book.update('customers', known.id, { deleted: undefined, archived: false });
      findings.push({ code: 'customerBack', name: known.name });
    }
    if (known) return known.id;

    const contact = contactsIn(this.report).find((each) => each.ref === ref);
    demand(contact, 'runUnknown');
    const { name, phone, area, addressNote, namesake } = contact;
    const foundId = namesake ? undefined : this.byName.get(ref);
    const customerId = foundId ?? saveCustomer(book, { name, phone, area, addressNote }).id;
    findings.push({ code: foundId === undefined ? 'customerAdded' : 'customerFound', name });
    this.customers.push({ copy: this.report.copy, ref, customerId });
    return customerId;
  }

  /** The order that an earlier report's mark went to, or else the one that was sent. */
  order(ref: number): Order | undefined {
    const { book, pass } = this;
    const noted = [
      ...pass.marks.filter((mark) => this.isOwn(mark, ref)),
      ...pass.sent.filter((stop) => stop.ref === ref),
    ];
    if (noted[0]) return book.find('orders', noted[0].orderId);
    const order = book.find('orders', tabletIdIn(ref));
    return order && tabletRef(order) === ref ? order : undefined;
  }

  lines(lines: readonly Line[]): Line[] {
    return lines.map(({ productId, qty, unitPriceCentavos }) => ({
      productId: this.productId(productId),
      qty: checkQuantity(qty),
      unitPriceCentavos: checkAmount(unitPriceCentavos),
    }));
  }

  private productId(id: number): number {
    const sent = this.report.pass?.products.find((product) => product.id === id);
    const own = this.book.find('products', id);
    const [named] = this.book.where('products', ({ name }) => sent && fold(name) === fold(sent.name));
    // One that was only renamed is still of the same kind.
    const alike = own && (!sent || (own.kind === sent.kind && own.containerType === sent.containerType));
    const found = named ?? (alike ? own : undefined);
    if (found) return found.id;
    demand(sent, 'runUnknown');
    return this.book.add('products', { ...sent, name: requiredText(sent.name) }).id;
  }
}
