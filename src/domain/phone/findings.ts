import type { Mark } from './messages';

/** What a stop came to, on either device. */
export type Outcome = Pick<
  Mark,
  'failReason' | 'lines' | 'cashCentavos' | 'ewalletCentavos' | 'reference' | 'returned'
>;

const OWNERS = ['rebuilt', 'secondCopy', 'elsewhere', 'lower'] as const;

/** Something that the tablet tells its user before a report is accepted. */
export interface Finding {
  code:
    | (typeof OWNERS)[number]
    | 'newRun'
    | 'advance'
    | 'edited'
    | 'cancelled'
    | 'otherCustomer'
    | 'lost'
    | 'lostPayment'
    | 'customerBack'
    | 'customerAdded'
    | 'customerFound'
    | 'reclaimed'
    | 'raised'
    | 'differs'
    | 'undone';
  /** The customer's. Without it, the finding is about the whole run. */
  name?: string;
  centavos?: number;
  tablet?: Outcome;
  phone?: Outcome;
}

export function needsOwner({ code }: Finding): boolean {
  return OWNERS.some((each) => each === code);
}
