import { date, money, text, whole, type Cell, type CellRow } from './workbook';

/** A cell in each number format. They have no width, so that they widen no column. */
export const EVERY_FORMAT = [text('-') as Cell, whole(0), money(0), date('2000-01-01')].map((cell) => ({
  ...cell,
  width: 0,
}));

/** The style that xlsx gave each number format. */
export type Styles = ReadonlyMap<Cell['z'], string | undefined>;

/** From the row that xlsx wrote for EVERY_FORMAT. */
export function stylesOf(rowXml: string): Styles {
  const styles = rowXml.match(/ s="\d+"/g);
  return new Map(EVERY_FORMAT.map(({ z }, column) => [z, styles?.[column]]));
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// eslint-disable-next-line no-control-regex -- XML cannot hold these as they are
const UNWRITABLE = /[&<>\u0000-\u0008\u000b-\u001f]/g;
const STRINGS_A_PIECE = 300;

function escaped(value: string): string {
  return value.replace(
    UNWRITABLE,
    (found) => ENTITIES[found] ?? `_x${found.charCodeAt(0).toString(16).padStart(4, '0')}_`,
  );
}

/** The workbook's table of texts: those that xlsx wrote, then each other one once. */
export class SharedStrings {
  private readonly places = new Map<string, number>();
  private readonly firstPlace: number;

  constructor(private readonly xml: string) {
    this.firstPlace = xml.split('</si>').length - 1;
  }

  placeOf(value: string): number {
    const place = this.places.get(value) ?? this.firstPlace + this.places.size;
    this.places.set(value, place);
    return place;
  }

  async write(put: (xml: string) => Promise<void>): Promise<void> {
    // The counts are optional.
    await put(this.xml.replace(/ count="\d+" uniqueCount="\d+"/, '').replace('</sst>', ''));
    const values = [...this.places.keys()];
    for (let at = 0; at < values.length; at += STRINGS_A_PIECE) {
      const items = values
        .slice(at, at + STRINGS_A_PIECE)
        .map((value) => `<si><t xml:space="preserve">${escaped(value)}</t></si>`);
      await put(items.join(''));
    }
    await put('</sst>');
  }
}

const COLUMNS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function rowsXml(
  rows: readonly CellRow[],
  firstRow: number,
  styles: Styles,
  strings: SharedStrings,
): string {
  const rowXml = (cells: CellRow, index: number): string => {
    const row = String(firstRow + index);
    let xml = `<row r="${row}">`;
    for (let column = 0; column < cells.length; column++) {
      const cell = cells[column];
      if (!cell) continue;
      const value = cell.t === 's' ? ` t="s"><v>${strings.placeOf(String(cell.v))}` : `><v>${cell.v}`;
      xml += `<c r="${COLUMNS[column]}${row}"${styles.get(cell.z)}${value}</v></c>`;
    }
    return `${xml}</row>`;
  };
  return rows.map(rowXml).join('');
}
