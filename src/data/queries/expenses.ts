import type { DayRange } from '../../domain/days';
import type { ExpenseSource } from '../../domain/expenses/linkedExpense';
import type { Figure } from '../../domain/pesos';
import type { Expense } from '../../domain/records';
import { Queries, sparseIndex, toFigure, type DatedCursor, type FigureRow } from '../sql';

export interface CategoryTotal {
  category: string;
  total: Figure;
}

export class ExpenseQueries extends Queries {
  static override readonly indexes = [
    'CREATE INDEX expenses_date ON expenses (date);',
    sparseIndex('expenses', 'maintenanceLogId'),
    sparseIndex('expenses', 'stockMoveId'),
    sparseIndex('expenses', 'receiptId'),
    sparseIndex('expenses', 'drawerMoveId'),
  ];

  /** Newest first. */
  page({ from, to }: DayRange, limit: number, after?: DatedCursor): Promise<Expense[]> {
    return this.select(
      'expenses',
      `expenses INDEXED BY expenses_date WHERE date BETWEEN ?1 AND ?2 AND (?3 IS NULL OR date < ?2 OR id < ?3)
       ORDER BY date DESC, id DESC LIMIT CAST(?4 AS INTEGER)`,
      [from, after?.date ?? to, after?.id ?? null, limit],
    );
  }

  /** Largest first. */
  async categoryTotals({ from, to }: DayRange): Promise<CategoryTotal[]> {
    const rows = await this.connection.query<FigureRow & { category: string }>(
      `SELECT category, sum(amountCentavos) AS centavos, max(flagged) AS flagged FROM expenses
       WHERE date BETWEEN ?1 AND ?2 GROUP BY category ORDER BY centavos DESC, category`,
      [from, to],
    );
    return rows.map((row) => ({ category: row.category, total: toFigure(row) }));
  }

  /** Gives the image's name if no receipt is left that shows it. */
  async removeUnusedReceipt(id: number): Promise<string | undefined> {
    const [removed] = await this.connection.query<{ imageUri: string }>(
      `DELETE FROM receipts WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM expenses WHERE receiptId = ?1)
         AND NOT EXISTS (SELECT 1 FROM maintenanceLogs WHERE receiptId = ?1) RETURNING imageUri`,
      [id],
    );
    if (!removed) return undefined;
    const sharing = await this.connection.query('SELECT 1 FROM receipts WHERE imageUri = ?1 LIMIT 1', [
      removed.imageUri,
    ]);
    return sharing.length > 0 ? undefined : removed.imageUri;
  }

  /** None or one. */
  paidOutBy(moveId: number): Promise<Expense[]> {
    return this.select('expenses', 'expenses WHERE drawerMoveId = ?1', [moveId]);
  }

  /** None or one. */
  linkedTo(source: ExpenseSource): Promise<Expense[]> {
    return 'stockMoveId' in source
      ? this.select('expenses', 'expenses WHERE stockMoveId = ?1', [source.stockMoveId])
      : this.select('expenses', 'expenses WHERE maintenanceLogId = ?1', [source.maintenanceLogId]);
  }
}
