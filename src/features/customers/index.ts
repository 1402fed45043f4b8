export { CustomerPanel } from './CustomerPanel';
export { CustomerPicker } from './CustomerPicker';
