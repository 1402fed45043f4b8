export const setup = {
  welcome: 'Set up your station',
  intro: 'No account and no internet needed. Your records stay on this device.',
  name: 'Station name',
  currency: 'Currency',
  peso: 'Philippine peso (PHP, ₱)',
  pin: 'Owner PIN',
  pinHint: 'Keeps staff and drivers out of your figures.',
  save: 'Open my station',
  others: 'Not starting from scratch?',
  sample: 'Look around a sample station',
  sampleMark: 'Sample station, not kept',
  leaveSample: 'Leave sample',
} as const;
