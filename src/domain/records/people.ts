import { boolean, choice, count, instant, optional, text } from '../fields';
import { id } from './common';

export const ROLES = ['owner', 'staff', 'driver'] as const;

export const PEOPLE_RECORDS = {
  profiles: {
    id,
    name: text,
    role: choice(ROLES),
    pinHash: optional(text),
    active: boolean,
    recoveryHash: optional(text),
    wrongPins: optional(count),
    lastWrongPinAt: optional(instant),
  },
};
