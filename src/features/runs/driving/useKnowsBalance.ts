import { useStation } from '../../../context/session';
import { isDriversPhone } from '../../../domain/phone/driversPhone';
import type { StopSheet } from '../../../domain/runs/runSheet';

/** A driver's phone is sent balances with a run's stops only, so a zero for anyone met on the road means nothing. */
export function useKnowsBalance({ onRoad, customer, oldBalanceCentavos }: StopSheet): boolean {
  return !isDriversPhone(useStation().profiles) || !onRoad || !customer || oldBalanceCentavos > 0;
}
