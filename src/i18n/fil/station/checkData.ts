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
  invite: 'Tugma ba ang lahat?',
  intro:
    'Kinukuwenta ulit ang bawat order, bayad, galaw ng stock at galaw ng container, at ikinukumpara sa mga numerong ipinapakita ng app. Hinahanap din ang mga record na imposible ang petsa. Wala itong binabago.',
  start: 'I-check ang data',
  again: 'I-check ulit',
  checking: 'Tsine-check ang bawat record',
  sound: 'Tugma ang lahat',
  soundHint: 'Tugma sa mga record ang mga utang, stock, container at remit. Na-check noong {{time}}.',
  unsound: 'Mga record na dapat tingnan: {{number}}',
  unsoundHint:
    'Mag-export muna ng backup bago magtama ng anuman, at itabi ang mga nauna. Na-check noong {{time}}.',
  compared: 'Nakalagay ay {{stored}}, pero {{recomputed}} sa kuwenta',
  more: 'At {{number}} pa',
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
};
