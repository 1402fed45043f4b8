export const containers = {
  withCustomers: '{{container}} na nasa mga suki',
  fullOnRoad: 'May laman, nasa daan',
  emptyOnRoad: 'Basyo, nasa daan',
  most: 'Pinakamaraming hiram',
  nobody: 'Walang may hiram na container',
  nobodyHint:
    'Nadadagdagan ang hiram ng suki sa bawat delivery. Itala sa page niya ang dati na niyang hiram.',
  idle: '{{days}} araw nang walang order',
  noIdle: 'Walang kailangang habulin',
  noIdleHint: 'Dito nakalista ang mga suking may hiram na container at {{days}} araw nang hindi umo-order.',
  lastOrder: 'Huling order: {{day}}',
  neverOrdered: 'Wala pang order',
};

export const containersRefusals = {
  nothingToRecord: 'Walang mababago sa mga bilang na ito.',
};
