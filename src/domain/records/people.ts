import {
  boolean,
  choice,
  count,
  day,
  group,
  instant,
  integer,
  money,
  optional,
  reference,
  text,
} from '../fields';
import { containers, flagged, id, key, note } from './common';

export const ROLES = ['owner', 'staff', 'driver'] as const;

const LANGUAGES = ['en', 'fil'] as const;

export const PAY_ENTRY_KINDS = [
  'advance',
  'shortageRepaid',
  'shortageForgiven',
  'spendingRepaid',
  'pay',
] as const;

const rates = group({ gallonCentavos: money, slimCentavos: money, dayCentavos: money });

/** What one pay was for, and what it left open. The next pay starts from the last slip that stands. */
const slip = group({
  rates,
  delivered: containers,
  days: count,
  runs: count,
  firstDay: day,
  lastDay: day,
  /** It pays the driver's remittances up to this one that no earlier slip paid. */
  lastRemittanceId: integer,
  earnedCentavos: money,
  advanceDeductedCentavos: money,
  shortageDeductedCentavos: money,
  advanceLeftCentavos: money,
  shortageLeftCentavos: money,
});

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
    /** Left out, it is the language that was chosen at this device's first launch. */
    language: optional(choice(LANGUAGES)),
  },
  /** At most one for a driver. Runs dated before `startDay`, and their shortages, were settled outside the app. */
  payTerms: { id, driverId: reference('profiles'), rates, startDay: day, flagged },
  /** Money between the station and a driver. Never edited or removed, only taken back. */
  payEntries: {
    id,
    driverId: reference('profiles'),
    kind: choice(PAY_ENTRY_KINDS),
    /** The cash that changed hands, or the shortage that was forgiven. */
    amountCentavos: money,
    slip: optional(slip),
    note,
    /** Set if the cash came from the drawer or went into it. */
    drawerMoveId: optional(reference('drawerMoves')),
    takenBack: optional(group({ by: reference('profiles'), at: instant })),
    by: reference('profiles'),
    at: instant,
    day,
    key,
    flagged,
  },
};
