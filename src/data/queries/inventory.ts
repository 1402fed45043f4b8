import { Queries } from '../sql';

export class InventoryQueries extends Queries {}
