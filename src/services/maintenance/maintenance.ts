import type { DatedCursor } from '../../data/sql';
import * as rules from '../../domain/maintenance/maintenance';
import { dueOfAll, type Readings } from '../../domain/maintenance/maintenanceDue';
import * as readings from '../../domain/maintenance/readings';
import { demand } from '../../domain/refusal';
import { withReceipt, type ReceiptChoice } from '../expenses/receipts';
import { PAGE_SIZE, pageOf } from '../paging';
import { command, keyIn, read, type CommandContext } from '../useCase';

type Context = Pick<CommandContext, 'store' | 'book'>;

async function loadItem({ store, book }: Context, itemId: number | undefined): Promise<void> {
  book.load('maintenanceItems', await store.records.all('maintenanceItems'));
  if (itemId !== undefined) book.load('maintenanceLogs', await store.maintenance.meterHistory(itemId));
}

/** Puts a service in the book with its expense, its item and the item's other services. */
export async function loadService(context: Context, id: number): Promise<void> {
  const { store, book } = context;
  book.load('maintenanceLogs', await store.records.findMany('maintenanceLogs', [id]));
  book.load('expenses', await store.expenses.linkedTo({ maintenanceLogId: id }));
  await loadItem(context, book.get('maintenanceLogs', id).itemId);
}

export const listMaintenance = read('manage', async ({ store, today }) =>
  dueOfAll(await store.records.all('maintenanceItems'), today),
);

export const listServices = read(
  'manage',
  async ({ store }, { itemId, after }: { itemId: number; after?: DatedCursor }) =>
    pageOf(await store.maintenance.services(itemId, PAGE_SIZE, after), ({ date, id }) => ({ date, id })),
);

export const saveMaintenanceItem = command('manage', async (context, form: rules.ItemForm) => {
  await loadItem(context, form.id);
  return rules.saveItem(context.book, form);
});

export const deleteMaintenanceItem = command('manage', async (context, id: number) => {
  await loadItem(context, id);
  rules.deleteItem(context.book, id);
});

export const updateReadings = command('manage', async (context, form: { itemId: number } & Readings) => {
  await loadItem(context, form.itemId);
  return readings.updateReadings(context.book, form.itemId, form);
});

export const saveService = command(
  'manage',
  async (context, form: rules.ServiceForm & ReceiptChoice) => {
    context.book.load('expenses', []);
    await (form.id === undefined ? loadItem(context, form.itemId) : loadService(context, form.id));
    return withReceipt(context, form, (receiptId) => rules.saveService(context.book, { ...form, receiptId }));
  },
  keyIn('maintenanceLogs'),
);

export const deleteService = command('manage', async (context, id: number) => {
  await loadService(context, id);
  rules.deleteService(context.book, id);
});

export const itemToEdit = read('manage', async ({ store }, id: number | undefined) => {
  const items = await store.records.all('maintenanceItems');
  const item = items.find((other) => other.id === id);
  demand(id === undefined || item, 'notFound');
  return { item, items, hasServices: !!item && (await store.maintenance.services(item.id, 1)).length > 0 };
});

/** What the service form starts from: an item for a new service, or the id of one to edit. */
export const serviceToEdit = read(
  'manage',
  async ({ store }, { itemId, id }: { itemId?: number; id?: number }) => {
    const log = await store.records.find('maintenanceLogs', id);
    const item = await store.records.find('maintenanceItems', log?.itemId ?? itemId);
    demand(item && (id === undefined || log), 'notFound');
    const asExpense =
      !log?.costCentavos || (await store.expenses.linkedTo({ maintenanceLogId: log.id })).length > 0;
    return { item, log, asExpense, services: await store.maintenance.meterHistory(item.id) };
  },
);
