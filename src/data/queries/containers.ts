import { Queries } from '../sql';

export class ContainerQueries extends Queries {}
