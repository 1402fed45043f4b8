/**
 * Runs jobs one after another. The app has one connection, so a statement sent while another job's
 * transaction is open would join that transaction, and be committed or rolled back with it.
 */
export class Queue {
  private last: Promise<unknown> = Promise.resolve();
  private unfinished = 0;

  run<T>(job: () => Promise<T>): Promise<T> {
    this.unfinished++;
    const turn = this.last.then(job);
    this.last = Promise.allSettled([turn]).then(() => this.unfinished--);
    return turn;
  }

  /** Waits until no job is running or waiting. */
  async idle(): Promise<void> {
    while (this.unfinished > 0) await this.last;
  }
}
