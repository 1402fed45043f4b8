export const customersChecks = {
  flaggedCustomer: {
    title: 'Presyong suki na hindi mabasa',
    hint: 'Hindi mabasa sa backup ang halaga nito, kaya ₱0.00 ang bilang. Buksan ang suki at ilagay ito ulit.',
  },
};
