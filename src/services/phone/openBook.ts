import { RELATED_COLLECTIONS } from '../../data/queries/related';
import { Book } from '../../domain/book';
import type { CommandContext, ReadContext } from '../useCase';

/** A book that nothing commits, for a read that needs the rules. */
export async function openBook(
  { store, devices, today }: Pick<ReadContext, 'store' | 'devices' | 'today'>,
  by: number,
): Promise<Pick<CommandContext, 'book' | 'load'>> {
  const book = new Book({ at: devices.now().toISOString(), day: today, by }, await store.records.counters());
  async function load(scope = {}): Promise<void> {
    const around = await store.related.of(scope, RELATED_COLLECTIONS);
    for (const collection of RELATED_COLLECTIONS) book.load(collection, around[collection]);
  }
  return { book, load };
}
