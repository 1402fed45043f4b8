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

export const audit = entries({
  saveCustomer(form: { openingCentavos?: number; openingContainers?: Pair }, { id }: Made) {
    this.people.set(id, { held: { ...none(), ...form.openingContainers }, prices: new Map() });
    if (form.openingCentavos)
      this.open({ customerId: id, lines: [], opening: form.openingCentavos, place: 'counter' });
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
    if (this.debtsOf(id).length > 0) throw new Error(`Customer ${id} was deleted while owing.`);
    this.people.set(id, { held: none(), prices: new Map() });
  },
});
