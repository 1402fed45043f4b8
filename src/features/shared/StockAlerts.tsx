export function StockAlerts(): null {
  return null;
}
