import { localPhone } from '../text';

/** Fewer digits than this are a house or a lot, not a number to call. */
const MIN_DIGITS = 7;
const DIGIT_RUN = /\+?\(?\d[\d\s().\u2010-\u2015-]*/g;
const MOBILE = /\+?(?:00)?(?:63)?0?9\d{9}/g;

/** The numbers in a phone field, which is free text and may hold several, or a remark. Each is ready to dial. */
export function phoneNumbers(field: string): string[] {
  return (field.match(DIGIT_RUN) ?? []).flatMap((run) => {
    const number = run.replace(/[^\d+]/g, '');
    // Two mobile numbers may have only a space or a dash between them.
    const mobiles = number.match(MOBILE);
    return mobiles?.join('') === number ? mobiles : [number];
  });
}

/** A field's numbers in the form in which two customers' can be compared. */
export function localPhones(field = ''): string[] {
  return phoneNumbers(field)
    .map(localPhone)
    .filter((number) => number.length >= MIN_DIGITS);
}

export function isMobile(number: string): boolean {
  return /^09\d{9}$/.test(localPhone(number));
}
