import type { ContainersRefusal } from '../../domain/containers/refusals';

export const containers = {
  withCustomers: '{{container}} with customers',
  fullOnRoad: 'Full, on the road',
  emptyOnRoad: 'Empties on the road',
  most: 'Who holds the most',
  nobody: 'Nobody holds a container',
  nobodyHint: 'Deliveries add to a customer’s count. Record what they already hold on their page.',
  idle: 'No order in {{days}} days',
  noIdle: 'Nobody to chase',
  noIdleHint: 'Customers who keep containers for {{days}} days without ordering are listed here.',
  lastOrder: 'Last order: {{day}}',
  neverOrdered: 'No order yet',
} as const;

export const containersRefusals = {
  nothingToRecord: 'These counts change nothing.',
} as const satisfies Record<ContainersRefusal, string>;
