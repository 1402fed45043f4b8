import type { Connection } from '../../src/data/connection';
import type { Dice } from '../../src/domain/station/sample/dice';
import * as customers from './areas/customers';
import * as expenses from './areas/expenses';
import * as inventory from './areas/inventory';
import * as maintenance from './areas/maintenance';
import * as money from './areas/money';
import * as orders from './areas/orders';
import * as pay from './areas/pay';
import * as runs from './areas/runs';
import { Books } from './books';
import { picker, type Work } from './picker';

const AREAS = [customers, expenses, inventory, maintenance, money, orders, pay, runs];

/** The books with every area's entries. An entry for work that gives change returns it. */
export function newAuditor(): Books {
  return Object.assign(new Books(), ...AREAS.map(({ audit }) => audit));
}

export function workload(dice: Dice, connection: Connection, today: () => string) {
  const pick = picker(dice, connection, today);
  const work: Work = Object.assign({}, ...AREAS.map((area) => area.work(pick)));
  const lots = Object.entries(work).flatMap(([name, [weight]]) => Array<string>(weight).fill(name));
  return {
    names: Object.keys(work),
    async next() {
      const name = dice.pick(lots);
      return { name, move: await work[name]![1]() };
    },
  };
}
