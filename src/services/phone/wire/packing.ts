import { strFromU8, strToU8 } from 'fflate';

import { isDay } from '../../../domain/days';
import type { Field } from '../../../domain/fields';
import { demand } from '../../../domain/refusal';

// A value as bytes, in the order of its field's description and with no names. A number takes seven bits a byte.
// A group starts with one bit for each optional field, and a text or a list with its length.

const isSigned = (field: Field): boolean =>
  field.kind === 'integer' || (field.kind === 'money' && field.signed);

function putNumber(out: number[], value: number): void {
  if (!Number.isSafeInteger(value) || value < 0) throw new Error(`${value} cannot be packed.`);
  let rest = value;
  // Bit operators would cut it to 32 bits.
  for (; rest >= 128; rest = Math.floor(rest / 128)) out.push(128 + (rest % 128));
  out.push(rest);
}

function put(out: number[], field: Field, value: unknown): void {
  switch (field.kind) {
    case 'text':
    case 'day': {
      const bytes = strToU8(value as string);
      putNumber(out, bytes.length);
      return bytes.forEach((byte) => out.push(byte));
    }
    case 'choice':
      return putNumber(out, field.options.indexOf(value as string));
    case 'list':
      putNumber(out, (value as unknown[]).length);
      return (value as unknown[]).forEach((item) => put(out, field.item, item));
    case 'group': {
      const members = Object.entries(field.fields).map(([name, member]) => ({
        member,
        given: (value as Record<string, unknown>)[name],
      }));
      const optionals = members.filter(({ member }) => member.optional);
      if (optionals.length > 0) {
        putNumber(
          out,
          optionals.reduce((bits, { given }, at) => bits | (Number(given !== undefined) << at), 0),
        );
      }
      for (const { member, given } of members)
        if (!member.optional || given !== undefined) put(out, member, given);
      return;
    }
    default: {
      const number = Number(value);
      putNumber(out, isSigned(field) ? Math.abs(number) * 2 - Number(number < 0) : number);
    }
  }
}

export function pack(field: Field, value: unknown): Uint8Array {
  const out: number[] = [];
  put(out, field, value);
  return Uint8Array.from(out);
}

class Reader {
  private at = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get left(): number {
    return this.bytes.length - this.at;
  }

  value(field: Field): unknown {
    switch (field.kind) {
      case 'text':
      case 'day': {
        const length = this.length();
        const text = strFromU8(this.bytes.subarray(this.at, (this.at += length)));
        demand(field.kind === 'text' || isDay(text), 'codeDamaged');
        return text;
      }
      case 'choice':
        return this.oneOf(field.options);
      case 'boolean':
        return this.oneOf([false, true]);
      case 'list':
        return Array.from({ length: this.length() }, () => this.value(field.item));
      case 'group': {
        const members = Object.entries(field.fields);
        const bits = members.some(([, { optional }]) => optional) ? this.number() : 0;
        let optionals = 0;
        const present = members.filter(([, { optional }]) => !optional || bits & (1 << optionals++));
        return Object.fromEntries(present.map(([name, member]) => [name, this.value(member)]));
      }
      default: {
        const number = this.number();
        if (!isSigned(field)) return number;
        return number % 2 === 0 ? number / 2 : -(number + 1) / 2;
      }
    }
  }

  private number(): number {
    for (let value = 0, unit = 1; ; unit *= 128) {
      const byte = this.bytes[this.at++];
      demand(byte !== undefined, 'codeDamaged');
      value += (byte % 128) * unit;
      demand(Number.isSafeInteger(value), 'codeDamaged');
      if (byte < 128) return value;
    }
  }

  /** Every item takes a byte or more, so nothing is set aside for items that cannot be there. */
  private length(): number {
    const length = this.number();
    demand(length <= this.left, 'codeDamaged');
    return length;
  }

  private oneOf<Option>(options: readonly Option[]): Option {
    const option = options[this.number()];
    demand(option !== undefined, 'codeDamaged');
    return option;
  }
}

/** What comes back always fits the description. */
export function unpack(field: Field, bytes: Uint8Array): unknown {
  const reader = new Reader(bytes);
  const value = reader.value(field);
  demand(reader.left === 0, 'codeDamaged');
  return value;
}
