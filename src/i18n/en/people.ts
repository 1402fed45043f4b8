import type { PeopleRefusal } from '../../domain/people/refusals';
import { pay } from './people/pay';

export const people = {
  who: 'Who is using the tablet?',
  switch: '{{name}}. Switch profile',
  switchTitle: 'Switch profile',
  lock: 'Lock',
  pin: 'PIN',
  pinFor: 'PIN for {{name}}',
  hasPin: 'Has a PIN',
  wrongThenWait: 'Wrong PIN. Try again in {{seconds}} seconds.',
  forgot: 'Forgot the PIN?',
  askOwner: 'Forgot it? The owner can set a new one in Settings.',
  whichOwner: 'Which owner is confirming?',
  confirmAs: 'Confirm as {{name}}',
  confirm: 'Confirm',
  recoverTitle: 'Set a new PIN',
  code: 'Recovery code',
  codeHint: 'The code that you wrote down when you set the PIN.',
  newPin: 'New PIN',
  codeTitle: 'Write down your recovery code',
  codeText:
    'It is the only way back in if you forget your PIN, and it is shown only now. Keep it away from the tablet.',
  codeDone: 'I wrote it down',
  pay,
} as const;

export const peopleRefusals = {
  notAllowed: 'This profile may not do that. Ask the owner.',
  invalidPin: 'Enter all 4 digits',
  wrongPin: 'Wrong PIN. Try again.',
  pinDelay: 'Too many wrong PINs. Try again in {{seconds}} seconds.',
  wrongRecoveryCode: 'That is not the recovery code for this profile.',
  lastOwner: 'The station needs one active owner. Make another profile an owner first.',
  driverHasRuns: '{{name}} has a run that is not remitted. Remit it, or give it to another driver, first.',
  noPayRates: "Set this driver's pay rates first.",
  payStartFixed: 'The first day cannot change once a pay or a settled shortage counts from it.',
  payRatesInUse:
    'Pay, advances or shortages are recorded under these rates. Take those back first, or set the rates to 0.',
  nothingToPayDriver: 'Every remitted run of this driver is paid.',
  payTooLarge: 'That comes to more than {{mostCentavos}}. Check the amounts, the rates and their first day.',
  moreThanShortages: 'The shortages that are not settled come to only {{openCentavos}}.',
  moreThanOwedToDriver: 'The station owes this driver only {{owedCentavos}}.',
  laterPaySlip: 'A later pay slip counts this. Take that slip back first.',
} as const satisfies Record<PeopleRefusal, string>;
