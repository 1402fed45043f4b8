export const moneyChecks = {
  orderPaid: { title: 'Mga naibayad', hint: 'Hindi tugma ang naibayad sa suma ng mga bayad nito.' },
  orderStatus: {
    title: 'Utang sa order',
    hint: 'Sobra ang bayad nito, tapos na pero may utang pa, o may utang na walang nakapangalan.',
  },
  sumParts: {
    title: 'Perang natanggap',
    hint: 'Hindi tugma ang natanggap sa binayaran nito, dagdag ang itinabi o isinauli.',
  },
  account: {
    title: 'Utang ng mga suki',
    hint: 'Hindi tugma ang utang sa mga order niya, bawas ang ibinayad at na-write off.',
  },
  advanceAndDebt: { title: 'Mga advance', hint: 'May advance siya pero may utang din.' },
  deposit: {
    title: 'Mga deposit',
    hint: 'Hindi tugma ang deposit sa natanggap, bawas ang isinauli o nagamit.',
  },
};
