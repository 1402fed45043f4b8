import { DRIVERS, OWNER, STAFF, type Picker, type Work } from '../picker';

export function work({
  maybe,
  key,
  customer,
  amount,
  extra,
  pastDay,
  counts,
  items,
  waiting,
  stopsOf,
  onRun,
  atStop,
  dice,
  today,
}: Picker): Work {
  const handIn = (by?: number) =>
    onRun((run) => [
      by ?? run.driverId,
      { runId: run.id, runDate: run.date, cashCentavos: amount(), spentCentavos: maybe(0.3, 5000) ?? 0 },
    ]);
  return {
    confirmPlan: [
      6,
      async () => {
        const stops = [
          ...(await waiting()).map((orderId) => ({ orderId })),
          ...(maybe(0.35, [{ customerId: await customer(), items: items() }]) ?? []),
        ];
        return [STAFF, { key: key(), driverId: dice.pick(DRIVERS), date: today(), stops }];
      },
    ],
    addStops: [2, () => onRun(async (run) => [STAFF, { runId: run.id, orderIds: await waiting() }])],
    dropStop: [2, () => atStop(true, {}, STAFF)],
    passStops: [
      2,
      () =>
        onRun((from) =>
          onRun((to) => [
            STAFF,
            { runId: from.id, toRunId: to.id, orderIds: stopsOf(from, true).slice(0, 2) },
          ]),
        ),
    ],
    reorderStops: [
      1,
      () => onRun((run) => [run.driverId, { runId: run.id, orderIds: stopsOf(run, true).reverse() }]),
    ],
    editRun: [
      1,
      () => onRun((run) => [STAFF, { runId: run.id, driverId: dice.pick(DRIVERS), spares: counts() }]),
    ],
    deleteRun: [1, () => onRun((run) => [STAFF, run.id])],
    addRoadStop: [
      2,
      () =>
        onRun(async (run) => [
          run.driverId,
          {
            key: key(),
            runId: run.id,
            customerId: await customer(),
            items: maybe(0.6, items()) ?? [],
            door: maybe(0.5, {}),
            beyondLoad: true,
          },
        ]),
    ],
    deliverStop: [
      16,
      () =>
        atStop(true, {
          items: maybe(0.4, items()),
          returned: maybe(0.5, counts()),
          tendered: maybe(0.6, {
            cashCentavos: amount(),
            ewalletCentavos: maybe(0.3, amount()) ?? 0,
            extra: extra(),
          }),
          day: maybe(0.1, pastDay()),
          beyondLoad: maybe(0.8, true),
        }),
    ],
    failStop: [4, () => atStop(true, { reason: 'Closed', returned: maybe(0.4, counts()) })],
    undoStop: [10, () => atStop(false, {})],
    deliverRest: [1, () => onRun((run) => [run.driverId, { runId: run.id, beyondLoad: true }])],
    checkIn: [
      1,
      () =>
        onRun((run) => {
          const stops = stopsOf(run, true).map((orderId) => ({
            orderId,
            failReason: maybe(0.3, 'Closed'),
            items: maybe(0.3, items()),
            returned: counts(),
          }));
          return [STAFF, { runId: run.id, stops, beyondLoad: maybe(0.8, true) }];
        }),
    ],
    leaveStation: [2, () => onRun((run) => [STAFF, run.id])],
    stayAtStation: [1, () => onRun((run) => [STAFF, run.id])],
    changeTerms: [1, async () => [STAFF, { orderId: (await waiting())[0] ?? 1, onCredit: maybe(0.6, true) }]],
    endRunEarly: [1, () => onRun((run) => [STAFF, { runId: run.id, reason: 'Flat tyre' }])],
    enterRemittance: [2, () => handIn(maybe(0.5, STAFF))],
    confirmRemittance: [4, () => handIn(OWNER)],
    removeRoadStop: [2, () => atStop(true, {})],
  };
}
