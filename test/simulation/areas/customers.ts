import { entries, none, type Made, type Pair } from '../books';
import { OWNER, STAFF, type Picker, type Work } from '../picker';

export function work({ maybe, key, customer, amount, counts, on, dice }: Picker): Work {
  return {
    saveCustomer: [
      2,
      () => [
        STAFF,
        {
          key: key(),
          name: key(),
          openingCentavos: maybe(0.5, amount()),
          openingContainers: maybe(0.5, counts()),
        },
      ],
    ],
    importCustomers: [
      1,
      () => {
        const people = Array.from({ length: dice.between(1, 3) }, () => ({
          name: key(),
          openingCentavos: amount(),
          openingContainers: counts(),
        }));
        return [OWNER, { key: key(), people: [...people, ...(maybe(0.5, people) ?? [])] }];
      },
    ],
    undoImport: [
      2,
      () =>
        on(
          'customers WHERE importKey IS NOT NULL',
          (row) => [OWNER, (row as { importKey?: string }).importKey],
          3,
        ),
    ],
    setOwnPrices: [
      1,
      async () => [
        OWNER,
        {
          customerId: await customer(),
          prices: [{ productId: 1, priceCentavos: dice.between(15, 24) * 100 }],
        },
      ],
    ],
    recordContainers: [
      3,
      async () => [
        STAFF,
        {
          key: key(),
          customerId: await customer(),
          reason: dice.pick(['return', 'loan', 'loss', 'recount']),
          counts: counts(),
        },
      ],
    ],
    deleteCustomer: [
      1,
      () => on('customers WHERE deleted IS NOT 1', ({ id }) => [STAFF, { id, writeOff: dice.chance(0.8) }]),
    ],
  };
}

/** The customers that each import added and that are still there, by its key. */
const imports = new Map<string, Set<number>>();

export const audit = entries({
  saveCustomer(form: { openingCentavos?: number; openingContainers?: Pair }, { id }: Made) {
    this.people.set(id, { held: { ...none(), ...form.openingContainers }, prices: new Map() });
    if (form.openingCentavos)
      this.open({ customerId: id, lines: [], opening: form.openingCentavos, place: 'counter' });
  },

  importCustomers({ key, people }: { key: string; people: { name: string }[] }) {
    const ids = new Set<number>();
    for (const person of new Map(people.map((each) => [each.name, each])).values()) {
      const id = Math.max(...this.people.keys()) + 1;
      this.saveCustomer!(person, { id });
      ids.add(id);
    }
    imports.set(key, ids);
  },

  undoImport(key: string) {
    for (const id of imports.get(key)!) {
      for (const bill of this.bills.filter(({ customerId, removed }) => customerId === id && !removed)) {
        if (!bill.opening || this.paid(bill) > 0)
          throw new Error(`Customer ${id} was taken back after being used.`);
        Object.assign(bill, { place: 'cancelled', removed: true });
      }
      this.people.get(id)!.held = none();
    }
  },

  setOwnPrices(form: { customerId: number; prices: { productId: number; priceCentavos: number }[] }) {
    this.people.get(form.customerId)!.prices = new Map(
      form.prices.map((own) => [own.productId, own.priceCentavos]),
    );
  },

  recordContainers({ customerId, reason, counts }: { customerId: number; reason: string; counts: Pair }) {
    if (reason === 'recount') this.people.get(customerId)!.held = { ...counts };
    else if (reason === 'loan') this.shift(customerId, counts, none());
    else this.shift(customerId, none(), counts);
  },

  deleteCustomer({ id }: Made) {
    for (const ids of imports.values()) ids.delete(id);
    if (this.debtsOf(id).length > 0) throw new Error(`Customer ${id} was deleted while owing.`);
    this.people.set(id, { held: none(), prices: new Map() });
  },
});
