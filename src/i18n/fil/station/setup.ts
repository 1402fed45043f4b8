export const setup = {
  welcome: 'I-set up ang station',
  intro: 'Hindi kailangan ng account o internet. Sa device na ito lang ang mga record mo.',
  name: 'Pangalan ng station',
  currency: 'Pera',
  peso: 'Piso (PHP, ₱)',
  pin: 'PIN ng may-ari',
  pinHint: 'Para ikaw lang ang makakita ng kita.',
  save: 'Buksan ang station ko',
  others: 'Iba pang paraan',
  sample: 'Silipin ang sample na station',
  sampleMark: 'Sample lang, hindi itatabi',
  leaveSample: 'Umalis',
};
