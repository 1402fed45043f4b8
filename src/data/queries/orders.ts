import { Queries } from '../sql';

export class OrderQueries extends Queries {}
