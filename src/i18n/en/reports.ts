import type { ReportsRefusal } from '../../domain/reports/refusals';
import { common } from './common';
import { orders } from './orders';

export const reports = {
  intro: 'A spreadsheet for Excel or Google Sheets, with seven tabs.',
  quick: 'Quick ranges',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  size: 'Orders in these dates: {{orders}}. One report holds up to {{most}}.',
  summary: 'Summary',
  spreadsheet: 'Spreadsheet',
  theseDates: 'These dates',
  before: 'Period before',
  beforeIs: 'The period before is {{from}} to {{to}}.',
  lines: {
    sales: 'Sales',
    collected: 'Collected',
    cash: common.method.cash,
    ewallet: common.method.ewallet,
    fromDeposits: 'From deposits',
    expenses: 'Expenses',
    netProfit: 'Net profit',
    writtenOff: 'Written off',
    unpaid: 'Unpaid receivables',
    notDelivered: 'Not delivered yet',
  },
  owedNow: 'Owed now',
  export: 'Export spreadsheet',
  made: 'Spreadsheet made',
  notMade: 'The spreadsheet could not be made. Free some space, or pick a shorter range.',
  holds: {
    summary: 'Sales, collected, expenses and net profit',
    products: 'Quantity and revenue for each product',
    orders: 'Every order, with what is paid and left',
    expenses: 'Every expense, with its category',
    receivables: 'Everyone who owes now, whatever the dates',
    days: 'Sales, collected and expenses, day by day',
    sums: 'Every sum received or refunded, and who took it',
  },
} as const;

/** The words inside the spreadsheet. */
export const reportWords = {
  tabs: {
    summary: 'Summary',
    products: 'Product Breakdown',
    orders: 'Orders Ledger',
    expenses: 'Expenses Ledger',
    receivables: common.screens.receivables,
    days: 'Daily Sales',
    sums: 'Money Received',
  },
  summary: {
    from: common.from,
    to: common.to,
    madeOn: 'Made on',
    ...reports.lines,
  },
  meaning: {
    sales: 'Orders in these dates, paid or not',
    collected: 'Payments received in these dates',
    fromDeposits: 'Deposits kept, or put towards a debt',
    netProfit: 'Collected less expenses',
    writtenOff: 'Debts given up in these dates, less any taken back',
    unpaid: 'Owed now, however old the debt',
    notDelivered: 'The part of it that is for orders still to deliver',
  },
  titles: {
    products: ['Product', 'Quantity', 'Revenue'],
    orders: ['Order', 'Date', 'Customer', 'Type', 'Status', 'Items', 'Total', 'In sales', 'Paid', 'Balance'],
    expenses: ['Date', 'Category', 'Amount', 'Note'],
    receivables: ['Customer', 'Phone', 'Unpaid orders', 'Balance', 'Oldest date'],
    sums: [
      'Date',
      'Customer',
      'Order',
      'Kind',
      'Method',
      'Reference',
      'Taken by',
      'Amount',
      'Cash',
      'E-wallet',
    ],
  },
  date: 'Date',
  method: common.method,
  kind: {
    received: 'Payment',
    refund: 'Refund',
    depositKept: 'Deposit kept',
    depositUsed: 'Deposit used for a debt',
  },
  type: common.orderType,
  status: orders.status,
  opening: common.opening,
  flagged: common.flagged,
  everyoneWhoOwes: 'Every customer who owes now, however old the debt, whatever the dates of this report.',
} as const;

export const reportsRefusals = {
  rangeBackwards: 'The last day cannot be before the first',
  reportTooLong: 'These dates hold more orders than one report can. Pick a shorter range.',
} as const satisfies Record<ReportsRefusal, string>;
