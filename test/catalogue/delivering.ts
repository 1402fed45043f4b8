import { windowEnding } from '../../src/domain/days';
import { containerTotals } from '../../src/services/containers/containers';
import * as driverRecord from '../../src/services/runs/driverRecord';
import * as driving from '../../src/services/runs/driving';
import * as planning from '../../src/services/runs/planning';
import * as remitting from '../../src/services/runs/remitting';
import * as routes from '../../src/services/runs/routes';
import * as sheets from '../../src/services/runs/sheets';
import { key } from '../support/station';
import { example, noInput } from './example';
import { PEOPLE, TWO_LINES, type Stage } from './stage';

const newRun = async ({ pendingStop }: Stage) => (await pendingStop()).runId;
const roadStop = async (stage: Stage) => ({
  key: key(),
  runId: await newRun(stage),
  customerId: 3,
  items: TWO_LINES,
});
const route = () => ({ name: key(), weekdays: [1, 4], driverId: PEOPLE.driver, customerIds: [3, 1, 2] });
const handIn = async ({ doneRun }: Stage) => ({
  runId: await doneRun(),
  cashCentavos: 15000,
  spentCentavos: 5000,
});

export const DELIVERING = [
  example(sheets.openRuns, noInput),
  example(sheets.runDetail, newRun),
  example(planning.waitingOrders, noInput),
  example(planning.planRun, ({ plan }) => plan()),
  example(planning.addStops, async (stage) => ({
    runId: await newRun(stage),
    orderIds: [await stage.delivery()],
  })),
  example(planning.dropStop, ({ pendingStop }) => pendingStop()),
  example(planning.passStops, async (stage) => {
    const { runId, orderId } = await stage.pendingStop();
    return { runId, orderIds: [orderId], toRunId: await newRun(stage) };
  }),
  example(planning.reorderStops, async ({ pendingStop }) => {
    const { runId, orderId } = await pendingStop();
    return { runId, orderIds: [orderId + 1, orderId] };
  }),
  example(planning.editRun, async (stage) => ({ runId: await newRun(stage), driverId: PEOPLE.otherDriver })),
  example(planning.deleteRun, newRun),
  example(driving.deliverStop, ({ pendingStop }) => pendingStop()),
  example(driving.failStop, async ({ pendingStop }) => ({
    ...(await pendingStop()),
    reason: 'Closed',
    returned: { gallon: 1, slim: 0 },
  })),
  example(driving.undoStop, async ({ call, pendingStop }) => {
    const stop = await pendingStop();
    await call(driving.deliverStop, stop);
    return stop;
  }),
  example(driving.deliverRest, async (stage) => ({ runId: await newRun(stage) })),
  example(driving.endRunEarly, async (stage) => ({ runId: await newRun(stage), reason: 'Flat tyre' })),
  example(driving.addRoadStop, roadStop),
  example(remitting.enterRemittance, handIn),
  example(remitting.confirmRemittance, handIn),
  example(remitting.roadCategories, noInput),
  example(driving.removeRoadStop, async (stage) => {
    const stop = await roadStop(stage);
    return { runId: stop.runId, orderId: (await stage.call(driving.addRoadStop, stop)).id };
  }),
  example(driverRecord.driverTotals, ({ today }) => windowEnding(today())),
  example(driverRecord.driverRuns, ({ today }) => ({ ...windowEnding(today()), driverId: PEOPLE.driver })),
  example(planning.recentRuns, noInput),
  example(planning.planningBoard, ({ today }) => ({ routeId: 1, date: today() })),
  example(planning.confirmPlan, async ({ customer, delivery, today }) => ({
    key: key(),
    driverId: PEOPLE.driver,
    date: today(),
    routeId: 1,
    keepForRoute: true,
    stops: [{ orderId: await delivery() }, { customerId: await customer(), items: TWO_LINES }],
  })),
  example(routes.listRoutes, noInput),
  example(routes.todaysRoutes, noInput),
  example(routes.routeChoices, () => 1),
  example(routes.saveRoute, route),
  example(routes.deleteRoute, async ({ call }) => (await call(routes.saveRoute, route())).id),
  example(containerTotals, noInput),
];
