import type { ReportsRefusal } from '../../domain/reports/refusals';
import { common } from './common';
import { orders } from './orders';

export const reports = {
  intro: 'A spreadsheet for Excel or Google Sheets, with five tabs.',
  quick: 'Quick ranges',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  size: 'These dates have {{orders}}.',
  limit: 'One report holds up to {{most}} orders.',
  export: 'Export spreadsheet',
  reading: 'Reading orders: {{done}} of {{total}}',
  writing: 'Writing the file. A long range can take a minute or more.',
  made: 'Spreadsheet made',
  notMade: 'The spreadsheet could not be made or shared. Free some space, or pick a shorter range.',
  holds: {
    summary: 'Sales, collected, expenses and net profit',
    products: 'Quantity and revenue for each product',
    orders: 'Every order, with what is paid and left',
    expenses: 'Every expense, with its category',
    receivables: 'Everyone who owes now, whatever the dates',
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
  },
  summary: {
    from: common.from,
    to: common.to,
    madeOn: 'Made on',
    sales: 'Sales',
    collected: 'Collected',
    cash: common.method.cash,
    ewallet: common.method.ewallet,
    expenses: 'Expenses',
    netProfit: 'Net profit',
    unpaid: 'Unpaid receivables',
  },
  meaning: {
    sales: 'Orders in these dates, paid or not',
    collected: 'Payments received in these dates',
    netProfit: 'Collected less expenses',
    unpaid: 'Owed now, however old the debt',
  },
  titles: {
    products: ['Product', 'Quantity', 'Revenue'],
    orders: ['Order', 'Date', 'Customer', 'Type', 'Status', 'Items', 'Total', 'In sales', 'Paid', 'Balance'],
    expenses: ['Date', 'Category', 'Amount', 'Note'],
    receivables: ['Customer', 'Phone', 'Unpaid orders', 'Balance', 'Oldest date'],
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
