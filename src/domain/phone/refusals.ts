export type PhoneRefusal =
  // A code or a text, on either device.
  | 'codeForeign'
  | 'codeCut'
  | 'codeDamaged'
  | 'codeTooLarge'
  | 'codeOtherVersion'
  | 'codeOtherStation'
  // On the tablet.
  | 'codeForPhone'
  | 'phoneUnpaired'
  | 'driverHasNoPhone'
  | 'nothingToSend'
  | 'runUnknown'
  | 'reportRepeated'
  | 'reportOutdated'
  | 'reportEmpty'
  | 'reportNeedsOwner'
  | 'progressRepeated'
  | 'progressUnknown'
  // On the phone.
  | 'codeForTablet'
  | 'codeOtherPhone'
  | 'pairFirst'
  | 'pairingByText'
  | 'alreadyPaired'
  | 'passRepeated'
  | 'regularsRepeated'
  | 'runNotHandedBack';
