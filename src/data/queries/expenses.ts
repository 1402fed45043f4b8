import { Queries } from '../sql';

export class ExpenseQueries extends Queries {}
