export const maintenanceChecks = {
  flaggedService: {
    title: 'Gastos sa service na hindi mabasa',
    hint: 'Hindi mabasa sa backup ang halaga nito, kaya ₱0.00 ang bilang. Buksan ang service at ilagay ito ulit.',
  },
};
