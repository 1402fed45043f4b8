import { describe, expect, it } from 'vitest';

import {
  emptyDraft,
  viewTicket,
  withExtra,
  withItems,
  withMethod,
  withPaid,
  type TicketDraft,
} from './ticketDraft';
import { stepQuantity } from './typedItems';

const REFILL = {
  id: 1,
  name: 'Refill',
  containerType: 'gallon',
  kind: 'refill',
  priceCentavos: 2500,
  active: true,
} as const;
const add = (draft: TicketDraft, step: number) => withItems(draft, stepQuantity(draft.items, 1, step), 1);
const four = add(emptyDraft('key'), 4);
const view = (draft: TicketDraft, customer: { id: number } | null = { id: 7 }) =>
  viewTicket(draft, [REFILL], customer ?? undefined, '2027-01-15');

describe('Paid', () => {
  it('starts at the total for a walk-in, and at 0 for a delivery', () => {
    expect([view(four).paidText, view({ ...four, type: 'delivery' }).paidText]).toEqual(['100', '0']);
  });

  it('follows the items until an amount is typed, and then keeps it', () => {
    expect(view(add(four, 1)).paidText).toBe('125');
    expect(view(add(withPaid(four, '200'), 1))).toMatchObject({ paidText: '200', changeCentavos: 7500 });
  });

  it('becomes 0 on Credit, and an amount typed then is a cash payment', () => {
    const credit = withMethod(withPaid(four, '60'), 'credit');
    expect(view(credit).ticket).toMatchObject({ tenderedCentavos: 0 });
    expect(view(withPaid(credit, '40'))).toMatchObject({
      balanceCentavos: 6000,
      ticket: { tenderedCentavos: 4000, method: 'cash' },
    });
  });
});

describe('a ticket', () => {
  it.each([
    ['noLines', add(four, -4)],
    ['invalidAmount', withPaid(four, 'abc')],
    ['invalidQuantity', { ...four, items: [{ productId: 1, qty: '2.5' }] }],
    ['totalTooLarge', add(four, 40_000)],
    ['customerRequired', withPaid(four, '99')],
    ['customerRequired', { ...four, type: 'delivery' as const }],
  ])('cannot be saved with %s', (problem, draft) => {
    expect(view(draft, null).problem).toBe(problem);
    expect(view(draft, null).ticket).toBeUndefined();
  });

  it('cannot be saved for a later day', () => {
    expect(viewTicket(four, [REFILL], undefined, '2027-01-15', '2027-01-16').problem).toBe('invalidDay');
  });

  it('asks for the old debts too after one tap, and keeps a larger amount that was typed', () => {
    const rosa = { id: 7, oldCentavos: 12000 };
    const tapped = (draft: TicketDraft) => view(withExtra(draft, 'oldDebts', view(draft, rosa)), rosa);
    expect(tapped(add(four, -3))).toMatchObject({ paidText: '145', changeCentavos: 0 });
    expect(tapped(withPaid(add(four, -3), '200'))).toMatchObject({ paidText: '200', changeCentavos: 5500 });
  });

  it('asks only for what an advance does not cover', () => {
    expect(view(four, { id: 7, advanceCentavos: 6000 })).toMatchObject({
      paidText: '40',
      balanceCentavos: 0,
    });
  });
});
