export const ordersChecks = {
  orderTotal: { title: 'Total ng order', hint: 'Hindi tugma ang total sa suma ng mga produkto nito.' },
  flaggedOrder: {
    title: 'Order o bayad na hindi mabasa',
    hint: 'Hindi mabasa sa backup ang halaga nito, kaya ₱0.00 ang bilang.',
  },
};
