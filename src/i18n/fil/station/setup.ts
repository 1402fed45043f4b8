export const setup = {
  welcome: 'I-set up ang station mo',
  intro: 'Hindi kailangan ng account o internet. Sa device na ito lang ang mga record mo.',
  name: 'Pangalan ng station',
  currency: 'Pera',
  peso: 'Piso (PHP, ₱)',
  pin: 'PIN ng may-ari',
  pinHint: 'Para hindi makita ng staff at driver ang kita mo.',
  save: 'Buksan ang station ko',
  others: 'Hindi sa umpisa magsisimula?',
  sample: 'Silipin ang sample na station',
  sampleMark: 'Sample lang, hindi itatabi',
  leaveSample: 'Umalis',
};
