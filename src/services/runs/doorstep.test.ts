import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GALLON, SLIM, testStation } from '../../../test/support/station';
import { asPlanned, viewDoor, type DoorDraft } from '../../forms/runs/doorDraft';
import { listProducts } from '../inventory/products';
import { deliverStop } from './driving';
import { runDetail } from './sheets';

/** A stop for five refills, at a customer who holds four containers and owes ₱100 from before. */
async function atTheDoor(paidAhead = 0) {
  const station = await testStation();
  const opening = { openingCentavos: 10000, openingContainers: { gallon: 4, slim: 0 } };
  const customerId = await station.addCustomer('Customer', opening);
  const order = await station.order(customerId, 5, paidAhead);
  const runId = await station.plan([order]);
  const stop = (await station.call(runDetail, runId)).stops[0]!;
  const products = await station.call(listProducts, undefined);
  const view = (draft: Partial<DoorDraft>) => viewDoor(stop, products, { ...asPlanned(stop), ...draft });
  return { station, customerId, address: { runId, orderId: order.id }, view };
}

const taking = (qty: string) => [{ productId: GALLON, qty }];

describe('adjusting a stop', () => {
  it('has the money and the empties follow the quantity until they are typed', async () => {
    const { view } = await atTheDoor();
    expect(view({})).toMatchObject({ money: { cash: '125' }, returned: { gallon: '4' } });
    expect(view({ items: taking('3') })).toMatchObject({ money: { cash: '75' }, returned: { gallon: '3' } });
    const typed = { money: { cash: '40', ewallet: '0' }, returned: { gallon: '1', slim: '0' } };
    expect(view({ ...typed, items: taking('3') })).toMatchObject({
      ...typed,
      outcome: { owingCentavos: 13500 },
    });
  });

  it('says what was paid ahead for containers that are not taken', async () => {
    const { view } = await atTheDoor(12500);
    expect(view({ items: taking('3') })).toMatchObject({ dueCentavos: 0, freedCentavos: 5000 });
  });

  it.each<Partial<DoorDraft>>([
    { items: [] },
    { items: taking('1.5') },
    { money: { cash: 'abc', ewallet: '0' } },
    { money: { cash: '0', ewallet: '-5' } },
    { returned: { gallon: '', slim: '0' } },
  ])('has nothing to save for %j', async (draft) => {
    expect((await atTheDoor()).view(draft).outcome).toBeUndefined();
  });

  it('shows the very change and balance that saving then gives', async () => {
    const typed = (min: number, max: number) => fc.integer({ min, max }).map(String);
    const drafts = fc.record(
      {
        items: fc.uniqueArray(fc.record({ productId: fc.constantFrom(GALLON, SLIM), qty: typed(1, 8) }), {
          minLength: 1,
          selector: (item) => item.productId,
        }),
        method: fc.constantFrom('cash', 'ewallet', 'credit'),
        paysOldBalance: fc.boolean(),
        money: fc.record({ cash: typed(0, 300), ewallet: typed(0, 300) }),
        extra: fc.constantFrom('giveBack', 'oldDebts', 'keep'),
      },
      { requiredKeys: ['method', 'paysOldBalance'] },
    );
    const property = fc.asyncProperty(fc.constantFrom(0, 4000, 12500), drafts, async (paidAhead, draft) => {
      const { station, customerId, address, view } = await atTheDoor(paidAhead);
      const { entry, owingCentavos, changeCentavos, cashCentavos } = view(draft).outcome!;
      expect(await station.call(deliverStop, { ...address, ...entry, beyondLoad: true })).toEqual({
        changeCentavos,
      });
      const [owed] = await station.connection.query(
        'SELECT total(totalCentavos - paidCentavos) AS centavos FROM orders WHERE customerId = ?1 AND (opening OR id = ?2)',
        [customerId, address.orderId],
      );
      expect(owed).toEqual({ centavos: owingCentavos });
      expect((await station.get('runs', address.runId)).stops[0]!.collectedCentavos).toBe(cashCentavos);
      await station.repository.close();
    });
    await fc.assert(property, { seed: 20270106, numRuns: 60 });
  });
});
