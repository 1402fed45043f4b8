import type { Order, Remittance, Run } from '../../domain/records';
import { UNREMITTED } from '../schema';
import { Queries } from '../sql';

export class RunQueries extends Queries {
  /** Oldest first. They stay here past midnight until they are remitted. */
  unremitted(): Promise<Run[]> {
    return this.select('runs', `runs INDEXED BY runs_unremitted WHERE ${UNREMITTED} ORDER BY date, id`);
  }

  /** The deliveries in Unassigned, oldest first. */
  waitingOrders(): Promise<Order[]> {
    const from = `orders INDEXED BY orders_status
      WHERE status IN ('open', 'failed') AND type = 'delivery' ORDER BY day, id`;
    return this.select('orders', from);
  }

  async remittanceOf(runId: number): Promise<Remittance | undefined> {
    return (await this.select('remittances', 'remittances WHERE runId = ?1', [runId]))[0];
  }
}
