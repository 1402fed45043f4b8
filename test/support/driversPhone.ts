import type { Connection } from '../../src/data/connection';
import { runsOnThisPhone, showReport, writeProgress } from '../../src/services/phone/handingBack';
import { takeCode } from '../../src/services/phone/onPhone';
import { pairPhone } from '../../src/services/phone/pairing';
import { sendRun } from '../../src/services/phone/sending';
import { deliverStop } from '../../src/services/runs/driving';
import { DRIVER, freshInstall } from './station';

type Device = Awaited<ReturnType<typeof freshInstall>>;

/** Shortcuts for a device that is, or is about to be, a driver's phone. */
export function asPhone(device: Device) {
  const { call } = device;
  const current = async () => (await call(runsOnThisPhone, undefined)).current!;
  const scan = (text: string, handedBack?: boolean) => call(takeCode, { text, scanned: true, handedBack });
  /** The address of the first stop for a customer of this name. */
  const stopFor = async (name: string) => {
    const { run, stops } = (await current()).sheet;
    return { runId: run.id, orderId: stops.find(({ customer }) => customer?.name === name)!.orderId };
  };
  return {
    ...device,
    current,
    scan,
    stopFor,
    sheet: async () => (await current()).sheet,
    /** The tablet's owner must be signed in. */
    pairWith: async (tablet: Pick<Device, 'call'>, driverId: number = DRIVER) =>
      scan(await tablet.call(pairPhone, driverId)),
    take: async (tablet: Pick<Device, 'call'>, runId: number, handedBack?: boolean) =>
      scan(await tablet.call(sendRun, runId), handedBack),
    deliver: async (name: string, door: Partial<Parameters<typeof deliverStop.run>[1]> = {}) =>
      call(deliverStop, { ...(await stopFor(name)), ...door }),
    report: async (withPass?: boolean) => call(showReport, { token: (await current()).token, withPass }),
    progress: async () => (await call(writeProgress, undefined)).code,
  };
}

export type Phone = ReturnType<typeof asPhone>;

/** A second device, with a database of its own, paired with this tablet. */
export async function pairedPhone(
  tablet: Pick<Device, 'call'>,
  driverId: number = DRIVER,
  connection?: Connection,
) {
  const phone = asPhone(await freshInstall(connection));
  await phone.pairWith(tablet, driverId);
  return phone;
}
