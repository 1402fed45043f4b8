import type { Book } from '../book';

/** A debt, a container or a delivery needs someone to go to, so a deleted customer comes back, archived. */
export function bringBack(book: Book, customerId: number | undefined): void {
  if (customerId === undefined || !book.get('customers', customerId).deleted) return;
  book.update('customers', customerId, { deleted: undefined, archived: true });
}
