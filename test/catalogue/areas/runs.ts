import { windowEnding } from '../../../src/domain/days';
import * as driverRecord from '../../../src/services/runs/driverRecord';
import * as driving from '../../../src/services/runs/driving';
import * as planning from '../../../src/services/runs/planning';
import * as remitting from '../../../src/services/runs/remitting';
import * as routes from '../../../src/services/runs/routes';
import * as sheets from '../../../src/services/runs/sheets';
import { key } from '../../support/station';
import {
  COUNTER,
  COUNTER_OR_OWN_DRIVER,
  example,
  noInput,
  OWN_DRIVER,
  OWNER_ONLY,
  SIGNED_IN,
} from '../example';
import { PEOPLE, TWO_LINES, type Stage } from '../stage';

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

export const RUNS = [
  example(SIGNED_IN, sheets.openRuns, noInput),
  example(COUNTER_OR_OWN_DRIVER, sheets.runDetail, newRun),
  example(COUNTER_OR_OWN_DRIVER, sheets.roadStopDraft, roadStop),
  example(COUNTER, planning.waitingOrders, noInput),
  example(COUNTER, planning.addStops, async (stage) => ({
    runId: await newRun(stage),
    orderIds: [await stage.delivery()],
  })),
  example(COUNTER, planning.dropStop, ({ pendingStop }) => pendingStop()),
  example(COUNTER, planning.passStops, async (stage) => {
    const { runId, orderId } = await stage.pendingStop();
    return { runId, orderIds: [orderId], toRunId: await newRun(stage) };
  }),
  example(COUNTER_OR_OWN_DRIVER, planning.reorderStops, async ({ pendingStop }) => {
    const { runId, orderId } = await pendingStop();
    return { runId, orderIds: [orderId + 1, orderId] };
  }),
  example(COUNTER, planning.editRun, async (stage) => ({
    runId: await newRun(stage),
    driverId: PEOPLE.otherDriver,
  })),
  example(COUNTER, planning.deleteRun, newRun),
  example(COUNTER_OR_OWN_DRIVER, driving.deliverStop, ({ pendingStop }) => pendingStop()),
  example(COUNTER_OR_OWN_DRIVER, driving.failStop, async ({ pendingStop }) => ({
    ...(await pendingStop()),
    reason: 'Closed',
    returned: { gallon: 1, slim: 0 },
  })),
  example(COUNTER_OR_OWN_DRIVER, driving.undoStop, async ({ call, pendingStop }) => {
    const stop = await pendingStop();
    await call(driving.deliverStop, stop);
    return stop;
  }),
  example(COUNTER_OR_OWN_DRIVER, driving.deliverRest, async (stage) => ({ runId: await newRun(stage) })),
  example(COUNTER_OR_OWN_DRIVER, driving.endRunEarly, async (stage) => ({
    runId: await newRun(stage),
    reason: 'Flat tyre',
  })),
  example(COUNTER_OR_OWN_DRIVER, driving.addRoadStop, roadStop),
  example(COUNTER_OR_OWN_DRIVER, remitting.enterRemittance, handIn),
  example(OWNER_ONLY, remitting.confirmRemittance, handIn),
  example(SIGNED_IN, remitting.roadCategories, noInput),
  example(COUNTER_OR_OWN_DRIVER, driving.removeRoadStop, async (stage) => {
    const stop = await roadStop(stage);
    return { runId: stop.runId, orderId: (await stage.call(driving.addRoadStop, stop)).id };
  }),
  example(OWNER_ONLY, driverRecord.driverTotals, ({ today }) => windowEnding(today())),
  example(OWN_DRIVER, driverRecord.driverRuns, ({ today }) => ({
    ...windowEnding(today()),
    driverId: PEOPLE.driver,
  })),
  example(COUNTER_OR_OWN_DRIVER, driving.leaveStation, newRun),
  example(COUNTER_OR_OWN_DRIVER, driving.stayAtStation, async (stage) => {
    const runId = await newRun(stage);
    await stage.call(driving.leaveStation, runId);
    return runId;
  }),
  example(COUNTER_OR_OWN_DRIVER, driving.checkIn, async ({ pendingStop }) => {
    const { runId, orderId } = await pendingStop();
    return { runId, stops: [{ orderId }, { orderId: orderId + 1, failReason: 'Closed' }] };
  }),
  example(COUNTER, planning.changeTerms, async ({ delivery, today }) => ({
    orderId: await delivery(),
    deliverOn: today(),
    driverNote: 'Before 11',
  })),
  example(COUNTER, planning.recentRuns, noInput),
  example(COUNTER, planning.planningBoard, ({ today }) => ({ routeId: 1, date: today() })),
  example(COUNTER, planning.confirmPlan, async ({ customer, delivery, today }) => ({
    key: key(),
    driverId: PEOPLE.driver,
    date: today(),
    routeId: 1,
    keepForRoute: true,
    stops: [{ orderId: await delivery() }, { customerId: await customer(), items: TWO_LINES }],
  })),
  example(COUNTER, routes.listRoutes, noInput),
  example(COUNTER, routes.todaysRoutes, noInput),
  example(COUNTER, routes.routeChoices, () => 1),
  example(COUNTER, routes.saveRoute, route),
  example(COUNTER, routes.deleteRoute, async ({ call }) => (await call(routes.saveRoute, route())).id),
];
