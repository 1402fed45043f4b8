import { devices } from '../native/devices';
import { logFault } from '../services/backup/faultLog';

/** Call it wherever an exception becomes a sentence for the user, so that the cause is not lost. */
export function noteFault(during: string, error: unknown): void {
  void logFault(devices, during, error);
}
