import { checkPastDay, type Day } from './days';
import { COLLECTIONS, type Collection, type IdOf, type Numbered, type Records } from './records';
import { demand } from './refusal';

/** When a change is made, and by which profile. */
export interface Stamp {
  at: string;
  day: Day;
  by: number;
}

/** The highest id ever given in each collection, and the highest order number. */
export type Counters = Record<Numbered | 'orderNumber', number>;

export interface Changes {
  saved: { [C in Collection]?: Records[C][] };
  removed: { [C in Collection]?: IdOf<C>[] };
}

type AnyRecord = Records[Collection];

/**
 * The records that one use case has loaded. Rules read and change them here, in memory, and the
 * repository then commits every change or none. Records are replaced, never altered in place.
 */
export class Book {
  private readonly pages = new Map<Collection, Map<AnyRecord['id'], AnyRecord>>();
  private realDay: Day | undefined;
  private readonly loaded = new Set<Collection>();
  private readonly touched = new Map<Collection, Set<AnyRecord['id']>>();

  constructor(
    public stamp: Stamp,
    private readonly counters: Counters,
  ) {}

  /** A book for a ledger that is held wholly in memory, and starts empty. */
  static empty(stamp: Stamp, counters: Counters): Book {
    const book = new Book(stamp, counters);
    for (const collection of COLLECTIONS) book.load(collection, []);
    return book;
  }

  /** A copy of some records to try a rule on, so that a screen previews with the rule itself. Nothing commits it. */
  static scratch(stamp: Stamp, records: { [C in Collection]?: readonly Records[C][] }): Book {
    const unused = Object.fromEntries([...COLLECTIONS, 'orderNumber'].map((name) => [name, 2 ** 48]));
    const book = new Book(stamp, unused as Counters);
    for (const collection of COLLECTIONS) {
      const given = records[collection];
      if (given) book.load<Collection>(collection, given);
    }
    return book;
  }

  /** Adds stored records. One that this book has already changed keeps its change. */
  load<C extends Collection>(collection: C, records: readonly Records[C][]): void {
    this.loaded.add(collection);
    const page = this.page(collection);
    const touched = this.touched.get(collection);
    for (const record of records) if (!touched?.has(record.id)) page.set(record.id, record);
  }

  find<C extends Collection>(collection: C, id: IdOf<C> | undefined): Records[C] | undefined {
    if (id === undefined) return undefined;
    return this.page(collection).get(id) ?? void this.checkLoaded(collection);
  }

  get<C extends Collection>(collection: C, id: IdOf<C> | undefined): Records[C] {
    const record = this.find(collection, id);
    demand(record, 'notFound');
    return record;
  }

  /** Looks among the loaded records. It throws if the use case never loaded this collection. */
  where<C extends Collection>(collection: C, test: (record: Records[C]) => unknown = Boolean): Records[C][] {
    this.checkLoaded(collection);
    return [...this.page(collection).values()].filter(test);
  }

  /** The device's day, also inside `backdated`. */
  get today(): Day {
    return this.realDay ?? this.stamp.day;
  }

  /** Runs `work` as of an earlier day, so that every record that it makes gets that day. */
  backdated<T>(day: Day | undefined, work: () => T): T {
    const { stamp, realDay } = this;
    this.stamp = { ...stamp, day: checkPastDay(day, this.today) };
    this.realDay = realDay ?? stamp.day;
    try {
      return work();
    } finally {
      this.stamp = stamp;
      this.realDay = realDay;
    }
  }

  next(counter: keyof Counters): number {
    return ++this.counters[counter];
  }

  add<C extends Numbered>(collection: C, fields: Omit<Records[C], 'id'>): Records[C] {
    return this.put(collection, { ...fields, id: this.next(collection) } as Records[C]);
  }

  put<C extends Collection>(collection: C, record: Records[C]): Records[C] {
    this.page(collection).set(record.id, record);
    this.touch(collection, record.id);
    return record;
  }

  update<C extends Collection>(collection: C, id: IdOf<C>, fields: Partial<Records[C]>): Records[C] {
    return this.put(collection, { ...this.get(collection, id), ...fields });
  }

  remove<C extends Collection>(collection: C, id: IdOf<C>): void {
    this.page(collection).delete(id);
    this.touch(collection, id);
  }

  /** Everything changed since the last call. */
  takeChanges(): Changes {
    const saved: Record<string, AnyRecord[]> = {};
    const removed: Record<string, AnyRecord['id'][]> = {};
    for (const [collection, ids] of this.touched) {
      for (const id of ids) {
        const record = this.page(collection).get(id);
        if (record) (saved[collection] ??= []).push(record);
        else (removed[collection] ??= []).push(id);
      }
    }
    this.touched.clear();
    return { saved, removed };
  }

  /** A rule that saw no records, because none were loaded, would give a wrong answer without a sign. */
  private checkLoaded(collection: Collection): void {
    if (!this.loaded.has(collection)) throw new Error(`The use case never loaded ${collection}.`);
  }

  private page<C extends Collection>(collection: C): Map<IdOf<C>, Records[C]> {
    if (!this.pages.has(collection)) this.pages.set(collection, new Map());
    return this.pages.get(collection) as Map<IdOf<C>, Records[C]>;
  }

  private touch(collection: Collection, id: AnyRecord['id']): void {
    this.touched.set(collection, (this.touched.get(collection) ?? new Set()).add(id));
  }
}
