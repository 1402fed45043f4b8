import { lazyParts } from '../../components/lazyPart';
import type { ScreenTable } from '../../context/navigation';

const lazy = lazyParts(() => import('./lazyScreens'));
const ProductFormContainer = lazy('ProductFormContainer');
const ProductsContainer = lazy('ProductsContainer');
const SupplyContainer = lazy('SupplyContainer');
const SupplyFormContainer = lazy('SupplyFormContainer');

// prettier-ignore
export const INVENTORY_SCREENS = {
  Products: { path: 'products', permission: 'manage', container: () => ProductsContainer, under: 'More' },
  NewProduct: { path: 'products/new', permission: 'manage', container: () => ProductFormContainer, under: 'More' },
  EditProduct: { path: 'products/:id', permission: 'manage', container: () => ProductFormContainer, under: 'More' },
  NewSupply: { path: 'supplies/new', permission: 'manage', container: () => SupplyFormContainer, under: 'More' },
  Supply: { path: 'supplies/:id', permission: 'manage', container: () => SupplyContainer, under: 'More' },
  EditSupply: { path: 'supplies/:id/edit', permission: 'manage', container: () => SupplyFormContainer, under: 'More' },
} as const satisfies ScreenTable;
