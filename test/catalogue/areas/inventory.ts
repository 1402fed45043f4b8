import * as products from '../../../src/services/inventory/products';
import * as supplies from '../../../src/services/inventory/supplies';
import { key } from '../../support/station';
import { example, noInput, OWNER_ONLY, SIGNED_IN } from '../example';
import type { Stage } from '../stage';

const product = () => ({ name: key(), containerType: 'slim', kind: 'refill', priceCentavos: 3500 }) as const;
const supply = () => ({
  name: key(),
  unit: 'pcs',
  reorderLevel: 5,
  perUnitOfProduct: [{ productId: 1, qty: 1 }],
  openingStock: 50,
});
const count = () => ({ key: key(), supplyId: 1, kind: 'counted', quantity: 500 }) as const;
const purchase = ({ today }: Stage) => ({
  key: key(),
  supplyId: 1,
  quantity: 500,
  day: today(),
  expenseCentavos: 45000,
});

export const INVENTORY = [
  example(SIGNED_IN, products.listProducts, noInput),
  example(OWNER_ONLY, products.saveProduct, product),
  example(
    OWNER_ONLY,
    products.removeProduct,
    async ({ call }) => (await call(products.saveProduct, product())).id,
  ),
  example(OWNER_ONLY, supplies.listSupplies, noInput),
  example(OWNER_ONLY, supplies.supplyChoices, () => 1),
  example(OWNER_ONLY, supplies.stockLog, () => ({ supplyId: 1 })),
  example(OWNER_ONLY, supplies.saveSupply, supply),
  example(
    OWNER_ONLY,
    supplies.deleteSupply,
    async ({ call }) => (await call(supplies.saveSupply, supply())).id,
  ),
  example(OWNER_ONLY, supplies.adjustStock, count),
  example(
    OWNER_ONLY,
    supplies.deleteAdjustment,
    async ({ call }) => (await call(supplies.adjustStock, count())).id,
  ),
  example(OWNER_ONLY, supplies.savePurchase, purchase),
  example(
    OWNER_ONLY,
    supplies.deletePurchase,
    async (stage) => (await stage.call(supplies.savePurchase, purchase(stage))).id,
  ),
];
