import {
  count,
  group,
  instant,
  integer,
  list,
  money,
  optional,
  reference,
  signedMoney,
  text,
} from '../fields';
import { id } from './common';

export const PHONE_RECORDS = {
  /** A run that was sent to its driver's phone, and how much of the phone's work is in the ledger. */
  passes: {
    id,
    /** Random, because after a restore a run's id may name another run. */
    token: count,
    /** Not a reference: a run can be deleted while its driver is out with it. */
    runId: integer,
    driverId: reference('profiles'),
    issuedAt: instant,
    /** Rises each time that the pass is shown. */
    issue: count,
    /** Each stop as it was last sent, to tell what changed at the counter since. */
    sent: list(group({ ref: integer, orderId: integer, customerRef: integer, totalCentavos: money })),
    /** The newest report accepted from each phone that holds the pass, and how many undone stops it listed. */
    reports: list(group({ copy: count, revision: count, at: instant, undone: count })),
    /** Which order each of a phone's marks went to, and what it said. */
    marks: list(group({ copy: count, ref: integer, orderId: integer, digest: text })),
    /** The customers who had to be added or found by name. */
    customers: list(group({ copy: count, ref: integer, customerId: integer })),
    /** The newest progress text. It only shows, and moves no money. */
    progress: optional(
      group({
        copy: count,
        revision: count,
        at: instant,
        delivered: count,
        failed: count,
        total: count,
        cashCentavos: signedMoney,
      }),
    ),
  },
};
