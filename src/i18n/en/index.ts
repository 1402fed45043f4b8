import { backup } from './backup';
import { checkData } from './checkData';
import { common } from './common';
import { containers } from './containers';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { deliveries } from './deliveries';
import { drive } from './drive';
import { expenses } from './expenses';
import { insights } from './insights';
import { inventory } from './inventory';
import { maintenance } from './maintenance';
import { orders } from './orders';
import { people } from './people';
import { products } from './products';
import { quickOrder } from './quickOrder';
import { receipts } from './receipts';
import { remit } from './remit';
import { reports } from './reports';
import { routes } from './routes';
import { settings } from './settings';
import { setup } from './setup';
import { ledger } from './refusals/ledger';
import { spending } from './refusals/spending';
import { stock } from './refusals/stock';
import { storage } from './refusals/storage';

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
