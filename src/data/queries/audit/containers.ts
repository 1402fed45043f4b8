import type { ContainerType } from '../../../domain/records';
import { compare, type Checks } from './check';

const held = (type: ContainerType): string =>
  compare(
    'name',
    `containersHeld ->> '${type}'`,
    `(SELECT sum(change) FROM containerMoves WHERE customerId = customers.id AND type = '${type}')`,
    'customers',
  );

export const CONTAINERS_CHECKS = {
  gallonsHeld: { opens: 'Customer', sql: held('gallon') },
  slimsHeld: { opens: 'Customer', sql: held('slim') },
} satisfies Checks;
