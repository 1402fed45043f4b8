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
  closeExpected: {
    title: 'Mga sara ng kaha',
    hint: 'Hindi tugma ang dapat na cash sa panukli, dagdag ang lahat ng pumasok, bawas ang lahat ng lumabas.',
  },
  closeSequence: { title: 'Panukli', hint: 'Hindi nagsimula ang sarang ito kung saan natapos ang nauna.' },
  runCashInDrawer: {
    title: 'Cash galing sa biyahe',
    hint: 'Hindi tugma ang pumasok sa kaha sa natanggap mula sa driver.',
  },
  paidOut: { title: 'Gastos mula sa kaha', hint: 'Hindi tugma ang gastos sa lumabas sa kaha para dito.' },
};
