import { addDays, dayOf, type Day, type DayRange } from '../../../domain/days';
import type { Collection, Records } from '../../../domain/records';
import { FIRST_REAL_DAY } from '../../../domain/station/clock';
import { datedFields, EACH, minutesFromUtc, type DatedField } from '../../../domain/station/wrongDates';
import { Queries } from '../../sql';
import type { IdRange } from '../backup/relinking';

export interface WrongDay {
  day: Day;
  records: number;
}

function valuesOf(table: Collection, { path: [column, ...steps], kind }: DatedField): string {
  const from: string[] = [table];
  let value = `${table}."${column}"`;
  for (const [depth, step] of steps.entries()) {
    if (step === EACH) from.push(`json_each(${value}) AS item${depth}`);
    value = step === EACH ? `item${depth}.value` : `${value} ->> '${step}'`;
  }
  return `SELECT ${table}.id AS id, ${value} AS dated, '${kind}' AS kind FROM ${from.join(', ')}`;
}

/** A row for every day and instant in the table. */
const allValuesOf = (table: Collection): string =>
  datedFields(table)
    .map((field) => valuesOf(table, field))
    .join(' UNION ALL ');

/** These read whole tables. An instant's text can be a day off its local day, so text bounds are a day wider. */
export class DateQueries extends Queries {
  /** The days on which nothing can have happened, each with the number of records that say that it did. */
  async impossibleDays(collection: Collection, now: Date, ids?: IdRange): Promise<WrongDay[]> {
    if (datedFields(collection).length === 0) return [];
    return this.connection.query<WrongDay>(
      `SELECT day, count(DISTINCT id) AS records FROM (
         SELECT id, kind, iif(kind = 'instant', date(dated, ?3), dated) AS day FROM (${allValuesOf(collection)})
         WHERE (dated < date(?1, '+1 day') OR dated >= ?2) ${ids ? 'AND id BETWEEN ?4 AND ?5' : ''})
       WHERE day < ?1 OR (day > ?2 AND kind <> 'planned') GROUP BY day`,
      [FIRST_REAL_DAY, dayOf(now), `${minutesFromUtc(now)} minutes`, ...(ids ?? [])],
    );
  }

  /** The records with a day or an instant in the range, and perhaps some from the day on either side. */
  async around<C extends Collection>(collection: C, { from, to }: DayRange): Promise<Records[C][]> {
    if (datedFields(collection).length === 0) return [];
    return this.select(
      collection,
      `${collection} WHERE id IN (SELECT id FROM (${allValuesOf(collection)}) WHERE dated >= ?1 AND dated < ?2)`,
      [addDays(from, -1), addDays(to, 2)],
    );
  }
}
