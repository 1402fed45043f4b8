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

const { entries, missing } = await catalogue();

describe('every use case', () => {
  it('has an example in test/catalogue, which says who may call it', () => {
    expect(missing).toEqual([]);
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
      expect(admitted).toEqual(entry.callers);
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
