import { Queries } from '../sql';

export class ReportQueries extends Queries {}
