import * as maintenance from '../../../src/services/maintenance/maintenance';
import { key } from '../../support/station';
import { example, noInput, OWNER_ONLY } from '../example';
import type { Stage } from '../stage';

const item = ({ today }: Stage) =>
  ({ name: key(), kind: 'filter', intervalDays: 30, start: { day: today() } }) as const;
const savedItem = async (stage: Stage) => (await stage.call(maintenance.saveMaintenanceItem, item(stage))).id;
const service = ({ today }: Stage) => ({
  key: key(),
  itemId: 1,
  date: today(),
  costCentavos: 35000,
  asExpense: true,
});

export const MAINTENANCE = [
  example(OWNER_ONLY, maintenance.listMaintenance, noInput),
  example(OWNER_ONLY, maintenance.listServices, () => ({ itemId: 1 })),
  example(OWNER_ONLY, maintenance.saveMaintenanceItem, item),
  example(OWNER_ONLY, maintenance.deleteMaintenanceItem, savedItem),
  example(OWNER_ONLY, maintenance.updateReadings, () => ({ itemId: 4, odometer: 500_000 })),
  example(OWNER_ONLY, maintenance.saveService, service),
  example(
    OWNER_ONLY,
    maintenance.deleteService,
    async (stage) => (await stage.call(maintenance.saveService, service(stage))).id,
  ),
  example(OWNER_ONLY, maintenance.itemToEdit, () => 1),
  example(OWNER_ONLY, maintenance.serviceToEdit, async (stage) => ({
    id: (await stage.call(maintenance.saveService, service(stage))).id,
  })),
];
