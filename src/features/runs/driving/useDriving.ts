import { useState } from 'react';

import { useStableCallback } from '../../../components/useStableCallback';
import { useSaveKey, useToday } from '../../../context/session';
import { useEntryDay } from '../../../context/useEntryDay';
import { useLive } from '../../../context/useLive';
import type { Day } from '../../../domain/days';
import type { Item } from '../../../domain/orders/lines';
import type { Containers, Customer } from '../../../domain/records';
import type { RoadStop } from '../../../domain/runs/roadStops';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import type { DoorEntry } from '../../../domain/runs/stops';
import { errorText, t } from '../../../i18n';
import * as driving from '../../../services/runs/driving';
import { roadStopDraft } from '../../../services/runs/sheets';
import { useMarking, type Marker, type Step } from '../useMarking';

export type Question =
  | { kind: 'door' | 'fail' | 'undo'; orderId: number }
  | { kind: 'rest' | 'end' | 'pickForSale' | 'pickForVisit' }
  | { kind: 'sale'; customer: Customer };

export interface Driving {
  /** The stop on the accent card. */
  current: StopSheet | undefined;
  /** A road sale or a visit that is only on screen. It is saved, with its outcome, when the driver records it. */
  roadStop: StopSheet | undefined;
  /** A road sale has the card. */
  selling: boolean;
  /** Set while the driver has picked a stop out of turn. */
  chosenId: number | undefined;
  question: Question | undefined;
  command: Marker;
  /** The day that stops are recorded on, which is earlier for a paper list entered late. */
  day: Day;
  setDay(day: Day): void;
  /** Puts a stop to do on the card, or asks about undoing a marked one. It never changes, so rows can skip renders. */
  open: (stop: StopSheet) => void;
  ask(question: Question | undefined): void;
  deliver(orderId: number, entry?: DoorEntry): void;
  fail(orderId: number, reason: string, returned: Containers): void;
  undo(orderId: number): void;
  remove(orderId: number): void;
  deliverRest(): void;
  endEarly(reason: string): void;
  addStop(customerId: number, items: Item[]): void;
}

/** All that a driver does on a run goes through one command, so one save is under way at a time. */
export function useDriving({ run, stops, containers }: RunSheet): Driving {
  const runId = run.id;
  const today = useToday();
  const [day, setDay] = useEntryDay(`run-${runId}`);
  const [roadKey, renewRoadKey] = useSaveKey();
  const [chosenId, choose] = useState<number>();
  const [question, setQuestion] = useState<Question>();
  const [road, setRoad] = useState<Pick<RoadStop, 'customerId' | 'items'>>();
  const draft = useLive(roadStopDraft, { runId, customerId: 0, items: [], ...road }, { skip: !road });
  const roadStop = road && draft.data;
  const command = useMarking(containers.onBoard);

  function perform(step: Step, then?: () => void): void {
    command.run(step, () => {
      setQuestion(undefined);
      choose(undefined);
      setRoad(undefined);
      then?.();
    });
  }

  const open = useStableCallback((stop: StopSheet) => {
    command.clearError();
    if (!isPending(stop)) return setQuestion({ kind: 'undo', orderId: stop.orderId });
    setRoad(undefined);
    choose(stop.orderId);
  });

  const pending = stops.filter(isPending);
  const selling = road !== undefined && road.items.length > 0 && !draft.error;
  return {
    current: selling ? roadStop : (pending.find((stop) => stop.orderId === chosenId) ?? pending[0]),
    roadStop,
    selling,
    chosenId,
    question,
    command:
      road && draft.error ? { ...command, error: errorText(draft.error, t('common.crashed')) } : command,
    day: day ?? today,
    setDay,
    open,
    ask: (next) => {
      command.clearError();
      setQuestion(next);
    },
    deliver: (orderId, door = {}) =>
      road && orderId === roadStop?.orderId
        ? perform(
            (gate, { beyondLoad }) =>
              gate.call(driving.addRoadStop, { ...road, key: roadKey, runId, door, day, beyondLoad }),
            renewRoadKey,
          )
        : perform((gate, { beyondLoad }) =>
            gate.call(driving.deliverStop, { ...door, runId, orderId, day, beyondLoad }),
          ),
    fail: (orderId, reason, returned) =>
      perform((gate) => gate.call(driving.failStop, { runId, orderId, reason, returned, day })),
    undo: (orderId) =>
      perform(
        (gate, { as }) => gate.call(driving.undoStop, { runId, orderId }, as),
        () => choose(orderId),
      ),
    remove: (orderId) =>
      orderId === roadStop?.orderId
        ? setRoad(undefined)
        : perform((gate) => gate.call(driving.removeRoadStop, { runId, orderId })),
    deliverRest: () =>
      perform((gate, { beyondLoad }) => gate.call(driving.deliverRest, { runId, day, beyondLoad })),
    endEarly: (reason) => perform((gate) => gate.call(driving.endRunEarly, { runId, reason })),
    addStop: (customerId, items) => {
      setQuestion(undefined);
      setRoad({ customerId, items });
    },
  };
}
