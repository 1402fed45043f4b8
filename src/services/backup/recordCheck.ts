import { dayOf } from '../../domain/days';
import type { Field, Fields } from '../../domain/fields';
import { STATION_DEFAULTS } from '../../domain/people/profiles';
import { MAX_CENTAVOS } from '../../domain/pesos';
import { RECORDS, type Collection, type Records } from '../../domain/records';
import { refuse } from '../../domain/refusal';
import { LIMITS } from './format';
import { isInstant, isKnownDay, isObject, type Raw } from './values';

/** Told of each id that a record refers to. */
export type OnReference = (collection: string, id: number) => void;

type Test = (value: unknown) => boolean;

const isInteger = Number.isSafeInteger as (value: unknown) => value is number;

const textUpTo =
  (most: number): Test =>
  (value) =>
    typeof value === 'string' && value.length <= most;

const PLAIN: Record<string, Test> = {
  text: textUpTo(LIMITS.textLength),
  day: isKnownDay,
  instant: isInstant,
  integer: isInteger,
  count: (value) => isInteger(value) && value >= 0,
  measure: Number.isFinite,
  boolean: (value) => typeof value === 'boolean',
};

/** The rules pass over an id here whose record is gone, so such an id must not block a backup. */
const LOOSE_REFERENCES = new Set(['customerIds', 'prices', 'perUnitOfProduct', 'remainderOrderId']);

/** These add up a whole run or many days, so they may pass the bound on one amount. */
const TOTALS = new Set<Collection>(['remittances', 'closes']);

function dayFrom(field: string): (record: Raw) => void {
  return (record) => {
    const instant = record[field];
    if (record.day === undefined && typeof instant === 'string') record.day = dayOf(new Date(instant));
  };
}

/** Fills in the app's own required fields, which a bundle need not have. */
const COMPLETE: Partial<Record<Collection, (record: Raw) => void>> = {
  stations: (record) => Object.assign(record, { ...STATION_DEFAULTS, ...record }),
  orders: dayFrom('createdAt'),
  payments: dayFrom('at'),
  stockMoves: dayFrom('at'),
  containerMoves: dayFrom('at'),
};

/**
 * Checks one collection's records against its fields, and mends them in place: an amount that cannot be read
 * becomes 0 and flags its record. Plain closures, because a ten-year bundle has millions of records.
 */
export class RecordCheck<C extends Collection> {
  private readonly test: Test;
  private unreadable = false;
  private faultyField = '';
  private count = 0;

  constructor(
    private readonly collection: C,
    onReference?: OnReference,
  ) {
    this.test = this.groupTest(RECORDS[collection], onReference);
  }

  read(record: Raw): Records[C] {
    this.unreadable = false;
    this.count++;
    COMPLETE[this.collection]?.(record);
    // A first guess. Every paid total is summed from the payments once they are all in.
    if (this.collection === 'orders' && !isInteger(record.paidCentavos)) {
      record.paidCentavos = record.status === 'completed' ? record.totalCentavos : 0;
    }
    if (!this.test(record)) {
      // Without an id to go by, a record is known by its place in its collection.
      const id = isInteger(record.id) ? record.id : `#${this.count}`;
      refuse('backupBadRecord', { collection: this.collection, id, field: this.faultyField });
    }
    if (this.unreadable) record.flagged = true;
    return record as Records[C];
  }

  private groupTest(fields: Fields, onReference: OnReference | undefined): Test {
    const checks = Object.entries(fields).map(([name, field]) => ({
      name,
      optional: field.optional,
      isMoney: field.kind === 'money',
      test:
        name === 'ocrText'
          ? textUpTo(LIMITS.recognisedLength)
          : this.fieldTest(field, LOOSE_REFERENCES.has(name) ? undefined : onReference),
    }));
    return (group) => {
      if (!isObject(group)) return false;
      for (let at = 0; at < checks.length; at++) {
        const check = checks[at] as (typeof checks)[number];
        const value = group[check.name];
        if (check.optional && (value === undefined || value === null)) {
          if (value === null) group[check.name] = undefined;
        } else if (!check.test(value)) {
          if (!check.isMoney) {
            this.faultyField = check.name;
            return false;
          }
          group[check.name] = 0;
          this.unreadable = true;
        }
      }
      return true;
    };
  }

  private fieldTest(field: Field, onReference: OnReference | undefined): Test {
    switch (field.kind) {
      case 'money': {
        const most = TOTALS.has(this.collection) ? Number.MAX_SAFE_INTEGER : MAX_CENTAVOS;
        const least = field.signed ? -most : 0;
        return (value) => isInteger(value) && value >= least && value <= most;
      }
      case 'choice':
        return (value) => field.options.includes(value as string);
      case 'reference':
        return (value) => {
          if (!isInteger(value)) return false;
          onReference?.(field.collection, value);
          return true;
        };
      case 'group':
        return this.groupTest(field.fields, onReference);
      case 'list': {
        const test = this.fieldTest(field.item, onReference);
        return (value) => Array.isArray(value) && value.every(test);
      }
      default:
        return PLAIN[field.kind] as Test;
    }
  }
}
