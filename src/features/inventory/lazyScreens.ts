// Screens that are opened now and then. screens.ts loads them on first use.
export { ProductFormContainer } from './ProductFormContainer';
export { ProductsContainer } from './ProductsContainer';
export { SupplyContainer } from './SupplyContainer';
export { SupplyFormContainer } from './SupplyFormContainer';
