/**
 * How a record's fields are described. The TypeScript types, the tables, the row mapping and the checks
 * on a backup all follow from these descriptions.
 */
export type FieldForm =
  | { kind: 'text' | 'day' | 'instant' | 'integer' | 'count' | 'measure' | 'boolean' }
  | { kind: 'money'; signed: boolean }
  | { kind: 'choice'; options: readonly string[] }
  | { kind: 'reference'; collection: string }
  | { kind: 'group'; fields: Fields }
  | { kind: 'list'; item: Field };

/** `value` is never set: it carries the field's TypeScript type. */
export type Field<Value = unknown, Optional extends boolean = boolean> = FieldForm & {
  optional: Optional;
  value?: Value;
};

export type Fields = Record<string, Field>;

type ValueOf<F extends Field> = Exclude<F['value'], undefined>;
type Flat<T> = { [K in keyof T]: T[K] };

export type RecordOf<F extends Fields> = Flat<
  { [K in keyof F as F[K]['optional'] extends true ? never : K]: ValueOf<F[K]> } & {
    [K in keyof F as F[K]['optional'] extends true ? K : never]?: ValueOf<F[K]>;
  }
>;

function field<Value>(form: FieldForm): Field<Value, false> {
  return { ...form, optional: false };
}

export const text = field<string>({ kind: 'text' });
export const day = field<string>({ kind: 'day' });
export const instant = field<string>({ kind: 'instant' });
export const integer = field<number>({ kind: 'integer' });
/** A whole number from zero. */
export const count = field<number>({ kind: 'count' });
/** A figure that may be fractional or negative, such as stock. */
export const measure = field<number>({ kind: 'measure' });
export const boolean = field<boolean>({ kind: 'boolean' });
export const money = field<number>({ kind: 'money', signed: false });
export const signedMoney = field<number>({ kind: 'money', signed: true });

export function choice<const Option extends string>(options: readonly Option[]): Field<Option, false> {
  return field({ kind: 'choice', options });
}

export function reference(collection: string): Field<number, false> {
  return field({ kind: 'reference', collection });
}

export function group<F extends Fields>(fields: F): Field<RecordOf<F>, false> {
  return field({ kind: 'group', fields });
}

export function list<Value>(item: Field<Value, false>): Field<Value[], false> {
  return field({ kind: 'list', item });
}

export function optional<Value>(required: Field<Value, false>): Field<Value, true> {
  return { ...required, optional: true };
}
