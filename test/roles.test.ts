import { describe, expect, it } from 'vitest';

import { saveCustomer } from '../src/services/customers/customers';
import { overview } from '../src/services/insights/dashboard';
import { saveProfile } from '../src/services/people/profiles';
import { openRuns } from '../src/services/runs/sheets';
import { catalogue } from './catalogue';
import { PEOPLE, smallStage } from './catalogue/stage';
import { refusal } from './support/station';
import { fingerprint } from './support/watchedConnection';

const CALLERS = { ...PEOPLE, nobody: undefined };
type Caller = keyof typeof CALLERS;

/** Who may call what. The examples' runs belong to "driver", and not to "otherDriver". */
const EXPECTED: [Caller[], string][] = [
  [['owner', 'staff', 'driver', 'otherDriver', 'nobody'], 'stationAndProfiles recoverOwner leaveSample'],
  [['owner', 'staff', 'driver', 'otherDriver'], 'searchCustomers customerCard listProducts openRuns'],
  [['owner', 'staff', 'driver'], 'runDetail reorderStops endRunEarly'],
  [
    ['owner', 'driver'],
    'deliverStop failStop undoStop deliverRest addRoadStop removeRoadStop enterRemittance driverRuns',
  ],
  [['owner', 'driver', 'otherDriver'], 'roadCategories'],
  [
    ['owner', 'staff'],
    `saveSale isTicketSaved editOrder cancelOrder takePayment listDebtors saveCustomer
     listOrders orderDetail customerMoves customerDeleteBlock archiveCustomer deleteCustomer recordContainers
     recentRuns planningBoard confirmPlan listRoutes todaysRoutes routeChoices saveRoute deleteRoute containerTotals
     waitingOrders planRun addStops dropStop passStops editRun deleteRun`,
  ],
  // Only whoever saved an order may undo it, and the owner saved the example's.
  [['owner'], 'undoSale'],
  [
    ['owner'],
    `overview voidPayment setOwnPrices confirmRemittance saveProduct saveProfile
     listExpenses monthSpending saveExpense deleteExpense receiptImage releaseReceipt
     listMaintenance listServices saveMaintenanceItem archiveMaintenanceItem deleteMaintenanceItem
     updateReadings saveService deleteService expenseToEdit itemToEdit serviceToEdit
     removeProduct listSupplies supplyChoices stockLog saveSupply adjustStock savePurchase deletePurchase
     salesOutlook usageTrend reportSize exportReport driverTotals readSettings saveSettings
     checkMyData backupStatus backupsOnDevice exportBackup previewRestore restoreBackup`,
  ],
  // These are for first launch. Once there is a station, nobody may.
  [[], 'setUpStation openSample'],
];
const allowed = new Map(
  EXPECTED.flatMap(([callers, names]) => names.split(/\s+/).map((name) => [name, callers] as const)),
);

const { entries, missing } = await catalogue();

describe('every use case', () => {
  it('has an example in test/catalogue, and a row in the table of who may call it', () => {
    expect(missing).toEqual([]);
    expect(entries.map(({ name }) => name).sort()).toEqual([...allowed.keys()].sort());
  });

  it.each(entries)(
    '$name works for those who may call it, and changes nothing for the rest',
    async (entry) => {
      let stage = await smallStage();
      const admitted: string[] = [];
      for (const [caller, profileId] of Object.entries(CALLERS)) {
        if (entry.effect === 'replaces') stage = await smallStage();
        await stage.signIn(PEOPLE.owner);
        const input = await entry.prepare(stage);
        if (profileId === undefined) stage.gate.signOut();
        else await stage.signIn(profileId);
        const before = await fingerprint(stage.connection);
        try {
          await stage.call(entry.useCase, input);
          admitted.push(caller);
        } catch (error) {
          expect(error).toMatchObject(refusal(entry.effect === 'founds' ? 'alreadySetUp' : 'notAllowed'));
          expect(await fingerprint(stage.connection)).toBe(before);
          expect(stage.gate.profileId).toBe(profileId);
        }
      }
      expect(admitted).toEqual(allowed.get(entry.name));
    },
  );
});

describe('a driver', () => {
  it('sees only their own runs', async () => {
    const stage = await smallStage();
    await stage.signIn(PEOPLE.otherDriver);
    const runs = await stage.call(openRuns, undefined);
    expect(runs.map(({ run }) => run.driverId)).toEqual([PEOPLE.otherDriver]);
  });

  it('may add a customer by name, but not change one', async () => {
    const stage = await smallStage();
    await stage.signIn(PEOPLE.driver);
    const { id } = await stage.call(saveCustomer, { name: 'Met on the road' });
    await expect(stage.call(saveCustomer, { id, name: 'Renamed' })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});

describe('an owner who has just stepped down', () => {
  it.each([{ role: 'staff' }, { role: 'owner', active: false }] as const)(
    'gets no further as %o',
    async (change) => {
      const stage = await smallStage();
      await stage.call(saveProfile, { name: 'Partner', role: 'owner' });
      await stage.call(saveProfile, { id: PEOPLE.owner, name: 'Owner', ...change });
      await expect(stage.call(overview, undefined)).rejects.toMatchObject(refusal('notAllowed'));
    },
  );

  it('gets no further with work that was already queued behind the change', async () => {
    const stage = await smallStage();
    await stage.call(saveProfile, { name: 'Partner', role: 'owner' });
    const steppingDown = stage.call(saveProfile, { id: PEOPLE.owner, name: 'Owner', role: 'staff' });
    await expect(stage.call(overview, undefined)).rejects.toMatchObject(refusal('notAllowed'));
    await steppingDown;
  });
});
