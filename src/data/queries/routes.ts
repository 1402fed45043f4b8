import { Queries } from '../sql';

export class RouteQueries extends Queries {}
