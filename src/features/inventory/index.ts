export { StockAlerts } from './StockAlerts';
export { SupplyList } from './SupplyList';
export { quantityText } from './SupplyRow';
