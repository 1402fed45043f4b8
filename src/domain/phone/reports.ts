import type { Book } from '../book';
import { totalOf } from '../orders/lines';
import { openOrder } from '../orders/orders';
import { isWaiting } from '../orders/orderState';
import type { Run } from '../records';
import { demand } from '../refusal';
import { hasLeft } from '../runs/load';
import { assignOrders, dropStop } from '../runs/runPlan';
import { isPending } from '../runs/runState';
import { undoStop } from '../runs/undoStop';
import { stampedAs, moneyOf, outcomeOf, sameOutcome } from './door';
import type { Finding, Outcome } from './findings';
import { Matcher } from './matching';
import type { Mark, Pass, Report } from './messages';
import { timeOnRoad, type PassRecord } from './progress';
import { recordReportedStop, stopFor } from './reportedStop';

export interface Arrived {
  report: Report;
  /** Whose phone it came from. */
  driverId: number;
  /** The tablet's record of sending it, unless a restore has lost that. */
  pass: PassRecord | undefined;
  /** By ref: the one customer of that name, for those whom the tablet does not know by their ref. */
  byName: ReadonlyMap<number, number>;
  takeLower: boolean;
}

export interface Received {
  runId: number;
  /** Nothing was recorded, and the findings are the differences. */
  remitted: boolean;
  findings: Finding[];
  marks: (Outcome & { ref: number; name: string })[];
}

/** Tells a mark that has not changed since the last report. */
function digestOf({ failReason, lines, cashCentavos, ewalletCentavos, returned }: Mark): string {
  const goods =
    failReason === undefined ? lines.map((line) => `${line.qty}x${line.productId}`).join('+') : 'failed';
  return [goods, cashCentavos, ewalletCentavos, returned.gallon, returned.slim].join(' ');
}

/** Takes one report into the ledger, or with a book that is not committed, shows what that would do. */
class Reception {
  private readonly findings: Finding[] = [];
  private readonly report: Report;
  private readonly pass: PassRecord;
  private readonly match: Matcher;

  constructor(
    private readonly book: Book,
    private readonly arrived: Arrived,
  ) {
    this.report = arrived.report;
    this.pass = arrived.pass ?? this.passAgain();
    this.match = new Matcher(book, this.pass, this.report, arrived.byName, this.findings);
  }

  receive(): Received {
    const { book, report, pass, findings } = this;
    const { copy, revision } = report;
    const sent = this.runSent();
    const remitted = sent?.status === 'remitted';
    const accepted = pass.reports.find((each) => each.copy === copy)?.revision ?? -1;
    demand(revision !== accepted, 'reportRepeated');
    demand(revision > accepted, 'reportOutdated');
    if (remitted) this.compare(sent.id);
    const runId = remitted ? sent.id : this.record(sent);
    for (const undone of report.undone.filter(({ outcome }) => outcome === 'delivered'))
      findings.push({
        code: 'undone',
        name: this.match.nameOf(undone.customerRef),
        centavos: moneyOf(undone),
      });
    const marks = report.marks.map((mark) => ({
      ...this.outcome(mark),
      ref: mark.ref,
      name: this.match.nameOf(mark.customerRef),
    }));
    demand(book.get('runs', runId).stops.length > 0, 'reportEmpty');
    return { runId, remitted, findings, marks };
  }

  /** The tablet went back to before it sent the run, so the record of that is made again from the phone's. */
  private passAgain(): PassRecord {
    const { book, report } = this;
    demand(report.pass, 'runUnknown');
    const { token, runId, issue } = report.pass;
    const issuedAt = new Date(Math.min(report.issue * 1000, Date.parse(book.stamp.at))).toISOString();
    const blank = { sent: [], reports: [], marks: [], customers: [] };
    return book.add('passes', { token, runId, issue, issuedAt, driverId: this.arrived.driverId, ...blank });
  }

  /** The run that the pass was for, if it is still this driver's. */
  private runSent(): Run | undefined {
    const run = this.book.find('runs', this.pass.runId);
    if (run?.driverId !== this.pass.driverId) return undefined;
    if (this.arrived.pass) return run;
    const shared = this.report.pass?.stops.some(({ ref }) =>
      stopFor(this.book, run.id, this.match.order(ref)?.id),
    );
    return shared ? run : undefined;
  }

  private outcome(mark: Mark): Outcome {
    return { ...mark, lines: this.match.lines(mark.lines) };
  }

  private compare(runId: number): void {
    for (const mark of this.report.marks) {
      const stop = stopFor(this.book, runId, this.match.order(mark.ref)?.id);
      const [tablet, phone] = [stop && outcomeOf(this.book, runId, stop), this.outcome(mark)];
      if (!tablet || !sameOutcome(tablet, phone))
        this.findings.push({ code: 'differs', name: this.match.nameOf(mark.customerRef), tablet, phone });
    }
  }

  private record(sent: Run | undefined): number {
    const { book, report, pass, findings } = this;
    const { copy, revision } = report;
    const { driverId } = pass;
    if (!this.arrived.pass) findings.push({ code: 'rebuilt' });
    else if (!sent) findings.push({ code: 'newRun' });
    const others = pass.reports.filter((each) => each.copy !== copy);
    if (others.length > 0 && others.length === pass.reports.length) findings.push({ code: 'secondCopy' });

    const date = report.pass && report.pass.date < book.stamp.day ? report.pass.date : book.stamp.day;
    const runId = (sent ?? book.add('runs', { driverId, date, status: 'planned', stops: [] })).id;
    const advances = new Map(
      book.where('customers').map(({ id, advanceCentavos = 0 }) => [id, advanceCentavos]),
    );
    if (!this.arrived.pass && report.pass) this.planAgain(runId, report.pass);

