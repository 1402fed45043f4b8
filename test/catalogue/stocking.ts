import { windowEnding } from '../../src/domain/days';
import { reportWords } from '../../src/i18n/en/reports';
import * as insights from '../../src/services/insights/insights';
import * as products from '../../src/services/inventory/products';
import * as supplies from '../../src/services/inventory/supplies';
import * as reports from '../../src/services/reports/reports';
import { key } from '../support/station';
import { example, noInput } from './example';
import type { Stage } from './stage';

const product = () => ({ name: key(), containerType: 'slim', kind: 'refill', priceCentavos: 3500 }) as const;
const purchase = ({ today }: Stage) => ({
  key: key(),
  supplyId: 1,
  quantity: 500,
  day: today(),
  expenseCentavos: 45000,
});

export const STOCKING = [
  example(products.listProducts, noInput),
  example(products.saveProduct, product),
  example(products.removeProduct, async ({ call }) => (await call(products.saveProduct, product())).id),
  example(supplies.listSupplies, noInput),
  example(supplies.supplyChoices, noInput),
  example(supplies.stockLog, () => ({ supplyId: 1 })),
  example(supplies.saveSupply, () => ({
    name: key(),
    unit: 'pcs',
    reorderLevel: 5,
    perUnitOfProduct: [{ productId: 1, qty: 1 }],
    openingStock: 50,
  })),
  example(supplies.adjustStock, () => ({ key: key(), supplyId: 1, kind: 'lost', quantity: 1 }) as const),
  example(supplies.savePurchase, purchase),
  example(
    supplies.deletePurchase,
    async (stage) => (await stage.call(supplies.savePurchase, purchase(stage))).id,
  ),
  example(insights.salesOutlook, noInput),
  example(insights.usageTrend, () => 1),
  example(reports.reportSize, ({ today }) => windowEnding(today())),
  example(reports.exportReport, ({ today }) => ({ range: windowEnding(today()), words: reportWords })),
];
