// Screens that are opened now and then. screens.ts loads them on first use.
export { ImportContainer } from './import/ImportContainer';
