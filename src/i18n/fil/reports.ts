import { common } from './common';

export const reports = {
  intro: 'Spreadsheet para sa Excel o Google Sheets, na may pitong tab. Nasa English ito.',
  quick: 'Mabilis na pili',
  thisMonth: 'Ngayong buwan',
  lastMonth: 'Nakaraang buwan',
  thisYear: 'Ngayong taon',
  size: 'Mga order sa mga petsang ito: {{orders}}. Hanggang {{most}} ang kasya sa isang report.',
  summary: 'Buod',
  spreadsheet: 'Spreadsheet',
  theseDates: 'Napili',
  before: 'Bago nito',
  beforeIs: 'Ang “Bago nito” ay {{from}} hanggang {{to}}.',
  lines: {
    sales: 'Benta',
    collected: 'Nakolekta',
    cash: common.method.cash,
    ewallet: common.method.ewallet,
    fromDeposits: 'Mula sa deposit',
    expenses: 'Gastos',
    netProfit: 'Kita',
    writtenOff: 'Na-write off',
    unpaid: 'Mga pautang',
    notDelivered: 'Di pa naihatid',
  },
  owedNow: 'Utang ngayon',
  export: 'I-export ang spreadsheet',
  made: 'Nagawa na ang spreadsheet',
  notMade: 'Hindi nagawa ang spreadsheet. Magbakante ng space, o pumili ng mas maikling sakop.',
  holds: {
    summary: 'Benta, nakolekta, gastos at kita',
    products: 'Dami at benta ng bawat produkto',
    orders: 'Bawat order, pati ang bayad at utang',
    expenses: 'Bawat gastos, pati ang klase',
    receivables: 'Lahat ng may utang ngayon, anuman ang petsa',
    days: 'Benta, nakolekta at gastos kada araw',
    sums: 'Bawat perang natanggap o isinauli, at sino ang tumanggap',
  },
};

export const reportsRefusals = {
  rangeBackwards: 'Hindi puwedeng mauna ang huling araw sa una',
  reportTooLong:
    'Hindi kasya sa isang report ang mga order sa mga petsang ito. Pumili ng mas maikling sakop.',
};
