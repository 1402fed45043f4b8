import { Parser } from 'saxen';

import { checkBytes } from '../../../domain/customers/import/sheet';
import { sumOf } from '../../../domain/quantity';
import { refuse, Refusal } from '../../../domain/refusal';
import { joinBytes } from '../../backup/zip/bytes';
import { listZip, readEntry } from '../../backup/zip/reader';
import type { FileSource } from '../../devices';
import { decodeText } from './decode';

export type Attributes = Record<string, string | undefined>;

/** Tags are named without their prefix. */
interface Visitor {
  open(tag: string, attributes: () => Attributes, decode: (text: string) => string): void;
  text?(text: string): void;
  close?(tag: string): void;
}

const bare = (name: string): string => name.slice(name.indexOf(':') + 1);

export function walk(xml: string, visitor: Visitor): void {
  if (!xml) return;
  const parser = new Parser();
  parser.on('openTag', (tag, attributes, decode) => visitor.open(bare(tag), attributes, decode));
  parser.on('text', (text, decode) => visitor.text?.(decode(text)));
  parser.on('cdata', (text) => visitor.text?.(text));
  parser.on('closeTag', (tag) => visitor.close?.(bare(tag)));
  parser.on('error', () => refuse('importDamaged'));
  parser.parse(xml);
}

/** The attributes of every tag of this name, without their prefixes. */
export function tagsIn(xml: string, name: string): Attributes[] {
  const found: Attributes[] = [];
  walk(xml, {
    open(tag, attributes, decode) {
      if (tag !== name) return;
      const pairs = Object.entries(attributes()).map(([key, value = '']) => [bare(key), decode(value)]);
      found.push(Object.fromEntries(pairs) as Attributes);
    },
  });
  return found;
}

/** The zip reader words its refusals for a backup. */
function damaged(error: unknown): never {
  if (error instanceof Refusal) refuse('importDamaged');
  throw error;
}

/** Opens a workbook's zip. The answer reads one part as text, which is empty if there is no such part. */
export async function openParts(source: FileSource): Promise<(path: string) => Promise<string>> {
  const entries = await listZip(source).catch(damaged);
  checkBytes(sumOf(entries, ({ size }) => size));
  return async (path) => {
    const entry = entries.find(({ name }) => name.toLowerCase() === path.toLowerCase());
    if (!entry) return '';
    const pieces: Uint8Array[] = [];
    await readEntry(source, entry, async (bytes) => void pieces.push(bytes)).catch(damaged);
    return decodeText(joinBytes(pieces));
  };
}
