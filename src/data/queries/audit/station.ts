import { list, type Checks } from './check';

export const STATION_CHECKS = {
  references: { sql: list(`"table"`, '(SELECT rowid AS id, "table" FROM pragma_foreign_key_check)') },
} satisfies Checks;
