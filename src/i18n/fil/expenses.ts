import { receipts } from './expenses/receipts';

export const expenses = {
  receipts,
  add: 'Bagong gastos',
  edit: 'I-edit ang gastos',
  earlier: 'Nakaraang buwan',
  later: 'Susunod na buwan',
  chooseMonth: 'Pumili ng buwan',
  thisMonth: 'Ngayong buwan',
  earlierYear: 'Nakaraang taon',
  laterYear: 'Susunod na taon',
  spent: 'Total na gastos',
  category: 'Klase',
  builtIn: {
    Electricity: 'Kuryente',
    Fuel: 'Gasolina',
    Salaries: 'Sahod',
    Water: 'Tubig',
    Supplies: 'Supply',
    Maintenance: 'Maintenance',
    Rent: 'Upa',
    Other: 'Iba pa',
  },
  onRoad: 'Gastos sa daan',
  categoryHint: 'Pumili ng isa para ma-save.',
  hasReceipt: 'Resibo',
  empty: 'Walang gastos sa {{month}}',
  emptyHint: 'Ilagay ang kuryente, gasolina at sahod para makita ang totoong kita mo.',
  saved: 'Na-save ang gastos',
  savedIn: 'Na-save ang gastos sa {{month}}',
  deleted: 'Nabura ang gastos',
  deleteTitle: 'Burahin ang gastos na ito?',
  deleteHint: 'Babalik sa kita ang {{amount}}. Hindi na ito mababawi.',
  fromDrawer: 'Galing sa kaha',
  fromDrawerHint: 'Ibabawas ito sa dapat na cash sa susunod na sara.',
  paidOutHint:
    'Kung sarado na ang araw nito, sa tabi ng sarang iyon lalabas ang pagbabago at hindi sa kaha ngayon.',
  fromService: 'Gastos ito sa isang service. Kapag binago rito, magbabago rin ang service.',
  fromPurchase: 'Gastos ito sa biniling stock. Kapag pinalitan ang petsa, lilipat din ang binili.',
};

export const expensesRefusals = {
  expenseOfPay: 'Sahod o bale ito ng driver. Para mabago, bawiin ito sa record ng driver.',
  expenseOnRun: 'Nagastos ito sa biyaheng na-remit na, kaya hindi na mababago ang halaga at petsa.',
};
