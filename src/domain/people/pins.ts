import type { Profile } from '../records';

export const PIN_LENGTH = 4;
const FREE_TRIES = 5;
const FIRST_DELAY_MS = 30_000;
const LONGEST_DELAY_MS = 60 * 60_000;

export function isPin(text: string): boolean {
  return text.length === PIN_LENGTH && /^\d+$/.test(text);
}

export type WrongPins = Pick<Profile, 'wrongPins' | 'lastWrongPinAt'>;

/** How long until the next try: 30 seconds after the fifth wrong PIN, doubling to an hour. */
export function pinWaitSeconds({ wrongPins = 0, lastWrongPinAt }: WrongPins, now: Date): number {
  if (wrongPins < FREE_TRIES || !lastWrongPinAt) return 0;
  const delay = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (wrongPins - FREE_TRIES));
  // A tablet's clock can reset to years ago when its battery dies. That must not lock the owner out for years.
  return Math.max(0, Math.ceil((delay - Math.abs(now.getTime() - Date.parse(lastWrongPinAt))) / 1000));
}

/** No 0, 1, I or O, which are misread on paper. */
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const RECOVERY_CODE_BYTES = 12;

export function recoveryCodeFrom(random: Uint8Array): string {
  const letters = Array.from(random, (byte) => CODE_LETTERS[byte % CODE_LETTERS.length]).join('');
  return letters.replace(/(.{4})(?!$)/g, '$1-');
}

export function plainRecoveryCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
