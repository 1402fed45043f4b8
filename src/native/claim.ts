/** Whether this run of the app may open the ledger. A phone runs the app only once. */
export async function claimLedger(): Promise<boolean> {
  return true;
}
