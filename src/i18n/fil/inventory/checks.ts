export const inventoryChecks = {
  stock: {
    title: 'Natitirang stock',
    hint: 'Hindi ito tugma sa mga binili, nagamit at itinama. Buksan ito, pindutin ang “Itama ang stock” at ilagay ang bilang mo.',
  },
  flaggedProduct: {
    title: 'Presyong hindi mabasa',
    hint: 'Hindi mabasa sa backup ang halaga nito, kaya ₱0.00 ang bilang. Buksan ang produkto at ilagay ito ulit.',
  },
};
