import { pay } from './people/pay';

export const people = {
  who: 'Sino ang gagamit ng tablet?',
  switch: '{{name}}. Magpalit ng profile',
  switchTitle: 'Magpalit ng profile',
  lock: 'I-lock',
  pin: 'PIN',
  pinFor: 'PIN ni {{name}}',
  hasPin: 'May PIN',
  wrongThenWait: 'Mali ang PIN. Subukan ulit pagkalipas ng {{seconds}} segundo.',
  forgot: 'Nakalimutan ang PIN?',
  askOwner: 'Nakalimutan? Puwedeng maglagay ng bago ang may-ari sa Settings.',
  whichOwner: 'Sinong may-ari ang magko-confirm?',
  confirmAs: 'I-confirm bilang {{name}}',
  confirm: 'I-confirm',
  recoverTitle: 'Maglagay ng bagong PIN',
  code: 'Recovery code',
  codeHint: 'Ang code na isinulat mo noong inilagay mo ang PIN.',
  newPin: 'Bagong PIN',
  codeTitle: 'Isulat ang recovery code mo',
  codeText:
    'Ito lang ang paraan para makapasok kapag nakalimutan mo ang PIN, at ngayon lang ito ipapakita. Itago ito nang malayo sa tablet.',
  codeDone: 'Naisulat ko na',
  pay,
};

export const peopleRefusals = {
  notAllowed: 'Hindi iyan puwede sa profile na ito. Magsabi sa may-ari.',
  invalidPin: 'Ilagay ang 4 na digit',
  wrongPin: 'Mali ang PIN. Subukan ulit.',
  pinDelay: 'Masyado nang maraming maling PIN. Subukan ulit pagkalipas ng {{seconds}} segundo.',
  wrongRecoveryCode: 'Hindi iyan ang recovery code ng profile na ito.',
  lastOwner: 'Kailangan ng station ng isang aktibong may-ari. Gawin munang may-ari ang ibang profile.',
  driverHasRuns: 'May biyahe si {{name}} na hindi pa na-remit. I-remit muna ito, o ilipat sa ibang driver.',
  noPayRates: 'Ilagay muna ang rate ng driver na ito.',
  payStartFixed: 'Hindi na mababago ang unang araw kapag may sahod o naayos na kulang na nakabatay rito.',
  payRatesInUse:
    'May sahod, bale o kulang na nakatala sa mga rate na ito. Bawiin muna ang mga iyon, o gawing 0 ang rate.',
  nothingToPayDriver: 'Nasahuran na ang lahat ng na-remit na biyahe ng driver na ito.',
  payTooLarge: 'Lampas iyan sa {{mostCentavos}}. I-check ang mga halaga, ang rate at ang unang araw nito.',
  moreThanShortages: '{{openCentavos}} lang ang kulang na hindi pa ayos.',
  moreThanOwedToDriver: '{{owedCentavos}} lang ang utang ng station sa driver na ito.',
  laterPaySlip: 'Kasama ito sa mas bagong payslip. Bawiin muna ang payslip na iyon.',
};
