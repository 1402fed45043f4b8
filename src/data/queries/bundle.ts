import { Queries } from '../sql';

export class BundleQueries extends Queries {}
