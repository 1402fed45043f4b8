import { backup, backupRefusals } from './backup';
import { common, commonRefusals } from './common';
import { containers, containersRefusals } from './containers';
import { customers, customersRefusals } from './customers';
import { expenses, expensesRefusals } from './expenses';
import { insights } from './insights';
import { inventory, inventoryRefusals } from './inventory';
import { maintenance, maintenanceRefusals } from './maintenance';
import { money, moneyRefusals } from './money';
import { orders, ordersRefusals } from './orders';
import { people, peopleRefusals } from './people';
import { phone, phoneRefusals } from './phone';
import { reports, reportsRefusals } from './reports';
import { runs, runsRefusals } from './runs';
import { station, stationRefusals } from './station';

export const fil = {
  backup,
  common,
  containers,
  customers,
  expenses,
  insights,
  inventory,
  maintenance,
  money,
  orders,
  people,
  phone,
  reports,
  runs,
  station,
  refusals: {
    ...backupRefusals,
    ...commonRefusals,
    ...containersRefusals,
    ...customersRefusals,
    ...expensesRefusals,
    ...inventoryRefusals,
    ...maintenanceRefusals,
    ...moneyRefusals,
    ...ordersRefusals,
    ...peopleRefusals,
    ...phoneRefusals,
    ...reportsRefusals,
    ...runsRefusals,
    ...stationRefusals,
  },
};
