import type { BackupRefusal } from './backup/refusals';
import type { ContainersRefusal } from './containers/refusals';
import type { CustomersRefusal } from './customers/refusals';
import type { ExpensesRefusal } from './expenses/refusals';
import type { InventoryRefusal } from './inventory/refusals';
import type { MaintenanceRefusal } from './maintenance/refusals';
import type { MoneyRefusal } from './money/refusals';
import type { OrdersRefusal } from './orders/refusals';
import type { PeopleRefusal } from './people/refusals';
import type { PhoneRefusal } from './phone/refusals';
import type { ReportsRefusal } from './reports/refusals';
import type { RunsRefusal } from './runs/refusals';
import type { StationRefusal } from './station/refusals';

export type CommonRefusal =
  | 'invalidAmount'
  | 'zeroAmount'
  | 'invalidQuantity'
  | 'invalidCount'
  | 'invalidNumber'
  | 'invalidDay'
  | 'futureDay'
  | 'textRequired'
  | 'textTooLong'
  | 'notFound'
  | 'nameTaken';

/** Every reason to refuse. Each has a sentence in its area's file in src/i18n. */
export type RefusalName =
  | CommonRefusal
  | BackupRefusal
  | ContainersRefusal
  | CustomersRefusal
  | ExpensesRefusal
  | InventoryRefusal
  | MaintenanceRefusal
  | MoneyRefusal
  | OrdersRefusal
  | PeopleRefusal
  | PhoneRefusal
  | ReportsRefusal
  | RunsRefusal
  | StationRefusal;

export type RefusalDetails = Record<string, string | number>;

/**
 * A rule said no, and nothing was written. The name is the key of the sentence that the user reads.
 * A detail whose name ends in "Centavos" is shown as pesos.
 */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalName,
    readonly details: RefusalDetails = {},
  ) {
    super(reason);
    this.name = 'Refusal';
  }
}

export function refuse(reason: RefusalName, details?: RefusalDetails): never {
  throw new Refusal(reason, details);
}

export function demand(condition: unknown, reason: RefusalName, details?: RefusalDetails): asserts condition {
  if (!condition) refuse(reason, details);
}
