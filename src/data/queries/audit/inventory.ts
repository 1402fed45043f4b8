import { compare, flagged, type Checks } from './check';

export const INVENTORY_CHECKS = {
  stock: {
    opens: 'Supply',
    sql: compare(
      'name',
      'round(onHand, 3)',
      '(SELECT round(sum(delta), 3) FROM stockMoves WHERE supplyId = supplies.id)',
      'supplies',
    ),
  },
  flaggedProduct: { opens: 'EditProduct', sql: flagged('products', 'name') },
} satisfies Checks;
