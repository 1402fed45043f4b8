import type { Book } from '../../book';
import { containersIn } from '../../containers/containers';
import { saveCustomer, setOwnPrices } from '../../customers/customers';
import { saveProduct, type ProductForm } from '../../inventory/products';
import type { Item } from '../../orders/lines';
import { foundStation, saveProfile } from '../../people/profiles';
import { sumOf } from '../../quantity';
import type { Order, PaymentMethod } from '../../records';
import { saveRoute } from '../../runs/routes';
import { inTurn, type Dice } from './dice';
import { addressNote, COUNTER_HAND, customerName, phoneNumber, ROUNDS, STATION_NAME } from './names';

export interface SamplePlan {
  seed: number;
  /** Today is the last of them. */
  days: number;
  ordersPerDay: number;
  customers: number;
  /** Gives expenses a receipt record. The caller supplies the image files that these name. */
  receipts?: boolean;
}

/** A customer and the way that they buy. Days are counted from the sample's first. */
export interface Regular {
  id: number;
  type: Order['type'];
  items: Item[];
  pays: PaymentMethod | 'weekly';
  gapDays: number;
  nextDay: number;
  lastDay: number;
}

export interface Round {
  routeId: number;
  driverId: number;
  regulars: Regular[];
}

export interface Town {
  plan: SamplePlan;
  dice: Dice;
  ownerId: number;
  staffId: number;
  productIds: Record<keyof typeof PRODUCTS, number>;
  regulars: Regular[];
  rounds: Round[];
  /** Sales a day to people whose name nobody asks. */
  passersBy: number;
}

const PRODUCTS = {
  gallon: { name: 'Gallon refill', containerType: 'gallon', kind: 'refill', priceCentavos: 2500 },
  slim: { name: 'Slim refill', containerType: 'slim', kind: 'refill', priceCentavos: 3000 },
  alkaline: { name: 'Alkaline refill', containerType: 'gallon', kind: 'refill', priceCentavos: 4500 },
  container: {
    name: 'New slim with water',
    containerType: 'slim',
    kind: 'new',
    priceCentavos: 22000,
    soldNotLent: true,
  },
  bottle: { name: 'Bottled water 500 ml', containerType: 'other', kind: 'item', priceCentavos: 1000 },
} satisfies Record<string, ProductForm>;

const SHARE_OF_REGULARS = 0.6;
/** Long enough to be listed as holding containers without ordering. */
const LAPSED_DAYS = 32;

type Basics = Pick<Town, 'plan' | 'dice' | 'productIds'>;

/** Traits go by position and not by chance, so that a small town has some of each. */
function addRegular(book: Book, { plan, dice, productIds }: Basics, index: number, area: string): Regular {
  const isShop = index % 5 === 2;
  const type = index % 10 === 9 ? 'walkin' : 'delivery';
  const { gallon, slim, alkaline } = productIds;
  const productId = isShop ? gallon : dice.pick([gallon, gallon, slim, slim, alkaline]);
  const items = [{ productId, qty: isShop ? dice.between(5, 10) : dice.between(1, 4) }];
  if (isShop && index % 2 === 0) items.push({ productId: slim, qty: 2 });
  const { id } = saveCustomer(book, {
    name: customerName(index, isShop),
    phone: index % 12 === 11 ? undefined : phoneNumber(index),
    area,
    addressNote: addressNote(dice),
    openingCentavos: index % 20 === 3 ? dice.between(4, 24) * 2500 : 0,
    openingContainers: type === 'delivery' ? containersIn(items, book.where('products')) : undefined,
  });
  if (isShop && index % 3 === 0) setOwnPrices(book, id, [{ productId: gallon, priceCentavos: 2000 }]);
  const meanGap = plan.customers / (plan.ordersPerDay * SHARE_OF_REGULARS);
  const gapDays = Math.max(2, Math.round(meanGap * (0.6 + dice.roll())));
  return {
    id,
    type,
    items,
    pays: index % 7 === 2 ? 'weekly' : dice.chance(0.15) ? 'ewallet' : 'cash',
    gapDays,
    nextDay: dice.between(0, gapDays - 1),
    lastDay: index % 20 === 13 ? plan.days - 1 - LAPSED_DAYS : Infinity,
  };
}

/** The station with its people, products, customers and routes, before its first sale. */
export function foundTown(book: Book, plan: SamplePlan, dice: Dice): Town {
  const ownerId = foundStation(book, `sample-${plan.seed}`, STATION_NAME).id;
  book.stamp = { ...book.stamp, by: ownerId };
  const staffId = saveProfile(book, { name: COUNTER_HAND, role: 'staff' }).id;
  const productIds = Object.fromEntries(
    Object.entries<ProductForm>(PRODUCTS).map(([name, form]) => [name, saveProduct(book, form).id]),
  ) as Town['productIds'];

  const areas = ROUNDS.flatMap((round) => round.areas);
  const regulars = Array.from({ length: plan.customers }, (_, index) =>
    addRegular(book, { plan, dice, productIds }, index, inTurn(areas, index)),
  );
  const rounds = ROUNDS.map((round): Round => {
    const driverId = saveProfile(book, { name: round.driver, role: 'driver' }).id;
    const onRoute = round.areas.flatMap((area) =>
      regulars.filter(({ id, type }) => type === 'delivery' && book.get('customers', id).area === area),
    );
    const route = saveRoute(book, {
      name: round.route,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      driverId,
      customerIds: onRoute.map(({ id }) => id),
    });
    return { routeId: route.id, driverId, regulars: onRoute };
  });
  const fromRegulars = sumOf(regulars, ({ lastDay, gapDays }) => (lastDay === Infinity ? 1 / gapDays : 0));
  const passersBy = Math.max(0, plan.ordersPerDay - fromRegulars);
  return { plan, dice, ownerId, staffId, productIds, regulars, rounds, passersBy };
}
