import { demand } from './refusal';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

/** Half of a surrogate pair, U+FFFE and U+FFFF are not characters, and XML forbids them. */
export function replaceNonCharacters(text: string, replacement: string): string {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff\ufffe\uffff]/g, (found) =>
    found.length === 2 ? found : replacement,
  );
}

// eslint-disable-next-line no-control-regex -- pasted text can carry control characters
const BLANKS = /[\s\u0000-\u001f\u007f-\u009f\u200b]+/g;

/** Text as it is stored: trimmed, on one line, with single spaces. Blank gives undefined. */
export function optionalText(typed: string | undefined, max = MAX_NOTE_LENGTH): string | undefined {
  const text = replaceNonCharacters(typed ?? '', '')
    .replace(BLANKS, ' ')
    .trim();
  demand(text.length <= max, 'textTooLong', { max });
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
export function localPhone(number: string): string {
  return number.replace(/\D/g, '').replace(/^(?:00)?630?(?=9?\d{9}$)|^(?=9\d{9}$)/, '0');
}

const PUNCTUATION = /[!-/:-@[-`{-~\u00a1-\u00bf\u02bb\u02bc\u200b-\u2027\u202a-\u202e\u2030-\u206f]/g;
const APOSTROPHES = /['`\u00b4\u02bb\u02bc\u2018\u2019]/g;
/** From this many digits, groups with spaces between them are one number. */
const SPACED_NUMBER_DIGITS = 6;

/** Folded, without punctuation, and with each number in one piece. Text that is all punctuation keeps it. */
export function searchable(text: string): string {
  const words = fold(text)
    .replace(PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .replace(/(\d) (?=\d)/g, '$1');
  return words.trim() || text.trim();
}

/** The pieces of a search, all of which must be found. A number is one piece, however it is spaced. */
export function searchTerms(typed: string): string[] {
  const terms = fold(typed)
    .replace(/\+\s*63[\s()-]*0?/g, ' 0')
    .replace(APOSTROPHES, '')
    .replace(PUNCTUATION, '-')
    .replace(/\d[\d\s-]*\d/g, (run) =>
      run.replace(/\D/g, '').length >= SPACED_NUMBER_DIGITS ? localPhone(run) : run.replace(/-/g, ''),
    )
    .split(/[\s-]+/)
    .filter(Boolean);
  return terms.length > 0 ? terms : typed.split(/\s+/).filter(Boolean);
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
