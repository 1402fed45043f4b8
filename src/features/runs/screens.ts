import type { ScreenTable } from '../../context/navigation';
import { CheckInContainer } from './checkIn/CheckInContainer';
import { DriveContainer } from './driving/DriveContainer';
import { MyRunsContainer } from './driving/MyRunsContainer';
import { DeliveriesContainer } from './planning/DeliveriesContainer';
import { PlanRunContainer } from './planning/PlanRunContainer';
import { RunContainer } from './planning/RunContainer';
import { DriverRecordContainer } from './remitting/DriverRecordContainer';
import { RemitContainer } from './remitting/RemitContainer';
import { RouteFormContainer } from './routes/RouteFormContainer';
import { RoutesContainer } from './routes/RoutesContainer';

// prettier-ignore
export const RUNS_SCREENS = {
  Deliveries: { path: 'deliveries', permission: 'counter', container: () => DeliveriesContainer, icon: 'truck', label: 'common.screens.deliveries' },
  MyRuns: { path: 'my-runs', permission: 'drive', container: () => MyRunsContainer, icon: 'truck', label: 'common.screens.myRuns' },
  PlanRun: { path: 'runs/new', permission: 'counter', container: () => PlanRunContainer, under: 'Deliveries' },
  Run: { path: 'runs/:id', permission: 'counter', container: () => RunContainer, under: 'Deliveries' },
  Drive: { path: 'runs/:id/drive', permission: 'signedIn', container: () => DriveContainer, under: 'Deliveries' },
  CheckIn: { path: 'runs/:id/check-in', permission: 'signedIn', container: () => CheckInContainer, under: 'Deliveries' },
  Remit: { path: 'runs/:id/remit', permission: 'signedIn', container: () => RemitContainer, under: 'Deliveries' },
  Routes: { path: 'routes', permission: 'counter', container: () => RoutesContainer, under: 'Deliveries' },
  NewRoute: { path: 'routes/new', permission: 'counter', container: () => RouteFormContainer, under: 'Deliveries' },
  EditRoute: { path: 'routes/:id', permission: 'counter', container: () => RouteFormContainer, under: 'Deliveries' },
  DriverRecord: { path: 'drivers', permission: 'manage', container: () => DriverRecordContainer, under: 'Deliveries' },
} as const satisfies ScreenTable;
