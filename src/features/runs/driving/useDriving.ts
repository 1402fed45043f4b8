import { useCallback, useEffect, useRef, useState } from 'react';

import type { CommandState } from '../../../components/States';
import { useSaveKey, useToday } from '../../../context/session';
import { useGateAction } from '../../../context/useCommand';
import { useEntryDay } from '../../../context/useEntryDay';
import type { Day } from '../../../domain/days';
import type { Item } from '../../../domain/orders/lines';
import type { Containers, Customer } from '../../../domain/records';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import type { Delivery } from '../../../domain/runs/stops';
import { buzzSaved } from '../../../native/haptics';
import type { Gate } from '../../../services/gate';
import * as driving from '../../../services/runs/driving';

export type Question =
  | { kind: 'door' | 'fail' | 'undo'; orderId: number }
  | { kind: 'rest' | 'end' | 'pickForSale' | 'pickForVisit' }
  | { kind: 'sale'; customer: Customer };

export interface Driving {
  /** The stop on the accent card. */
  current: StopSheet | undefined;
  /** Set while the driver has picked a stop out of turn. */
  chosenId: number | undefined;
  question: Question | undefined;
  command: CommandState;
  /** The day that stops are recorded on, which is earlier for a paper list entered late. */
  day: Day;
  setDay(day: Day): void;
  /** Puts a stop to do on the card, or asks about undoing a marked one. It never changes, so rows can skip renders. */
  open: (stop: StopSheet) => void;
  ask(question: Question | undefined): void;
  deliver(orderId: number, entry?: Pick<Delivery, 'items' | 'tendered' | 'returned'>): void;
  fail(orderId: number, reason: string, returned: Containers): void;
  undo(orderId: number): void;
  remove(orderId: number): void;
  deliverRest(): void;
  endEarly(reason: string): void;
  addStop(customerId: number, items: Item[]): void;
}

/**
 * All that a driver does on a run goes through one command. While it is busy every button is, so the second
 * tap of a double tap finds nothing, whether the next stop, an Undo or Remit has moved under the thumb.
 */
export function useDriving({ run, stops }: RunSheet): Driving {
  const runId = run.id;
  const today = useToday();
  const [earlierDay, setDay] = useEntryDay(`run-${runId}`);
  const [roadKey, renewRoadKey] = useSaveKey();
  const [chosenId, choose] = useState<number>();
  const [question, setQuestion] = useState<Question>();
  const command = useGateAction((gate, step: (gate: Gate) => Promise<unknown>) => step(gate));

  function perform<Output>(step: (gate: Gate) => Promise<Output>, then?: (output: Output) => void): void {
    command.run(async (gate) => {
      const output = await step(gate);
      buzzSaved();
      setQuestion(undefined);
      choose(undefined);
      then?.(output);
    });
  }

  const latest = useRef(command);
  useEffect(() => void (latest.current = command));
  const open = useCallback((stop: StopSheet) => {
    if (latest.current.busy) return;
    latest.current.clearError();
    if (isPending(stop)) choose(stop.orderId);
    else latest.current.run(async () => setQuestion({ kind: 'undo', orderId: stop.orderId }));
  }, []);

  const pending = stops.filter(isPending);
  return {
    current: pending.find((stop) => stop.orderId === chosenId) ?? pending[0],
    chosenId,
    question,
    command,
    day: earlierDay ?? today,
    setDay,
    open,
    ask: (next) => {
      command.clearError();
      // These open ready to save, and their button may come up under the finger.
      if (next?.kind === 'door' || next?.kind === 'rest') command.run(async () => setQuestion(next));
      else setQuestion(next);
    },
    deliver: (orderId, entry) =>
      perform((gate) => gate.call(driving.deliverStop, { ...entry, runId, orderId, day: earlierDay })),
    fail: (orderId, reason, returned) =>
      perform((gate) => gate.call(driving.failStop, { runId, orderId, reason, returned, day: earlierDay })),
    undo: (orderId) =>
      perform(
        (gate) => gate.call(driving.undoStop, { runId, orderId }),
        () => choose(orderId),
      ),
    remove: (orderId) => perform((gate) => gate.call(driving.removeRoadStop, { runId, orderId })),
    deliverRest: () => perform((gate) => gate.call(driving.deliverRest, { runId, day: earlierDay })),
    endEarly: (reason) => perform((gate) => gate.call(driving.endRunEarly, { runId, reason })),
    addStop: (customerId, items) =>
      perform(
        (gate) => gate.call(driving.addRoadStop, { key: roadKey, runId, customerId, items, day: earlierDay }),
        ({ id }) => {
          renewRoadKey();
          if (items.length === 0) setQuestion({ kind: 'door', orderId: id });
        },
      ),
  };
}
