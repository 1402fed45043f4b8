import { readFileSync, writeSync } from 'node:fs';

import { Refusal } from '../src/domain/refusal';
import { asPhone } from './support/driversPhone';
import { nodeConnection } from './support/nodeConnection';
import { DRIVER, freshInstall } from './support/station';

/**
 * A driver's phone. For each pass in the file it takes that pass, which adds a stop, delivers the stop, and shows its
 * report. It prints the number of stops delivered after each, and starts from those that are.
 */
async function driveOn(path: string, passesPath: string): Promise<void> {
  const phone = asPhone(await freshInstall(nodeConnection(path)));
  await phone.signIn(DRIVER);
  const passes = JSON.parse(readFileSync(passesPath, 'utf8')) as string[];
  for (let done = (await phone.sheet()).progress.delivered; ; done++) {
    writeSync(1, `${done}\n`);
    await phone.scan(passes[done]!).catch((error: unknown) => {
      if (!(error instanceof Refusal && error.reason === 'passRepeated')) throw error;
    });
    await phone.deliver(`House ${done}`);
    await phone.report();
  }
}

void driveOn(process.argv[2]!, process.argv[3]!);
