import { describe, expect, it } from 'vitest';

import { en } from './en';
import { fil } from './fil';

/** Each text under its dotted key. */
function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const [english, filipino] = [new Map(flatten(en)), new Map(flatten(fil))];

/** i18next's `{{name}}`, and the `{name}` of a reminder's wording. */
function placeholders(text: string): string[] {
  return [...new Set(text.match(/\{+[^{}]*\}+/g))].sort();
}

describe('English and Filipino', () => {
  it('have the same keys', () => {
    expect({
      untranslated: [...english.keys()].filter((key) => !filipino.has(key)),
      unused: [...filipino.keys()].filter((key) => !english.has(key)),
    }).toEqual({ untranslated: [], unused: [] });
  });

  it('have the same placeholders', () => {
    const differing = [...filipino].filter(([key, text]) => {
      // English may spell out "one", so a plural is held to its "other" form.
      const source = english.get(key.replace(/_one$/, '_other'));
      return source !== undefined && placeholders(text).join() !== placeholders(source).join();
    });
    expect(differing).toEqual([]);
  });

  it('have no empty text', () => {
    expect([...english, ...filipino].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('Filipino', () => {
  // Its "one" form is chosen for 2, 3, 5 and most other numbers.
  it('words a plural the same for any count', () => {
    const differing = [...filipino].filter(
      ([key, text]) => key.endsWith('_one') && text !== filipino.get(key.replace(/_one$/, '_other')),
    );
    expect(differing).toEqual([]);
  });
});
