import { Queries } from '../sql';

export class MaintenanceQueries extends Queries {}
