import { containersChecks } from '../containers/checks';
import { customersChecks } from '../customers/checks';
import { expensesChecks } from '../expenses/checks';
import { inventoryChecks } from '../inventory/checks';
import { maintenanceChecks } from '../maintenance/checks';
import { moneyChecks } from '../money/checks';
import { ordersChecks } from '../orders/checks';
import { payChecks } from '../people/checks';
import { runsChecks } from '../runs/checks';
import { stationChecks } from './checks';

export const checkData = {
  invite: 'Does everything add up?',
  intro:
    'Adds up every order, payment, stock move and container move again, and compares the result with the figures that the app shows. It also looks for records under an impossible date. It changes nothing.',
  start: 'Check my data',
  again: 'Check again',
  checking: 'Checking every record',
  sound: 'Everything adds up',
  soundHint:
    'Balances, stock, containers and remittances all agree with the records behind them. Checked at {{time}}.',
  unsound: 'Records to look at: {{number}}',
  unsoundHint:
    'Export a backup before you correct anything, and keep your earlier ones. Checked at {{time}}.',
  compared: 'Shows {{stored}}, adds up to {{recomputed}}',
  more: 'And {{number}} more',
  checks: {
    ...ordersChecks,
    ...moneyChecks,
    ...runsChecks,
    ...payChecks,
    ...inventoryChecks,
    ...containersChecks,
    ...customersChecks,
    ...expensesChecks,
    ...maintenanceChecks,
    ...stationChecks,
  },
} as const;
