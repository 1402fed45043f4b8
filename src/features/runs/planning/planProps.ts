import type { Option } from '../../../components/Pills';
import type { CommandState } from '../../../components/States';
import type { Day } from '../../../domain/days';
import type { Containers } from '../../../domain/records';
import type { Candidate } from '../../../domain/runs/planCandidates';
import type { PlanDraft } from '../../../forms/runs/planDraft';
import type { PlanningBoard } from '../../../services/runs/planning';

export interface PlanChoices {
  driverId?: number;
  date: Day;
  spares?: Containers;
  keepForRoute: boolean;
  draft: PlanDraft;
}

export interface PlanProps extends PlanningBoard {
  /** The ticked candidates, in driving order. */
  stops: Candidate[];
  today: Day;
  drivers: readonly Option<number>[];
  choices: PlanChoices;
  onChange: (change: Partial<PlanChoices>) => void;
  command: CommandState;
  onSave: (driverId: number) => void;
}
