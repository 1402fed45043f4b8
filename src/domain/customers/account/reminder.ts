import { demand } from '../../refusal';
import { optionalText } from '../../text';
import { isMobile, phoneNumbers } from '../phones';

const PLACEHOLDERS = ['name', 'amount', 'station'] as const;
type Placeholder = (typeof PLACEHOLDERS)[number];

/** Takes {name}, and also { Name } and {{name}}. */
const BRACED = /\{{1,2}([^{}]*)\}{1,2}/g;

function placeholderOf(word = ''): Placeholder | undefined {
  return PLACEHOLDERS.find((each) => each === word.trim().toLowerCase());
}

/** The owner's own reminder. Blank means the app's. */
export function checkWording(typed: string | undefined): string | undefined {
  const wording = optionalText(typed);
  if (wording === undefined) return undefined;
  const found = [...wording.matchAll(BRACED)].map(([braced, word]) => {
    const placeholder = placeholderOf(word);
    demand(placeholder, 'unknownPlaceholder', { braced });
    return placeholder;
  });
  demand(found.includes('amount'), 'reminderNeedsAmount');
  return wording;
}

/** In one pass, so that a name with braces in it stays as it is. */
export function fillWording(wording: string, values: Record<Placeholder, string>): string {
  return wording.replace(BRACED, (braced, word: string) => {
    const placeholder = placeholderOf(word);
    return placeholder ? values[placeholder] : braced;
  });
}

const MAX_GCASH_LENGTH = 80;

/** A mobile number, with the account's name beside it if the owner likes. A digit too few would misdirect money. */
export function checkGcash(typed: string | undefined): string | undefined {
  const text = optionalText(typed, MAX_GCASH_LENGTH);
  demand(text === undefined || phoneNumbers(text).some(isMobile), 'invalidGcash');
  return text;
}
