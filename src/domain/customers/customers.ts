import type { Book } from '../book';
import { moveAtCounter, NO_CONTAINERS } from '../containers/containers';
import type { Day } from '../days';
import { liveCustomer, openBalance } from '../orders/orders';
import { checkAmount } from '../pesos';
import type { Containers, Customer } from '../records';
import { MAX_NAME_LENGTH, optionalText, requiredText } from '../text';

export interface CustomerForm {
  /** Left out for a new customer. */
  id?: number;
  key?: string;
  name: string;
  phone?: string;
  area?: string;
  addressNote?: string;
  /** Left out, it stays as it is. */
  paysLater?: boolean;
  /** What they owed and held before the app. Both add to what is recorded. */
  openingCentavos?: number;
  openingContainers?: Containers;
  /** The day that the opening balance dates from. Left out, today. */
  openingDay?: Day;
}

export function saveCustomer(book: Book, form: CustomerForm): Customer {
  const contact = {
    name: requiredText(form.name),
    phone: optionalText(form.phone, MAX_NAME_LENGTH),
    area: optionalText(form.area, MAX_NAME_LENGTH),
    addressNote: optionalText(form.addressNote),
    ...(form.paysLater !== undefined && { paysLater: form.paysLater || undefined }),
  };
  const fresh = { containersHeld: NO_CONTAINERS, archived: false, createdAt: book.stamp.at, key: form.key };
  const { id } =
    form.id === undefined
      ? book.add('customers', { ...contact, ...fresh })
      : book.update('customers', liveCustomer(book, form.id).id, { ...contact, key: form.key });
  const { openingCentavos = 0, openingContainers: counts = NO_CONTAINERS } = form;
  const { key } = form;
  if (checkAmount(openingCentavos) > 0)
    book.update('orders', openBalance(book, id, openingCentavos, form.openingDay).id, { key });
  if (counts.gallon !== 0 || counts.slim !== 0)
    moveAtCounter(book, { customerId: id, reason: 'opening', counts, key });
  return book.get('customers', id);
}

export function setOwnPrices(
  book: Book,
  customerId: number,
  prices: NonNullable<Customer['prices']>,
): Customer {
  const checked = prices.map((own) => ({
    productId: book.get('products', own.productId).id,
    priceCentavos: checkAmount(own.priceCentavos),
  }));
  const { id } = liveCustomer(book, customerId);
  return book.update('customers', id, {
    prices: checked.length > 0 ? checked : undefined,
    flagged: undefined,
  });
}
