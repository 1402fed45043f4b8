import { describe, expect, it } from 'vitest';

import { testStation } from '../../../test/support/station';
import { deliverStop } from '../runs/driving';
import { enterRemittance } from '../runs/remitting';
import { containerTotals } from './containers';

const holding = (gallon: number, slim = 0) => ({ openingContainers: { gallon, slim } });

describe('where the containers are', () => {
  it('counts those with customers, and those on the road from the first stop until the hand-in', async () => {
    const station = await testStation();
    const standing = () => station.call(containerTotals, undefined);
    const small = await station.addCustomer('Small', holding(1));
    const large = await station.addCustomer('Large', holding(4, 2));
    await station.addCustomer('None');
    const [first, second] = [await station.order(small, 3), await station.order(large, 2)];
    const runId = await station.plan([first, second]);
    const nothing = { full: { gallon: 0 }, empty: { gallon: 0 } };
    expect(await standing()).toMatchObject({ withCustomers: { gallon: 5, slim: 2 }, onTheRoad: nothing });

    await station.call(deliverStop, { runId, orderId: first.id });
    expect(await standing()).toMatchObject({
      withCustomers: { gallon: 7, slim: 2 },
      onTheRoad: { full: { gallon: 2 }, empty: { gallon: 1 } },
      mostHeld: [
        { name: 'Large', gallon: 4, slim: 2 },
        { name: 'Small', gallon: 3 },
      ],
    });

    await station.call(deliverStop, { runId, orderId: second.id });
    await station.call(enterRemittance, { runId, cashCentavos: 12500, spentCentavos: 0 });
    expect((await standing()).onTheRoad).toMatchObject(nothing);
  });

  it('names who has held some for 30 days without ordering', async () => {
    const station = await testStation();
    const idleOn = async (day: string) => {
      station.setClock(`${day}T09:00`);
      return (await station.call(containerTotals, undefined)).idle.map(({ name }) => name);
    };
    await station.addCustomer('Never ordered', holding(2));
    const customerId = await station.addCustomer('Ordered a day later', holding(5));
    await station.sell(1, { customerId: await station.addCustomer('Holds none') });
    station.setClock('2027-01-16T09:00');
    await station.sell(1, { customerId });
    expect(await idleOn('2027-02-13')).toEqual([]);
    await station.addCustomer('Lent lately', holding(9));
    expect(await idleOn('2027-02-14')).toEqual(['Never ordered']);
    expect(await idleOn('2027-02-15')).toEqual(['Ordered a day later', 'Never ordered']);
  });
});
