// The flows need a device. This only keeps them from drifting away from the app.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { parseAllDocuments } from 'yaml';

import { en } from '../../src/i18n/en';

const filesIn = (folder: string, name: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file))
    .map((file) => join(folder, file));

const source = filesIn('src', /(?<!\.test)\.tsx?$/)
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const wording = JSON.stringify(en);

/** Every string in a flow, with its key. Steps labelled "system" are outside the app. */
function strings(node: unknown, key = ''): [string, string][] {
  if (typeof node === 'string') return [[key, node]];
  if (typeof node !== 'object' || !node || ('label' in node && node.label === 'system')) return [];
  return Object.entries(node).flatMap(([name, value]) => strings(value, name));
}

/** An id is written out whole, or as a template such as `role-${value}` with its ending quoted elsewhere. */
function isTestId(id: string): boolean {
  const quoted = (text: string) => new RegExp(`["']${text}["']`).test(source);
  const [, start, ending = ''] = /^(.*-)(.*)$/.exec(id) ?? [];
  return quoted(id) || (source.includes(`\`${start}\${`) && (ending.startsWith('$') || quoted(ending)));
}

it('has a flow for each of the twelve acceptance checks', () => {
  expect(readdirSync('.maestro').filter((file) => /^\d\d-/.test(file))).toHaveLength(12);
});

describe.each(filesIn('.maestro', /\.yaml$/))('%s', (file) => {
  const [header, steps] = parseAllDocuments(readFileSync(file, 'utf8'));
  const under = (...keys: string[]) =>
    strings(steps!.toJS()).flatMap(([key, value]) => (keys.includes(key) ? [value] : []));

  it("parses, and drives the development app, never a station's", () => {
    expect([...header!.errors, ...steps!.errors]).toEqual([]);
    expect(header!.get('appId')).toBe('ph.waterstation.ledger.dev');
  });

  it('uses only ids, paths, words and steps that exist', () => {
    const paths = under('openLink').map((link) => link.replace(/.*:\/\//, '').replace(/\d+/, ':id'));
    // What a flow types in begins with "Test", and figures come from the ledger.
    const words = under('tapOn', 'assertVisible', 'assertNotVisible', 'text')
      .map((text) => text.replace(/\.\*|[−₱\d./]/g, '').trim())
      .filter((text) => !text.startsWith('Test'));
    expect([
      ...under('id').filter((id) => !isTestId(id)),
      ...paths.filter((path) => !source.includes(`'${path}'`)),
      ...words.filter((text) => !wording.includes(text)),
      ...under('runFlow', 'file').filter((step) => !existsSync(join(dirname(file), step))),
    ]).toEqual([]);
  });
});
