import { dashboard } from './insights/dashboard';

export const insights = {
  dashboard,
  monthToDate: '{{month}} revenue so far',
  monthToDateNote: 'All orders this month, paid or not',
  projected: 'Projected month-end revenue',
  basis: 'Based on last 28 days',
  shortBasis: 'Based on the {{days}} days since your first order',
  sum: '{{daily}} a day on average · Days to go: {{days}}',
  notEnough: 'Not enough data',
  notEnoughHint: 'A projection needs {{needed}} days since your first order. You have {{days}}.',
  dailySales: 'Daily sales, last 28 days',
  salesChart: 'Sales on each of the last 28 days',
  bestDay: 'Best day: {{day}}, {{amount}}',
  noSales: 'No sales in the last 28 days',
  noSalesHint: 'Each order that you save shows here.',
  stockout: 'Days to stockout',
  stockBasis: 'Based on last 28 days of usage. It warns at 7 days left, or at the reorder level.',
  usage: 'Usage trend',
  usageChart: '{{name}} used on each of the last 28 days',
  weeks: '{{latest}} used in the last 7 days, and {{before}} in the 7 before.',
  noUsageHint: 'Sales of the products that use it show here.',
} as const;
