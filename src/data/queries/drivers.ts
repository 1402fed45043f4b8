import { Queries } from '../sql';

export class DriverQueries extends Queries {}
