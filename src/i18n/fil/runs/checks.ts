export const runsChecks = {
  orderOnRun: {
    title: 'Mga order sa biyahe',
    hint: 'Hindi magkatugma ang order at ang biyahe kung ihahatid pa ito roon.',
  },
  runCash: { title: 'Cash sa biyahe', hint: 'Hindi tugma ang cash sa mga stop sa suma ng mga bayad.' },
  remittanceExpected: {
    title: 'Dapat na cash',
    hint: 'Hindi tugma ang remit sa cash ng mga stop nito.',
  },
  remittanceDifference: {
    title: 'Mga kulang at sobra',
    hint: 'Hindi tugma ang diperensya sa natanggap bawas ang dapat na cash.',
  },
  runLock: {
    title: 'Mga na-remit na biyahe',
    hint: 'Naka-lock ang biyahe pero walang remit, o may remit pero hindi naka-lock.',
  },
  flaggedRun: {
    title: 'Cash sa biyahe na hindi mabasa',
    hint: 'Hindi mabasa sa backup ang halaga nito, kaya ₱0.00 ang bilang.',
  },
};
