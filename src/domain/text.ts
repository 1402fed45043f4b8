import { demand } from './refusal';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

/** Text as it is stored: trimmed, on one line, with single spaces. Blank gives undefined. */
export function optionalText(typed: string | undefined, max = MAX_NOTE_LENGTH): string | undefined {
  // eslint-disable-next-line no-control-regex -- pasted text can carry control characters
  const text = typed?.replace(/[\s\u0000-\u001f\u200b]+/g, ' ').trim();
  demand(!text || text.length <= max, 'textTooLong', { max });
  return text || undefined;
}

export function requiredText(typed: string, max = MAX_NAME_LENGTH): string {
  const text = optionalText(typed, max);
  demand(text, 'textRequired');
  return text;
}

/** Lower case without accents, so that "pena" finds Peña. SQLite's LIKE does not fold ñ. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Digits in the local form: +63 917 000 0001 and 917-000-0001 both give 09170000001. */
export function localPhone(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^(?:00)?630?(?=9|\d{9}$)|^(?=9\d{9}$)/, '0');
}

/** The pieces of a search, all of which must be found. A phone number is one piece, however spaced. */
export function searchTerms(typed: string): string[] {
  if (/^[\s+()-]*\d{2}[\d\s()-]{4,}$/.test(typed)) return [localPhone(typed)];
  return fold(typed).split(/\s+/).filter(Boolean);
}

/** Two things in one list may not share a name: nobody could tell their buttons apart. */
export function uniqueName(
  typed: string,
  others: readonly { id: number; name: string }[],
  ownId?: number,
): string {
  const name = requiredText(typed);
  const taken = others.find((other) => other.id !== ownId && fold(other.name) === fold(name));
  demand(!taken || others.find((other) => other.id === ownId)?.name === name, 'nameTaken', { name });
  return name;
}