    const undone = [...(sent?.undone ?? []), ...this.newlyUndone()];
    const earlier = pass.marks.filter((each) => each.copy === copy);
    for (const { ref, orderId } of earlier)
      if (!report.marks.some((mark) => mark.ref === ref)) this.withdraw(runId, orderId);
    const marks = report.marks.flatMap((mark) => {
      const [digest, last] = [digestOf(mark), earlier.find(({ ref }) => ref === mark.ref)];
      const orderId =
        last?.digest === digest && this.stands(runId, mark, last.orderId)
          ? last.orderId
          : this.recordMark(runId, mark);
      return orderId === undefined ? [] : [{ copy, ref: mark.ref, orderId, digest }];
    });

    for (const { id, name, advanceCentavos = 0 } of book.where('customers')) {
      const centavos = advanceCentavos - (advances.get(id) ?? 0);
      if (centavos > 0) findings.push({ code: 'advance', name, centavos });
    }
    // A mark that the phone's has replaced was not undone by anybody, so it is not listed.
    book.update('runs', runId, { undone: undone.length > 0 ? undone : undefined });
    book.put('passes', {
      ...pass,
      runId,
      reports: [...others, { copy, revision, at: book.stamp.at, undone: report.undone.length }],
      marks: [...marks, ...pass.marks.filter((each) => each.copy !== copy)],
      customers: this.match.customers,
    });
    return runId;
  }

  private timeOf(minutes: number): string {
    return timeOnRoad(this.pass, this.report.issue + minutes * 60, this.book.stamp.at);
  }

  /** The phone's list only grows, so the start of it came with an earlier report. */
  private newlyUndone(): NonNullable<Run['undone']> {
    const listed = this.pass.reports.find(({ copy }) => copy === this.report.copy)?.undone;
    return this.report.undone.slice(listed).map(({ customerRef, minutes, ...rest }) => ({
      ...rest,
      customerId: this.match.knownCustomer(customerRef)?.id,
      at: this.timeOf(minutes),
    }));
  }

  /** Gives the run the stops that it was sent with, making again the orders that the tablet has lost. */
  private planAgain(runId: number, sent: Pass): void {
    const { book, match, pass } = this;
    const survivors = sent.stops.map(({ ref }) => match.order(ref));
    for (const [
      at,
      { ref, customerRef, lines, paidCentavos, onCredit, driverNote },
    ] of sent.stops.entries()) {
      let order = survivors[at];
      if (!order) {
        const terms = {
          type: 'delivery',
          customerId: match.customerId(customerRef),
          onCredit,
          driverNote,
        } as const;
        order = stampedAs(book, book.stamp.by, pass.issuedAt, () =>
          openOrder(book, match.lines(lines), terms),
        );
      }
      if (isWaiting(order) && !stopFor(book, runId, order.id)) assignOrders(book, runId, [order.id]);
      pass.sent.push({ ref, orderId: order.id, customerRef, totalCentavos: totalOf(lines) });
      const centavos = paidCentavos - order.paidCentavos;
      if (centavos > 0)
        this.findings.push({ code: 'lostPayment', name: match.nameOf(customerRef), centavos });
    }
    if (!hasLeft(book.get('runs', runId)))
      book.update('runs', runId, { leftAt: pass.issuedAt, loaded: sent.load });
  }

  /** An unchanged mark is left as the tablet now has it, unless that would drop a delivery or leave its stop to do. */
  private stands(runId: number, mark: Mark, orderId: number): boolean {
    const stop = stopFor(this.book, runId, orderId);
    return mark.failReason === undefined ? stop?.outcome === 'delivered' : !stop || !isPending(stop);
  }

  /** The phone has undone a stop since a report that was accepted. */
  private withdraw(runId: number, orderId: number): void {
    const { book } = this;
    const stop = stopFor(book, runId, orderId);
    if (!stop || isPending(stop)) return;
    const order = book.get('orders', orderId);
    if (stop.outcome === 'delivered') {
      const name = book.find('customers', order.customerId)?.name ?? '';
      this.findings.push({ code: 'lower', name, tablet: outcomeOf(book, runId, stop) });
      if (!this.arrived.takeLower) return;
    }
    if (order.runId !== runId) return;
    undoStop(book, { runId, orderId });
    if (stop.onRoad && stopFor(book, runId, orderId)) dropStop(book, runId, orderId);
  }

  private recordMark(runId: number, mark: Mark): number | undefined {
    const { book, match, pass } = this;

    const { gallon, slim } = mark.returned;
    // A closed door is no reason to bring back a customer who was deleted.
    const leavesNothing = mark.failReason !== undefined && gallon + slim === 0;
    return recordReportedStop(book, {
      runId,
      outcome: this.outcome(mark),
      customerId: leavesNothing
        ? match.knownCustomer(mark.customerRef)?.id
        : match.customerId(mark.customerRef),
      order: match.order(mark.ref),
      onRoad: mark.ref < 0,
      sentCentavos: pass.sent.find(({ ref }) => ref === mark.ref)?.totalCentavos,
      takeLower: this.arrived.takeLower,
      atDoor: (work) => stampedAs(book, pass.driverId, this.timeOf(mark.minutes), work),
      note: (finding) => this.findings.push({ ...finding, name: match.nameOf(mark.customerRef) }),
    });
  }
}

export function receiveReport(book: Book, arrived: Arrived): Received {
  return new Reception(book, arrived).receive();
}
