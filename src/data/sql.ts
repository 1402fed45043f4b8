import type { Day } from '../domain/days';
import type { Figure } from '../domain/pesos';
import type { Collection, Records } from '../domain/records';
import type { Connection, SqlValue } from './connection';
import { TABLES, toRecord } from './tables';

/** The last row of the page before, in a list that runs from the newest date. */
export interface DatedCursor {
  date: Day;
  id: number;
}

/** A row that holds one total. Alias the sum as `centavos` and `max(flagged)` as `flagged`. */
export interface FigureRow {
  centavos: number | null;
  flagged: number | null;
}

export function toFigure(row: FigureRow | undefined): Figure {
  return { centavos: row?.centavos ?? 0, flagged: row?.flagged === 1 };
}

/** An index of the rows that have a value in an optional column. */
export function sparseIndex(table: Collection, column: string, ...more: string[]): string {
  const columns = [column, ...more].map((name) => `"${name}"`).join(', ');
  return `CREATE INDEX ${table}_${column} ON ${table} (${columns}) WHERE "${column}" IS NOT NULL;`;
}

/** The items of the JSON array ?1, as `value`. Without the OFFSET, SQLite would parse each for every column. */
export const EACH_GIVEN = '(SELECT jsonb(value) AS value FROM json_each(?1) LIMIT -1 OFFSET 0)';

/** The base of each area's queries. */
export class Queries {
  /** The indexes of the area's own tables. */
  static readonly indexes: readonly string[] = [];

  constructor(protected readonly connection: Connection) {}

  /** Whole records. `from` is all that follows FROM, starting with the table. */
  protected async select<C extends Collection>(
    collection: C,
    from: string,
    params?: readonly SqlValue[],
  ): Promise<Records[C][]> {
    const rows = await this.selectWith<C, object>(collection, [], from, params);
    return rows.map(({ record }) => record);
  }

  /** Whole records, each with extra columns such as "(SELECT …) AS customerName". */
  protected async selectWith<C extends Collection, Extra>(
    collection: C,
    extras: readonly string[],
    from: string,
    params?: readonly SqlValue[],
  ): Promise<({ record: Records[C] } & Extra)[]> {
    const columns = [`json_array(${TABLES[collection].columns}) AS record`, ...extras].join(', ');
    const rows = await this.connection.query<{ record: string } & Extra>(
      `SELECT ${columns} FROM ${from}`,
      params,
    );
    return rows.map((row) => ({ ...row, record: toRecord(collection, JSON.parse(row.record) as unknown[]) }));
  }

  protected async figure(sql: string, params?: readonly SqlValue[]): Promise<Figure> {
    const [row] = await this.connection.query<FigureRow>(sql, params);
    return toFigure(row);
  }
}
