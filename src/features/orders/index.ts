export { ItemLines, ItemsEditor } from './ItemsEditor';
export { OrderRow } from './OrderRow';
export { useGuarded } from './useGuarded';
