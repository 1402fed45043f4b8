import { Queries } from '../sql';

export class AuditQueries extends Queries {}
