export const expensesChecks = {
  flaggedExpense: {
    title: 'Gastos na hindi mabasa',
    hint: 'Hindi mabasa sa backup ang halaga nito, kaya ₱0.00 ang bilang. Buksan ang gastos at ilagay ito ulit.',
  },
};
