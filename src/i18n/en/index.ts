import { backup } from './backup';
import { common } from './common';
import { containers } from './containers';
import { customers } from './customers';
import { expenses } from './expenses';
import { receipts } from './expenses/receipts';
import { insights } from './insights';
import { dashboard } from './insights/dashboard';
import { inventory } from './inventory';
import { products } from './inventory/products';
import { maintenance } from './maintenance';
import { orders } from './orders';
import { quickOrder } from './orders/quickOrder';
import { people } from './people';
import { ledger } from './refusals/ledger';
import { spending } from './refusals/spending';
import { stock } from './refusals/stock';
import { storage } from './refusals/storage';
import { reports } from './reports';
import { deliveries } from './runs';
import { drive } from './runs/drive';
import { remit } from './runs/remit';
import { routes } from './runs/routes';
import { checkData } from './station/checkData';
import { settings } from './station/settings';
import { setup } from './station/setup';

export const en = {
  backup,
  checkData,
  common,
  containers,
  customers,
  dashboard,
  deliveries,
  drive,
  expenses,
  insights,
  inventory,
  maintenance,
  orders,
  people,
  products,
  quickOrder,
  receipts,
  remit,
  reports,
  routes,
  settings,
  setup,
  refusals: { ...ledger, ...spending, ...stock, ...storage },
} as const;
