import { containerTotals } from '../../../src/services/containers/containers';
import { COUNTER, example, noInput } from '../example';

export const CONTAINERS = [example(COUNTER, containerTotals, noInput)];
