/**
 * Runs jobs one after another. The app has one connection, so a statement sent while another job's
 * transaction is open would join that transaction, and be committed or rolled back with it.
 */
export class Queue {
  private last: Promise<unknown> = Promise.resolve();

  run<T>(job: () => Promise<T>): Promise<T> {
    const turn = Promise.allSettled([this.last]).then(job);
    this.last = turn;
    return turn;
  }
}
