export const payChecks = {
  payEarned: { title: 'Mga payslip', hint: 'Hindi tugma ang kinita sa payslip sa mga biyahe at rate nito.' },
  payAdvances: {
    title: 'Bale sa payslip',
    hint: 'Hindi tugma ang ikinaltas at natirang bale sa payslip sa mga ibinigay na bale.',
  },
  payShortages: {
    title: 'Kulang sa payslip',
    hint: 'Hindi tugma ang ikinaltas at natirang kulang sa payslip sa mga kulang sa biyahe.',
  },
  payExpense: { title: 'Gastos sa sahod', hint: 'Hindi tugma ang gastos sa payslip o bale nito.' },
  flaggedPay: {
    title: 'Sahod na hindi mabasa',
    hint: 'May rate o halaga na hindi mabasa sa backup, kaya ₱0.00 ang bilang. Ilagay ito ulit sa record ng driver.',
  },
};
