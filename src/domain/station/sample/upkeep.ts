import type { Book } from '../../book';
import { weekdayOf } from '../../days';
import { saveExpense, type ExpenseForm } from '../../expenses/expenses';
import { savePurchase } from '../../inventory/purchases';
import { saveSupply } from '../../inventory/supplies';
import { saveItem, saveService } from '../../maintenance/maintenance';
import { updateReadings } from '../../maintenance/readings';
import { quantityOf } from '../../orders/lines';
import { sumOf } from '../../quantity';
import type { Shift } from './shift';
import type { Town } from './town';

/** Amounts below are for a station with this many orders a day, and grow with it. */
const USUAL_ORDERS = 40;
const MONTHLY = [
  { date: '04', category: 'Water', note: 'Water district bill', pesos: 2600 },
  { date: '10', category: 'Rent', note: 'Shop rent', pesos: 8000 },
  { date: '18', category: 'Electricity', note: 'Power bill', pesos: 7400 },
];
const SMALL = [
  { category: 'Other', note: 'Merienda for the crew' },
  { category: 'Other', note: 'Phone load' },
  { category: 'Supplies', note: 'Soap and brushes' },
  { category: 'Fuel', note: 'Petrol for the generator' },
];
const SUPPLIES = [
  { name: 'Caps', unit: 'pcs', refill: 1, bottle: 0, centavos: 90 },
  { name: 'Seals', unit: 'pcs', refill: 1, bottle: 0, centavos: 35, runsLow: true },
  { name: 'Source water', unit: 'L', refill: 20, bottle: 0.5, centavos: 0 },
  { name: 'Bottles 500 ml', unit: 'pcs', refill: 0, bottle: 1, centavos: 300 },
];
/** `dueIn` is the number of days from today to the next service. */
const EQUIPMENT = [
  { name: 'Sediment filter', kind: 'filter', intervalDays: 30, dueIn: 2, pesos: 350 },
  { name: 'Carbon filter', kind: 'filter', intervalDays: 90, dueIn: 70, pesos: 1200 },
  { name: 'UV lamp', kind: 'equipment', intervalDays: 365, dueIn: 200, pesos: 1800 },
  { name: 'Delivery tricycle', kind: 'vehicle', intervalDays: 60, dueIn: 45, pesos: 650 },
] as const;
const FIRST_ODOMETER = 12_000;
const KM_A_DAY = 24;

function dailyUse(town: Town, supply: (typeof SUPPLIES)[number]): number {
  const regulars = town.regulars.filter(({ lastDay }) => lastDay === Infinity);
  const refills = sumOf(regulars, ({ items, gapDays }) => quantityOf(items) / gapDays) + town.passersBy * 2;
  return Math.ceil(refills * supply.refill + town.passersBy * 0.5 * supply.bottle);
}

export function equip(book: Book, town: Town): void {
  for (const supply of SUPPLIES) {
    const perUnitOfProduct = Object.values(town.productIds)
      .map((id) => ({ productId: id, qty: id === town.productIds.bottle ? supply.bottle : supply.refill }))
      .filter(({ qty }) => qty > 0);
    const { name, unit } = supply;
    const reorderLevel = Math.ceil(dailyUse(town, supply) / 2) * 10;
    saveSupply(book, { name, unit, reorderLevel, perUnitOfProduct });
  }
  for (const { name, kind, intervalDays } of EQUIPMENT) {
    const odometer = kind === 'vehicle' ? FIRST_ODOMETER : undefined;
    const intervalKm = odometer && 1500;
    const start = { day: book.stamp.day, odometer };
    saveItem(book, { name, kind, intervalDays, intervalKm, start });
  }
}

function receiptFor({ book, town }: Shift): number | undefined {
  if (!town.plan.receipts) return undefined;
  const id = book.next('receipts');
  return book.put('receipts', { id, imageUri: `sample-${id}.jpg`, capturedAt: book.stamp.at }).id;
}

function spend(shift: Shift, expense: Omit<ExpenseForm, 'date'>): void {
  saveExpense(shift.book, { ...expense, key: shift.key(), date: shift.book.stamp.day });
}

function payBills(shift: Shift): void {
  const { dice, plan } = shift.town;
  const { day } = shift.book.stamp;
  const sized = (pesos: number): number => Math.ceil((pesos * plan.ordersPerDay) / USUAL_ORDERS) * 100;
  spend(shift, {
    ...dice.pick(SMALL),
    amountCentavos: sized(dice.between(4, 16) * 10),
    receiptId: receiptFor(shift),
  });
  if (weekdayOf(day) === 6)
    spend(shift, { category: 'Salaries', note: 'Weekly pay', amountCentavos: sized(9600) });
  for (const { date, pesos, ...bill } of MONTHLY) {
    if (day.endsWith(date))
      spend(shift, { ...bill, amountCentavos: sized(pesos), receiptId: receiptFor(shift) });
  }
}

/** Tops each supply up to three weeks' use. The one that is to run low gets only enough to reach today. */
function restock(shift: Shift): void {
  const { book, town } = shift;
  for (const [position, supply] of SUPPLIES.entries()) {
    const { id: supplyId, onHand } = book.get('supplies', position + 1);
    const days = supply.runsLow ? Math.min(21, shift.daysLeft + 5) : 21;
    const quantity = Math.ceil((dailyUse(town, supply) * days - onHand) / 10) * 10;
    if (quantity <= 0) continue;
    savePurchase(book, {
      supplyId,
      quantity,
      day: book.stamp.day,
      expenseCentavos: quantity * supply.centavos,
    });
  }
}

function service(shift: Shift): void {
  const { book } = shift;
  for (const [position, { kind, intervalDays, dueIn, pesos }] of EQUIPMENT.entries()) {
    const itemId = position + 1;
    const odometer = kind === 'vehicle' ? FIRST_ODOMETER + shift.index * KM_A_DAY : undefined;
    if (odometer) updateReadings(book, itemId, { odometer });
    if ((shift.daysLeft + dueIn) % intervalDays !== 0) continue;
    saveService(book, { itemId, date: book.stamp.day, costCentavos: pesos * 100, asExpense: true, odometer });
  }
}

export function workUpkeep(shift: Shift): void {
  const { ownerId } = shift.town;
  if (shift.index % 7 === 0) shift.at(0, ownerId, () => restock(shift));
  shift.at(0.5, ownerId, () => service(shift));
  shift.at(0.6, ownerId, () => payBills(shift));
}
